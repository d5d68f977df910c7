import { formatCount } from '../../domain/labels.js';
import { markup } from './markup.js';
import { renderCoverScene } from './renderArtwork.js';
import { renderCalendar } from './renderCalendar.js';
import { listCyclesInRange, renderCycles } from './renderCycles.js';
import { renderEntries } from './renderEntries.js';
import { renderStyles } from './renderStyles.js';

// The document runs no script and loads nothing from the network or the phone.
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'";

function renderCover({ range, formatters, cycles, entries, photoUris }) {
  const counts = [
    [cycles.length, 'cycle'],
    [entries.length, 'note'],
    [photoUris.size, 'photo'],
  ]
    .filter(([count]) => count > 0)
    .map(([count, noun]) => formatCount(count, noun));
  const dates = [...new Set([range.startDate, range.endDate])].map(formatters.formatFullDate);
  return markup`<section class="cover">
    ${renderCoverScene()}
    <div>
      <p class="wordmark">Ritu</p>
      <h1>Your seasons</h1>
      <p class="dates">${dates.join(' – ')}</p>
      <p>${counts.join(' · ')}</p>
    </div>
  </section>`;
}

/**
 * Returns the export as one self-contained HTML document.
 *
 * @param {object} content
 * @param {object[]} content.entries Readable entries in the range, oldest first.
 * @param {number} content.omittedEntryCount Entries in the range that could not be decrypted.
 * @param {Map<string, string>} content.photoUris Data URIs by photo id; other photos are left out.
 * @param {'full' | 'thumbnail'} content.photoVariant
 * @param {Record<string, string>} content.fontUris Data URIs by font family.
 * @param {boolean} content.declaresPageMargin False when the printer applies the margin.
 */
export function renderDocument(content) {
  const cycles = listCyclesInRange(content.forecast, content.range);
  return markup`<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
  <title>Ritu</title>
  ${renderStyles(content)}
</head>
<body>
  ${renderCover({ ...content, cycles })}
  ${renderCalendar(content)}
  ${renderCycles({ ...content, cycles })}
  ${renderEntries(content)}
</body>
</html>`.toString();
}
