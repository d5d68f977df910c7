import { colorSchemes, phasePalettes } from '../../../styles/index.js';
import { MOOD_FACE } from '../../domain/moodFaces.js';
import { markup } from './markup.js';

const colors = colorSchemes.light;
const LEAF_PATH = 'M0 0C-7-7-6-17 0-23C6-17 7-7 0 0Z';
const LEAF_SPACING = 19;

function renderSprig({ x, y, angle, pairCount, color }) {
  const stemHeight = (pairCount + 1) * LEAF_SPACING;
  const leaves = Array.from({ length: pairCount }, (_, index) =>
    [-48, 48].map(
      leafAngle =>
        markup`<path transform="translate(0 ${-(index + 1) * LEAF_SPACING}) rotate(${leafAngle})" d="${LEAF_PATH}"/>`
    )
  );
  return markup`<g fill="${color}" transform="translate(${x} ${y}) rotate(${angle})">
    <rect x="-1.2" y="${-stemHeight}" width="2.4" height="${stemHeight}"/>
    ${leaves}
    <path transform="translate(0 ${4 - stemHeight})" d="${LEAF_PATH}"/>
  </g>`;
}

function renderSun({ x, y, radius, color }) {
  return markup`<g fill="${color}">
    <circle cx="${x}" cy="${y}" r="${radius * 2.1}" opacity="0.17"/>
    <circle cx="${x}" cy="${y}" r="${radius * 1.5}" opacity="0.17"/>
    <circle cx="${x}" cy="${y}" r="${radius}"/>
  </g>`;
}

/** A portrait landscape in the proportions of the page's printable area. */
export function renderCoverScene() {
  const { skyTop, skyBottom, sun, hillFar, hillMiddle, hillNear, plant } =
    phasePalettes.luteal.light;
  return markup`<svg viewBox="0 0 500 730" aria-hidden="true">
    <linearGradient id="sky" x2="0" y2="0.7">
      <stop stop-color="${skyTop}"/><stop offset="1" stop-color="${skyBottom}"/>
    </linearGradient>
    <rect width="500" height="730" fill="url(#sky)"/>
    ${renderSun({ x: 350, y: 520, radius: 66, color: sun })}
    <path fill="${hillFar}" d="M0 530C60 500 104 542 172 532S280 476 350 504 446 546 500 514V730H0Z"/>
    <path fill="${hillMiddle}" d="M0 574C70 546 134 594 222 588S402 544 500 586V730H0Z"/>
    <path fill="${hillNear}" d="M0 646C98 618 180 630 272 646S430 650 500 626V730H0Z"/>
    ${renderSprig({ x: 412, y: 732, angle: 6, pairCount: 5, color: plant })}
    ${renderSprig({ x: 376, y: 732, angle: -14, pairCount: 3, color: plant })}
    ${renderSprig({ x: 84, y: 732, angle: -6, pairCount: 3, color: plant })}
  </svg>`;
}

/** A low band of hills in the palette of `phase`, for a month's heading. */
export function renderBannerScene(phase) {
  const { skyBottom, sun, hillFar, hillMiddle, hillNear } = phasePalettes[phase].light;
  return markup`<svg viewBox="0 0 500 56" aria-hidden="true">
    <rect width="500" height="56" fill="${skyBottom}"/>
    ${renderSun({ x: 424, y: 29, radius: 13, color: sun })}
    <path fill="${hillFar}" d="M230 56C290 54 320 26 366 27S430 44 500 26V56Z"/>
    <path fill="${hillMiddle}" d="M270 56C320 54 346 38 392 40S456 46 500 38V56Z"/>
    <path fill="${hillNear}" d="M350 56C410 54 450 44 500 48V56Z"/>
  </svg>`;
}

export function renderMoodFace(mood) {
  const { viewBox, strokeWidth, eyesPath, mouthPaths } = MOOD_FACE;
  return markup`<svg class="face" viewBox="${viewBox}" aria-hidden="true">
    <circle cx="50%" cy="50%" r="50%" fill="${colors.moods[mood - 1]}"/>
    <path d="${eyesPath}${mouthPaths[mood - 1]}" fill="none" stroke="${colors.onPrimary}"
      stroke-width="${strokeWidth}" stroke-linecap="round"/>
  </svg>`;
}
