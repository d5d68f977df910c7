import { readFileSync } from 'node:fs';

const FILE_HEADER_BYTES = 6;
const INNER_RING_TYPE = 3;
const MULTI_GEOMETRY_TYPE = 4;
const MULTI_GEOMETRY_HEADER_BYTES = 6;
const UNITS_PER_DEGREE = 120;

/**
 * Returns the polygons of a Marble PN2 file (version 2, without colour indexes) as GeoJSON
 * coordinates. The file stores a ring as 16-bit absolute nodes, each followed by 8-bit offsets.
 */
export function readPn2Polygons(filePath) {
  const file = readFileSync(filePath);
  if (file[0] !== 2 || file[5] !== 0) {
    throw new Error(`${filePath} must be PN2 version 2 without colour indexes`);
  }

  const polygons = [];
  let offset = FILE_HEADER_BYTES;
  while (offset < file.length) {
    if (file[offset] === MULTI_GEOMETRY_TYPE) {
      offset += MULTI_GEOMETRY_HEADER_BYTES;
      continue;
    }
    if (file[offset] !== INNER_RING_TYPE) {
      polygons.push([]);
    }
    const absoluteNodeCount = file.readUInt32BE(offset + 5);
    offset += 9;

    const nodes = [];
    for (let nodeIndex = 0; nodeIndex < absoluteNodeCount; nodeIndex += 1) {
      const y = file.readInt16BE(offset);
      const x = file.readInt16BE(offset + 2);
      const relativeNodesEnd = offset + 6 + file.readInt16BE(offset + 4) * 2;
      nodes.push([x, y]);
      for (offset += 6; offset < relativeNodesEnd; offset += 2) {
        nodes.push([x + file.readInt8(offset + 1), y + file.readInt8(offset)]);
      }
    }
    polygons.at(-1).push(nodes.map(([x, y]) => [x / UNITS_PER_DEGREE, y / UNITS_PER_DEGREE]));
  }
  return polygons;
}
