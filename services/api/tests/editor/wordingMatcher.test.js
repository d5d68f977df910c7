import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { BLOCKED_TERMS } from '../../src/services/wording/blockedTerms.js';
import { findBlockedTerms, listWordingWarnings } from '../../src/services/wording/matcher.js';

const MATCHING_TEXTS = [
  ['DISEASES', 'disease'],
  ['disease-free', 'disease'],
  ['the disease’s name', 'disease'],
  ['disordered', 'disorder'],
  ['symptoms  of', 'symptom of'],
  ['a symptom\nof', 'symptom of'],
  ['symptom\u00a0of', 'symptom of'],
  ['symptom\u200bof', 'symptom of'],
  ['ｄｉｓｅａｓｅ', 'disease'],
  ['dis\u00adease', 'disease'],
  ['dísease', 'disease'],
  ['curing', 'cure'],
  ['remedies', 'remedy'],
  ['illnesses', 'illness'],
  ['diagnosed', 'diagnosis'],
  ['pms', 'PMS'],
];

for (const [text, expectedTerm] of MATCHING_TEXTS) {
  test(`finds "${expectedTerm}" in ${JSON.stringify(text)}`, () => {
    assert.deepEqual(findBlockedTerms(text), [expectedTerm]);
  });
}

for (const text of ['secure', 'curious', 'healthy', 'treat yourself', 'symptoms often', '']) {
  test(`finds no term in ${JSON.stringify(text)}`, () => {
    assert.deepEqual(findBlockedTerms(text), []);
  });
}

test('reports each term once, in order of occurrence', () => {
  assert.deepEqual(findBlockedTerms('A disorder, a cure, more cures'), ['disorder', 'cure']);
});

test('finds every listed form between any separators', () => {
  const forms = BLOCKED_TERMS.flatMap(({ term, variants = [] }) =>
    [term, ...variants].map(form => ({ term, form }))
  );
  const separator = fc.constantFrom('', ' ', '\n', '. ', '-', '“', '(', '…', '🌿');
  fc.assert(
    fc.property(
      fc.constantFrom(...forms),
      separator,
      separator,
      ({ term, form }, prefix, suffix) => {
        assert.deepEqual(findBlockedTerms(`${prefix}${form.toUpperCase()}${suffix}`), [term]);
      }
    ),
    { seed: 1, numRuns: 1000 }
  );
});

test('names the field and the term in a warning', () => {
  assert.deepEqual(listWordingWarnings({ title: 'Calm', summary: null, text: 'No disease' }), [
    { field: 'text', term: 'disease', message: '“disease” is on the blocked list.' },
  ]);
});
