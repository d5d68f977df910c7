import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hints } from '../../seeds/content/hints.js';
import { practices } from '../../seeds/content/practices.js';
import { prompts } from '../../seeds/content/prompts.js';
import { ENERGY_LEVELS, PHASES } from '../../src/constants.js';
import {
  hintBodySchemas,
  practiceBodySchemas,
  promptBodySchemas,
} from '../../src/schemas/editorContent.js';
import { findBlockedTerms } from '../../src/services/wording/matcher.js';
import { createAjv } from '../../src/validation.js';

const shortTexts = [...hints, ...prompts].map(item => item.text);
const allTexts = [
  ...shortTexts,
  ...practices.flatMap(({ title, summary, steps }) => [
    title,
    summary,
    ...steps.flatMap(step => [step.title, step.text]),
  ]),
];

for (const phase of PHASES) {
  test(`has six ${phase} hints for each energy and seven general ones`, () => {
    const hintCounts = [...ENERGY_LEVELS, null].map(
      energy => hints.filter(hint => hint.phase === phase && hint.energy === energy).length
    );
    assert.deepEqual(hintCounts, [6, 6, 6, 7]);
  });

  test(`has 12 ${phase} prompts`, () => {
    assert.equal(prompts.filter(prompt => prompt.phase === phase).length, 12);
  });
}

test('repeats no hint or prompt', () => {
  assert.equal(new Set(shortTexts).size, 148);
});

test('gives every item its own id', () => {
  assert.equal(new Set([...practices, ...hints, ...prompts].map(item => item.id)).size, 208);
});

test('contains no blocked term', () => {
  assert.deepEqual(allTexts.flatMap(findBlockedTerms), []);
});

test('contains no exclamation mark, obligation, streak or gendered address', () => {
  const offVoicePattern = /!|\b(should|must|streaks?|wom[ae]n|ladies|girls?)\b/i;
  assert.deepEqual(
    allTexts.filter(text => offVoicePattern.test(text)),
    []
  );
});

for (const [name, items, { input }] of [
  ['practice', practices, practiceBodySchemas],
  ['hint', hints, hintBodySchemas],
  ['prompt', prompts, promptBodySchemas],
]) {
  test(`keeps every ${name} within the limits of the editor routes`, () => {
    const validate = createAjv({ removeAdditional: true }).compile(input);
    assert.deepEqual(
      items.filter(item => !validate(structuredClone(item))),
      []
    );
  });
}
