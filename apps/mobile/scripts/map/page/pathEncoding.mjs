// One unit is 550 m of latitude, about one point on screen.
const UNITS_PER_DEGREE = 200;

/** Encodes `[lng, lat]` points as a flat array of integer differences, which compresses well. */
export function encodePath(points) {
  const differences = [];
  let previousX = 0;
  let previousY = 0;
  for (const [lng, lat] of points) {
    const x = Math.round(lng * UNITS_PER_DEGREE);
    const y = Math.round(lat * UNITS_PER_DEGREE);
    differences.push(x - previousX, y - previousY);
    previousX = x;
    previousY = y;
  }
  return differences;
}

export function decodePath(differences) {
  const points = [];
  let x = 0;
  let y = 0;
  for (let index = 0; index < differences.length; index += 2) {
    x += differences[index];
    y += differences[index + 1];
    points.push([x / UNITS_PER_DEGREE, y / UNITS_PER_DEGREE]);
  }
  return points;
}
