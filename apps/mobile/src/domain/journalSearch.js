import { getMoodLabel } from './moods.js';

const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const CURLY_APOSTROPHES = /[\u2018\u2019]/g;

const EXCERPT_LEADING_WORD_COUNT = 6;
const MAX_EXCERPT_WORD_COUNT = 60;

function normaliseText(text) {
  return text
    .normalize('NFKD')
    .replace(COMBINING_ACCENTS, '')
    .replace(CURLY_APOSTROPHES, "'")
    .toLowerCase();
}

function splitWords(text) {
  return text.trim().split(/\s+/);
}

/**
 * Returns a predicate that accepts an entry when every word of `query` occurs in its text, tags,
 * mood or prompt, ignoring case and accents.
 */
export function createEntryMatcher(query) {
  const terms = splitWords(normaliseText(query));
  return ({ text, tags, mood, promptText }) => {
    const searchedText = normaliseText([text, ...tags, getMoodLabel(mood), promptText].join('\n'));
    return terms.every(term => searchedText.includes(term));
  };
}

/** Returns enough of `text` for a preview, from its start or from just before the first match. */
export function createExcerpt(text, query = '') {
  const words = splitWords(text);
  const terms = splitWords(normaliseText(query));
  const matchIndex = words.findIndex(word =>
    terms.some(term => normaliseText(word).includes(term))
  );
  const startIndex = Math.max(0, matchIndex - EXCERPT_LEADING_WORD_COUNT);
  const excerpt = words.slice(startIndex, startIndex + MAX_EXCERPT_WORD_COUNT).join(' ');
  return startIndex > 0 ? `…${excerpt}` : excerpt;
}
