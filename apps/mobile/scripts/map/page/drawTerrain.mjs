import { geoPath } from 'd3-geo';

import { decodePath } from './pathEncoding.mjs';
import { renderRelief } from './renderRelief.mjs';

const SHALLOWS_WIDTHS = [26, 16, 8];

export function drawTerrain(view, layers, reliefImage) {
  const { context, width, height, palette } = view;
  const land = buildPath(view, layers.land, toPolygon);
  const lakes = buildPath(view, layers.lakes, toRoundedPolygon);

  context.fillStyle = palette.water;
  context.fillRect(0, 0, width, height);
  for (const lineWidth of SHALLOWS_WIDTHS) {
    strokePath(context, land, palette.shallows, lineWidth);
  }

  context.save();
  context.clip(land);
  context.drawImage(renderRelief(view, reliefImage), 0, 0, width, height);
  fillPath(context, buildPath(view, layers.urbanAreas, toRoundedPolygon), palette.urbanArea);
  strokePath(context, buildPath(view, layers.rivers, toLine), palette.river, 1.6);
  context.setLineDash([4, 4]);
  strokePath(context, buildPath(view, layers.borders, toLine), palette.border, 1);
  context.restore();

  // The fill covers the inner half of the stroke, and the seams where lakes overlap.
  strokePath(context, lakes, palette.shore, 1.6);
  fillPath(context, lakes, palette.water);
  strokePath(context, land, palette.shore, 0.8);
}

function buildPath(view, encodedShapes, toGeometry) {
  const path = new Path2D();
  const appendGeometry = geoPath(view.projection, path);
  const bounds = [
    view.projection.invert([0, view.height]),
    view.projection.invert([view.width, 0]),
  ];
  for (const encodedShape of encodedShapes) {
    const shape = encodedShape.map(decodePath);
    if (mayIntersectBounds(shape[0], bounds)) {
      appendGeometry(toGeometry(shape));
    }
  }
  return path;
}

function mayIntersectBounds(points, [[west, south], [east, north]]) {
  const crossesAntimeridian = west > east;
  return (
    points.some(point => point[1] >= south) &&
    points.some(point => point[1] <= north) &&
    (crossesAntimeridian ||
      (points.some(point => point[0] >= west) && points.some(point => point[0] <= east)))
  );
}

function toLine(lines) {
  return { type: 'MultiLineString', coordinates: lines };
}

function toPolygon(rings) {
  return { type: 'Polygon', coordinates: rings };
}

// Lakes and urban areas are 1:50m data, whose corners show at this scale.
function toRoundedPolygon(rings) {
  return toPolygon(rings.map(ring => roundCorners(roundCorners(ring))));
}

/** One pass of Chaikin's algorithm over a closed ring. */
function roundCorners(ring) {
  const points = ring.slice(1).flatMap(([x, y], index) => {
    const [previousX, previousY] = ring[index];
    return [0.25, 0.75].map(t => [
      previousX + (x - previousX) * t,
      previousY + (y - previousY) * t,
    ]);
  });
  return [...points, points[0]];
}

function fillPath(context, path, color) {
  context.fillStyle = color;
  context.fill(path);
}

function strokePath(context, path, color, lineWidth) {
  context.strokeStyle = color;
  context.lineWidth = lineWidth;
  context.stroke(path);
}
