import { drawDot, drawLabel, PIN_SIZE, setFontSize } from './drawOverlay.mjs';
import { decodePath } from './pathEncoding.mjs';

const MAIN_FONT_SIZE = 16;
const FONT_SIZE = 11.5;
const LABEL_GAP = 6;
const LABEL_PADDING = { x: 8, y: 6 };
const MAX_LABEL_COUNT = 7;
const MAIN_TOWN_RADIUS_KM = 12;
const FOOTER_HEIGHT = 16;

export function drawTowns(view, packedTowns) {
  const { context, pin, palette } = view;
  const towns = listVisibleTowns(view, packedTowns);
  for (const town of towns) {
    drawDot(context, town.point, Math.min(1.8, town.magnitude / 22), palette.settlement);
  }

  const namedTowns = towns.filter(town => town.name);
  const mainTown = namedTowns.find(
    ({ point: [x, y] }) =>
      Math.hypot(x - pin[0], y - pin[1]) <= MAIN_TOWN_RADIUS_KM * view.pixelsPerKm
  );
  const occupiedBoxes = [
    createBox(pin[0], pin[1] - PIN_SIZE.height / 2, PIN_SIZE.width, PIN_SIZE.height),
  ];
  if (mainTown) {
    occupiedBoxes.push(drawMainLabel(view, mainTown.name));
  }

  let labelCount = 0;
  for (const town of namedTowns.filter(candidate => candidate !== mainTown)) {
    const placement = findPlacement(view, town, occupiedBoxes);
    if (placement && labelCount < MAX_LABEL_COUNT) {
      drawDot(context, town.point, 2.4, palette.label);
      drawLabel(view, { ...placement, text: town.name, y: town.point[1], fontSize: FONT_SIZE });
      occupiedBoxes.push(placement.box);
      labelCount += 1;
    }
  }
}

/** Returns the towns inside the view, most populous first. */
function listVisibleTowns({ projection, width, height }, { path, names, magnitudes }) {
  return decodePath(path)
    .map((coordinates, index) => ({
      point: projection(coordinates),
      name: names[index],
      magnitude: magnitudes[index],
    }))
    .filter(({ point: [x, y] }) => x >= 0 && x <= width && y >= 0 && y <= height)
    .sort((a, b) => b.magnitude - a.magnitude);
}

function drawMainLabel(view, text) {
  const [x, y] = [view.pin[0], view.pin[1] + MAIN_FONT_SIZE];
  const color = view.palette.mainLabel;
  drawLabel(view, { text, x, y, fontSize: MAIN_FONT_SIZE, align: 'center', color });
  return createBox(x, y, view.context.measureText(text).width, MAIN_FONT_SIZE);
}

/** Puts the label on the side away from the pin, else on the other side, else nowhere. */
function findPlacement(view, { name, point: [x, y] }, occupiedBoxes) {
  setFontSize(view.context, FONT_SIZE);
  const width = view.context.measureText(name).width + LABEL_GAP;
  const directions = x < view.pin[0] ? [-1, 1] : [1, -1];
  return directions
    .map(direction => ({
      x: x + direction * LABEL_GAP,
      align: direction > 0 ? 'left' : 'right',
      box: createBox(x + (direction * width) / 2, y, width, FONT_SIZE),
    }))
    .find(
      ({ box }) =>
        isInsideView(box, view) && !occupiedBoxes.some(other => isOverlapping(box, other))
    );
}

function createBox(centerX, centerY, width, height) {
  return {
    left: centerX - width / 2 - LABEL_PADDING.x,
    right: centerX + width / 2 + LABEL_PADDING.x,
    top: centerY - height / 2 - LABEL_PADDING.y,
    bottom: centerY + height / 2 + LABEL_PADDING.y,
  };
}

function isInsideView(box, { width, height }) {
  return (
    box.left >= 0 && box.right <= width && box.top >= 0 && box.bottom <= height - FOOTER_HEIGHT
  );
}

function isOverlapping(a, b) {
  return a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
}
