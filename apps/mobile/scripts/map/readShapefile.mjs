import { readFileSync } from 'node:fs';

const FILE_HEADER_BYTES = 100;
const RECORD_HEADER_BYTES = 8;
const POLYLINE_TYPE = 3;
const POINT_BYTES = 16;

/** Returns every part of the polylines in an ESRI shapefile as an array of `[lng, lat]`. */
export function readShapefileLines(filePath) {
  const file = readFileSync(filePath);
  const lines = [];
  let offset = FILE_HEADER_BYTES;
  while (offset < file.length) {
    const recordLength = file.readInt32BE(offset + 4) * 2;
    const recordStart = offset + RECORD_HEADER_BYTES;
    const record = file.subarray(recordStart, recordStart + recordLength);
    if (record.readInt32LE(0) === POLYLINE_TYPE) {
      lines.push(...readPolylineParts(record));
    }
    offset = recordStart + recordLength;
  }
  return lines;
}

function readPolylineParts(record) {
  const partCount = record.readInt32LE(36);
  const pointCount = record.readInt32LE(40);
  const pointsOffset = 44 + partCount * 4;
  const partStarts = Array.from({ length: partCount }, (_, index) =>
    record.readInt32LE(44 + index * 4)
  );
  const points = Array.from({ length: pointCount }, (_, index) => [
    record.readDoubleLE(pointsOffset + index * POINT_BYTES),
    record.readDoubleLE(pointsOffset + index * POINT_BYTES + 8),
  ]);
  return partStarts.map((start, index) => points.slice(start, partStarts[index + 1]));
}
