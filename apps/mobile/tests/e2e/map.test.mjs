import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import { after, before, test } from 'node:test';
import { chromium } from 'playwright-core';
import { findChromium } from './support/paths.mjs';

const PAGE_URL = new URL('../../assets/map/map.html', import.meta.url);

let browser;

before(async () => {
  browser = await chromium.launch({ executablePath: findChromium() });
});
after(() => browser.close());

function recordLabels() {
  const { fillText } = CanvasRenderingContext2D.prototype;
  window.labels = [];
  CanvasRenderingContext2D.prototype.fillText = function (text, ...position) {
    window.labels.push(text);
    fillText.call(this, text, ...position);
  };
}

/** Resolves with the page's labels, its requests, and the colour at its left edge. */
async function drawMap(fragment) {
  const page = await browser.newPage({ viewport: { width: 358, height: 200 } });
  const requestUrls = [];
  page.on('request', request => requestUrls.push(request.url()));
  await page.addInitScript(recordLabels);
  await page.goto(`${PAGE_URL}#${fragment}`);
  const drawing = await page.locator('[data-state="drawn"]').evaluate(canvas => ({
    labels: window.labels,
    edgeColor: [...canvas.getContext('2d').getImageData(2, 100, 1, 1).data.slice(0, 3)],
  }));
  await page.close();
  return { ...drawing, requestUrls };
}

test('the page is at most 3 MB', () => {
  assert.ok(statSync(PAGE_URL).size <= 3_000_000);
});

test('requests nothing but itself', async () => {
  const { requestUrls } = await drawMap('lat=38.72&lng=-9.14');

  assert.deepEqual(
    requestUrls.filter(url => !url.startsWith('data:')),
    [PAGE_URL.href]
  );
});

test('names the town at the pin first, then its neighbours', async () => {
  const { labels } = await drawMap('lat=52.52&lng=13.4');

  assert.equal(labels[0], 'Berlin');
  assert.ok(labels.includes('Potsdam'));
});

test('credits its data', async () => {
  assert.match((await drawMap('lat=0&lng=0')).labels.at(-1), /Natural Earth · GeoNames/);
});

for (const [description, fragment, isWater] of [
  ['the Atlantic west of Lisbon', 'lat=38.72&lng=-9.14', true],
  ['Lake Michigan west of Muskegon', 'lat=43.23&lng=-86.25', true],
  ['the mountains west of Denver', 'lat=39.74&lng=-104.99', false],
  ['Vanua Levu across the antimeridian', 'lat=-16.6&lng=-179.9', false],
]) {
  test(`draws ${description} as ${isWater ? 'water' : 'land'}`, async () => {
    const [red, , blue] = (await drawMap(fragment)).edgeColor;

    assert.equal(blue > red, isWater);
  });
}

test('has a dark scheme', async () => {
  const { edgeColor } = await drawMap('lat=38.72&lng=-9.14&scheme=dark');

  assert.ok(Math.max(...edgeColor) < 80);
});

test('reads a fragment that is not a number as zero', async () => {
  const drawing = await drawMap('lat=<b>north</b>&lng=');

  assert.deepEqual(drawing.labels, (await drawMap('lat=0&lng=0')).labels);
});
