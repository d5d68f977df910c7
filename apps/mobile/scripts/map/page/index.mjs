import { geoMercator } from 'd3-geo';

import { drawCredit, drawPin, drawScaleBar } from './drawOverlay.mjs';
import { drawTerrain } from './drawTerrain.mjs';
import { drawTowns } from './drawTowns.mjs';
import { palettes } from './palettes.mjs';

const EARTH_RADIUS_KM = 6371;
const VIEW_WIDTH_KM = 170;
const MAX_LATITUDE = 84;
const CLIP_MARGIN = 30;

/** The page's only input is its fragment, `#lat=38.7&lng=-9.1&scheme=dark`. */
function parseFragment() {
  const parameters = new URLSearchParams(location.hash.slice(1));
  const lat = Number(parameters.get('lat')) || 0;
  return {
    lat: Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)),
    lng: Number(parameters.get('lng')) || 0,
    palette: parameters.get('scheme') === 'dark' ? palettes.dark : palettes.light,
  };
}

function readLayers() {
  const binary = atob(document.getElementById('layers').textContent);
  const bytes = new Uint8Array(binary.length).map((_, index) => binary.charCodeAt(index));
  const stream = new Blob([bytes]).stream().pipeThrough(new DecompressionStream('gzip'));
  return new Response(stream).json();
}

function createView(canvas) {
  const { lat, lng, palette } = parseFragment();
  const { clientWidth: width, clientHeight: height } = canvas;
  canvas.width = width * devicePixelRatio;
  canvas.height = height * devicePixelRatio;
  const context = canvas.getContext('2d');
  context.scale(devicePixelRatio, devicePixelRatio);
  context.lineJoin = 'round';
  context.lineCap = 'round';

  const pixelsPerKm = width / VIEW_WIDTH_KM;
  const pin = [width / 2, height * 0.54];
  const projection = geoMercator()
    .rotate([-lng, 0])
    .center([0, lat])
    .scale(pixelsPerKm * EARTH_RADIUS_KM * Math.cos((lat * Math.PI) / 180))
    .translate(pin)
    .clipExtent([
      [-CLIP_MARGIN, -CLIP_MARGIN],
      [width + CLIP_MARGIN, height + CLIP_MARGIN],
    ]);
  return { context, width, height, lat, lng, pin, pixelsPerKm, projection, palette };
}

async function startPage() {
  const canvas = document.querySelector('canvas');
  const reliefImage = document.getElementById('relief');
  const [layers] = await Promise.all([
    readLayers(),
    reliefImage.decode(),
    document.fonts.load('12px Figtree'),
  ]);

  new ResizeObserver(() => {
    if (canvas.clientWidth === 0 || canvas.clientHeight === 0) {
      return;
    }
    const view = createView(canvas);
    drawTerrain(view, layers, reliefImage);
    drawTowns(view, layers.towns);
    drawPin(view);
    drawScaleBar(view);
    drawCredit(view);
    canvas.dataset.state = 'drawn';
  }).observe(canvas);
}

startPage();
