import { getMoodLabel } from './moods.js';

export const MAX_TEXT_LENGTH = 5000;
export const MAX_PHOTO_COUNT = 4;

/** A draft may exceed MAX_TEXT_LENGTH, so that a long paste can be shortened and is not cut. */
export const MAX_DRAFT_TEXT_LENGTH = 20000;

export const COMMON_TAGS = ['Rested', 'Calm', 'Curious', 'Social', 'Tired', 'Achy', 'Restless'];

export const ALL_TAGS = [
  ...COMMON_TAGS,
  'Energised',
  'Focused',
  'Creative',
  'Confident',
  'Grateful',
  'Playful',
  'Quiet',
  'Sensitive',
  'Irritable',
  'Worried',
  'Foggy',
  'Crampy',
  'Bloated',
  'Hungry',
  'Sleepless',
];

/**
 * The encrypted part of an entry.
 *
 * @typedef {object} EntryContent
 * @property {number | null} mood
 * @property {string[]} tags
 * @property {string} text
 * @property {string[]} photoIds
 * @property {string | null} promptId
 * @property {string | null} promptText
 * @property {string | null} practiceId
 */

/** @returns {EntryContent} The content fields of `values`, with defaults for the missing ones. */
export function toEntryContent(values) {
  return {
    mood: values.mood ?? null,
    tags: values.tags ?? [],
    text: values.text ?? '',
    photoIds: values.photoIds ?? [],
    promptId: values.promptId ?? null,
    promptText: values.promptText ?? null,
    practiceId: values.practiceId ?? null,
  };
}

/** Counts code points, so that a simple emoji is one character. */
export function countCharacters(text) {
  const surrogatePairs = text.match(/[\uD800-\uDBFF][\uDC00-\uDFFF]/g) ?? [];
  return text.length - surrogatePairs.length;
}

function isContentEmpty({ mood, tags, text, photoIds }) {
  return mood === null && tags.length === 0 && text.trim() === '' && photoIds.length === 0;
}

/** Compares what the member entered; the prompt on display is not an edit. */
export function isContentEqual(first, second) {
  return ['mood', 'tags', 'text', 'photoIds'].every(
    field => JSON.stringify(first[field]) === JSON.stringify(second[field])
  );
}

/** @returns {'empty' | 'invalidMood' | 'textTooLong' | 'tooManyPhotos' | null} */
export function findContentError(content) {
  if (isContentEmpty(content)) return 'empty';
  if (content.mood !== null && getMoodLabel(content.mood) === null) return 'invalidMood';
  if (countCharacters(content.text) > MAX_TEXT_LENGTH) return 'textTooLong';
  if (content.photoIds.length > MAX_PHOTO_COUNT) return 'tooManyPhotos';
  return null;
}
