import { PHASES } from '../../domain/constants.js';
import { getDayStatus } from '../../domain/cycleForecast.js';
import { getMonth } from '../../domain/dates.js';
import { formatCount, formatDayStatus } from '../../domain/labels.js';
import { getMoodLabel, MOODS } from '../../domain/moods.js';
import { markup } from './markup.js';
import { renderBannerScene, renderMoodFace } from './renderArtwork.js';

// A longer entry may continue on the next page; moving it whole would leave a large gap.
const MAX_UNBROKEN_LINE_COUNT = 12;
const CHARACTERS_PER_LINE = 85;

function estimateLineCount(text) {
  return text
    .split('\n')
    .reduce((count, line) => count + Math.max(1, Math.ceil(line.length / CHARACTERS_PER_LINE)), 0);
}

function renderMoodCounts(entries) {
  const items = MOODS.map(({ value, label }) => {
    const entryCount = entries.filter(entry => entry.mood === value).length;
    return markup`<div>
      ${renderMoodFace(value)}<b>${label}</b>
      <span class="caption">${formatCount(entryCount, 'note')}</span>
    </div>`;
  });
  return markup`<div class="moods">${items}</div>`;
}

function renderMonthBanner(date, formatters) {
  const monthNumber = new Date(date).getUTCMonth() + 1;
  const phase = PHASES[monthNumber % PHASES.length];
  return markup`<div class="banner">
    ${renderBannerScene(phase)}<h3>${formatters.formatMonthYear(date)}</h3>
  </div>`;
}

function renderEntryHeader({ entryDate, mood }, { forecast, formatters }) {
  const details = [getMoodLabel(mood), formatDayStatus(getDayStatus(forecast, entryDate))];
  return markup`<header>
    ${mood ? renderMoodFace(mood) : markup`<span class="face"></span>`}
    <h4>${formatters.formatWeekdayDate(entryDate)}</h4>
    <p class="caption">${details.filter(Boolean).join(' · ')}</p>
  </header>`;
}

function renderPhotos({ photoIds }, { photoUris, photoVariant }) {
  const images = photoIds
    .filter(photoId => photoUris.has(photoId))
    .map(photoId => markup`<img alt="" src="${photoUris.get(photoId)}">`);
  return images.length > 0 && markup`<div class="photos ${photoVariant}">${images}</div>`;
}

/** A month's banner is part of its first entry, so that the two stay on one page. */
function renderEntry(entry, startsMonth, content) {
  const { entryDate, tags, promptText, text } = entry;
  const isShort = estimateLineCount(text) <= MAX_UNBROKEN_LINE_COUNT;
  return markup`<article class="${isShort && 'unbroken'}">
    <div class="opening">
      ${startsMonth && renderMonthBanner(entryDate, content.formatters)}
      ${renderEntryHeader(entry, content)}
    </div>
    ${promptText && markup`<p class="prompt">${promptText}</p>`}
    ${text && markup`<p class="text" dir="auto">${text}</p>`}
    ${tags.length > 0 && markup`<p class="tags">${tags.map(tag => markup`<span>${tag}</span>`)}</p>`}
    ${renderPhotos(entry, content)}
  </article>`;
}

export function renderEntries(content) {
  const { entries, omittedEntryCount } = content;
  const articles = entries.map((entry, index) => {
    const startsMonth =
      index === 0 || getMonth(entry.entryDate) !== getMonth(entries[index - 1].entryDate);
    return renderEntry(entry, startsMonth, content);
  });
  const omissionNote = `${formatCount(omittedEntryCount, 'note')} could not be read on this phone.`;
  return markup`<section class="${entries.length > 0 ? 'new-page' : 'unbroken'}">
    <h2>Your notes</h2>
    ${entries.some(entry => entry.mood) && renderMoodCounts(entries)}
    ${omittedEntryCount > 0 && markup`<p class="caption">${omissionNote}</p>`}
    ${entries.length > 0 ? articles : markup`<p class="empty">No notes to show for these dates.</p>`}
  </section>`;
}
