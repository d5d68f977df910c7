const OVERSAMPLING = 2;
const PATCH_PADDING = 3;
const CONTOUR_COUNT = 11;
const CONTOUR_OPACITY = 0.3;
// Keeps compression noise on a plain from being stretched into hills.
const MIN_ELEVATION_RANGE = 36;

/** Returns a canvas of the view's land, tinted by elevation and crossed by contour lines. */
export function renderRelief(view, reliefImage) {
  const width = Math.ceil(view.width * OVERSAMPLING);
  const height = Math.ceil(view.height * OVERSAMPLING);
  const elevations = normalizeElevations(sampleElevations(view, reliefImage, width, height));
  const { lowland, highland, contour } = view.palette;

  const image = new ImageData(width, height);
  elevations.forEach((elevation, index) => {
    const contourOpacity = CONTOUR_OPACITY * getContourCoverage(elevations, index, width);
    for (let channel = 0; channel < 3; channel += 1) {
      const tint = interpolate(lowland[channel], highland[channel], elevation);
      image.data[index * 4 + channel] = interpolate(tint, contour[channel], contourOpacity);
    }
    image.data[index * 4 + 3] = 255;
  });

  const context = createContext(width, height);
  context.putImageData(image, 0, 0);
  return context.canvas;
}

function sampleElevations({ projection, lng }, reliefImage, width, height) {
  const pixelsPerDegree = reliefImage.naturalWidth / 360;
  // In a Mercator projection longitude depends on x alone and latitude on y alone.
  const degreesPerColumn = 180 / Math.PI / projection.scale() / OVERSAMPLING;
  const sourceXs = Array.from(
    { length: width },
    (_, x) => (lng + 180 + (x - width / 2) * degreesPerColumn) * pixelsPerDegree - 0.5
  );
  const sourceYs = Array.from(
    { length: height },
    (_, y) => (90 - projection.invert([0, y / OVERSAMPLING])[1]) * pixelsPerDegree - 0.5
  );

  const left = Math.floor(sourceXs[0]) - PATCH_PADDING;
  const top = Math.floor(sourceYs[0]) - PATCH_PADDING;
  const patchWidth = Math.ceil(sourceXs.at(-1)) + PATCH_PADDING - left;
  const patchHeight = Math.ceil(sourceYs.at(-1)) + PATCH_PADDING - top;
  const context = createContext(patchWidth, patchHeight);
  // The copies on either side continue the image across the antimeridian.
  for (const copyIndex of [-1, 0, 1]) {
    context.drawImage(reliefImage, copyIndex * reliefImage.naturalWidth - left, -top);
  }
  const patch = context.getImageData(0, 0, patchWidth, patchHeight).data;

  const elevations = new Float32Array(width * height);
  sourceYs.forEach((sourceY, y) => {
    const row = Array.from({ length: patchWidth }, (_, column) =>
      sampleSpline(index => patch[(index * patchWidth + column) * 4], sourceY - top)
    );
    sourceXs.forEach((sourceX, x) => {
      elevations[y * width + x] = sampleSpline(index => row[index], sourceX - left);
    });
  });
  return elevations;
}

/** Evaluates the uniform cubic B-spline of the samples at a fractional index. */
function sampleSpline(getSample, position) {
  const index = Math.floor(position);
  const t = position - index;
  const u = 1 - t;
  return (
    (getSample(index - 1) * u * u * u +
      getSample(index) * (3 * t * t * t - 6 * t * t + 4) +
      getSample(index + 1) * (3 * u * u * u - 6 * u * u + 4) +
      getSample(index + 2) * t * t * t) /
    6
  );
}

function normalizeElevations(elevations) {
  const min = elevations.reduce((a, b) => Math.min(a, b));
  const max = elevations.reduce((a, b) => Math.max(a, b));
  const range = Math.max(max - min, MIN_ELEVATION_RANGE);
  return elevations.map(elevation => (elevation - min) / range);
}

/** Returns 0-1: how much of the pixel at `index` a contour line covers. */
function getContourCoverage(elevations, index, width) {
  const elevation = elevations[index];
  const horizontalNeighbour = elevations[index % width === 0 ? index + 1 : index - 1];
  const verticalNeighbour = elevations[index < width ? index + width : index - width];
  const slope = Math.hypot(elevation - horizontalNeighbour, elevation - verticalNeighbour);
  const distance = Math.abs(((elevation * CONTOUR_COUNT) % 1) - 0.5) / CONTOUR_COUNT;
  return slope === 0 ? 0 : Math.max(0, 1 - distance / slope / 1.3);
}

function interpolate(from, to, fraction) {
  return from + (to - from) * fraction;
}

function createContext(width, height) {
  return Object.assign(document.createElement('canvas'), { width, height }).getContext('2d');
}
