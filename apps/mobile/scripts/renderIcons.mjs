// Renders the app, adaptive, splash and notification icons from assets/icons/icon.svg.
// Needs Chromium: CHROMIUM_PATH=/usr/bin/chromium node scripts/renderIcons.mjs
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { chromium } from 'playwright-core';

const iconDirectory = new URL('../assets/icons/', import.meta.url);
const iconSource = await readFile(new URL('icon.svg', iconDirectory), 'utf8');
const [farHillPath, middleHillPath] = [...iconSource.matchAll(/ d="([^"]+)"/g)].map(
  match => match[1]
);

// Android tints these icons, so the sun and one hill are separated by a gap and not by colour.
const silhouetteSource = `<svg viewBox="172 220 680 680">
  <mask id="sky"><rect width="1024" height="1024" fill="#fff"/>
    <path d="${farHillPath}" stroke="#000" stroke-width="70"/></mask>
  <mask id="hill"><circle cx="512" cy="560" r="330" fill="#fff"/>
    <path d="${middleHillPath}" fill="none" stroke="#000" stroke-width="30"/></mask>
  <circle cx="512" cy="490" r="220" fill="#fff" mask="url(#sky)"/>
  <path d="${farHillPath}" fill="#fff" mask="url(#hill)"/></svg>`;

// Launchers show the central 72 of an adaptive icon's 108 units; the artwork extends to 80.
const icons = [
  { name: 'icon', size: 1024, source: iconSource, style: '' },
  { name: 'adaptive-foreground', size: 1024, source: iconSource, style: 'scale: 0.74' },
  { name: 'adaptive-monochrome', size: 1024, source: silhouetteSource, style: 'scale: 0.5' },
  { name: 'splash', size: 640, source: iconSource, style: 'border-radius: 50%' },
  { name: 'notification', size: 96, source: silhouetteSource, style: '' },
];

const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
for (const { name, size, source, style } of icons) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<style>body { margin: 0 } svg { display: block; ${style} }</style>${source}`
  );
  await page.screenshot({
    path: fileURLToPath(new URL(`${name}.png`, iconDirectory)),
    // The App Store refuses an app icon with an alpha channel.
    omitBackground: name !== 'icon',
  });
}
await browser.close();
