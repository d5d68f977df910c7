const PIN_PATH = 'M0 0C-4-8-12-14-12-23A12 12 0 1 1 12-23C12-14 4-8 0 0Z';
const SCALE_BAR_KM = 20;
const EDGE_INSET = 12;

export const PIN_SIZE = { width: 28, height: 38 };

export function setFontSize(context, fontSize) {
  context.font = `${fontSize}px Figtree, sans-serif`;
}

export function drawLabel({ context, palette }, { text, x, y, fontSize, align, color }) {
  setFontSize(context, fontSize);
  context.textAlign = align;
  context.textBaseline = 'middle';
  context.lineWidth = 3;
  context.strokeStyle = palette.halo;
  context.strokeText(text, x, y);
  context.fillStyle = color ?? palette.label;
  context.fillText(text, x, y);
}

export function drawDot(context, [x, y], radius, color) {
  context.beginPath();
  context.arc(x, y, radius, 0, 2 * Math.PI);
  context.fillStyle = color;
  context.fill();
}

export function drawPin({ context, pin, palette }) {
  const outline = new Path2D(PIN_PATH);
  context.save();
  context.translate(...pin);
  context.beginPath();
  context.ellipse(0, 0, 10, 3.5, 0, 0, 2 * Math.PI);
  context.fillStyle = palette.pinShadow;
  context.fill();
  context.lineWidth = 4;
  context.strokeStyle = palette.pinOutline;
  context.stroke(outline);
  context.fillStyle = palette.pin;
  context.fill(outline);
  drawDot(context, [0, -23], 4.2, palette.pinOutline);
  context.restore();
}

export function drawScaleBar(view) {
  const { context, height, pixelsPerKm, palette } = view;
  const right = EDGE_INSET + SCALE_BAR_KM * pixelsPerKm;
  const y = height - EDGE_INSET;
  context.lineWidth = 1;
  context.strokeStyle = palette.label;
  context.stroke(new Path2D(`M${EDGE_INSET} ${y - 2}v4H${right}v-4`));
  drawLabel(view, { text: `${SCALE_BAR_KM} km`, x: right + 5, y, fontSize: 10, align: 'left' });
}

export function drawCredit(view) {
  drawLabel(view, {
    text: 'Natural Earth · GeoNames (CC BY)',
    x: view.width - EDGE_INSET,
    y: view.height - EDGE_INSET,
    fontSize: 9,
    align: 'right',
  });
}
