import {
  countCharacters,
  findContentError,
  isContentEqual,
  toEntryContent,
} from '../../../src/domain/journalEntry.js';
import { createEntryMatcher } from '../../../src/domain/journalSearch.js';

test.each([
  ['a mood', { mood: 1 }],
  ['one word', { text: 'Lighter' }],
  ['a tag', { tags: ['Calm'] }],
  ['a photo', { photoIds: ['photo'] }],
  ['5,000 emoji', { text: '🌙'.repeat(5000) }],
])('%s alone is a valid entry', (_name, values) => {
  expect(findContentError(toEntryContent(values))).toBeNull();
});

test('a prompt alone is an empty entry', () => {
  expect(findContentError(toEntryContent({ promptText: 'What helped?' }))).toBe('empty');
});

test('countCharacters counts an emoji once', () => {
  expect(countCharacters('a🌙ש')).toBe(3);
});

test('isContentEqual ignores the prompt', () => {
  expect(isContentEqual(toEntryContent({}), toEntryContent({ promptId: 'prompt' }))).toBe(true);
});

describe('createEntryMatcher', () => {
  const entry = toEntryContent({
    mood: 2,
    tags: ['Tired'],
    text: 'Didn’t leave the Café (yet)',
    promptText: 'What helped?',
  });

  test.each(['cafe', 'CAFÉ', "didn't", ' leave  tired ', 'tender', 'helped', '(yet'])(
    'matches "%s"',
    query => {
      expect(createEntryMatcher(query)(entry)).toBe(true);
    }
  );

  test.each(['garden', 'cafe garden', '.*'])('does not match "%s"', query => {
    expect(createEntryMatcher(query)(entry)).toBe(false);
  });

  test('does not match "null" in an entry without a mood or prompt', () => {
    expect(createEntryMatcher('null')(toEntryContent({ text: 'Lighter' }))).toBe(false);
  });
});
