import { getMoodLabel } from './moods.js';

const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const CURLY_APOSTROPHES = /[\u2018\u2019]/g;

function normaliseText(text) {
  return text
    .normalize('NFKD')
    .replace(COMBINING_ACCENTS, '')
    .replace(CURLY_APOSTROPHES, "'")
    .toLowerCase();
}

/**
 * Returns a predicate that accepts an entry when every word of `query` occurs in its text, tags,
 * mood or prompt, ignoring case and accents.
 */
export function createEntryMatcher(query) {
  const terms = normaliseText(query).split(/\s+/);
  return ({ text, tags, mood, promptText }) => {
    const searchedText = normaliseText([text, ...tags, getMoodLabel(mood), promptText].join('\n'));
    return terms.every(term => searchedText.includes(term));
  };
}
