import { BLOCKED_TERMS } from './blockedTerms.js';

const WORD_CHARACTER = String.raw`[\p{L}\p{N}]`;
// May be empty, because normalisation removes a zero-width space between two words.
const WORD_SEPARATOR = String.raw`[\s\p{Pd}]*`;

// One capture group per entry of BLOCKED_TERMS, in the same order.
const BLOCKED_TERM_PATTERN = new RegExp(
  `(?<!${WORD_CHARACTER})(?:${BLOCKED_TERMS.map(createTermGroup).join('|')})(?!${WORD_CHARACTER})`,
  'gu'
);

/** Returns each blocked term that occurs in `text`, once, in its dictionary form. */
export function findBlockedTerms(text) {
  const matches = [...normalizeText(text).matchAll(BLOCKED_TERM_PATTERN)];
  const terms = matches.map(([, ...groups]) => BLOCKED_TERMS[groups.findIndex(Boolean)].term);
  return [...new Set(terms)];
}

/**
 * @param {Record<string, string | null | undefined>} textsByField Keyed by field path.
 * @returns {{ field: string, term: string, message: string }[]}
 */
export function listWordingWarnings(textsByField) {
  return Object.entries(textsByField).flatMap(([field, text]) =>
    findBlockedTerms(text ?? '').map(term => ({
      field,
      term,
      message: `“${term}” is on the blocked list.`,
    }))
  );
}

/** Folds case and character width, and removes diacritics and invisible format characters. */
function normalizeText(text) {
  return text
    .normalize('NFKD')
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .toLowerCase();
}

function createTermGroup({ term, variants = [] }) {
  const alternatives = [term, ...variants].map(phrase =>
    normalizeText(phrase)
      .split(' ')
      .map(word => `(?:${listInflections(word).join('|')})`)
      .join(WORD_SEPARATOR)
  );
  return `(${alternatives.join('|')})`;
}

function listInflections(word) {
  const stem = word.slice(0, -1);
  if (word.endsWith('e')) {
    return [word, `${word}s`, `${word}d`, `${stem}ing`];
  }
  if (word.endsWith('y')) {
    return [word, `${stem}ies`, `${stem}ied`, `${word}ing`];
  }
  return [word, `${word}s`, `${word}es`, `${word}ed`, `${word}ing`];
}
