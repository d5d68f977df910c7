import { ApiError } from '../../errors.js';
import { listWordingWarnings } from '../wording/matcher.js';

function listTextWarnings({ text }) {
  return listWordingWarnings({ text });
}

function listPracticeWarnings({ title, summary, steps }) {
  const stepTexts = steps.flatMap((step, index) => [
    [`steps.${index}.title`, step.title],
    [`steps.${index}.text`, step.text],
  ]);
  return listWordingWarnings({ title, summary, ...Object.fromEntries(stepTexts) });
}

function assertNoBlockedTerms(item) {
  const warnings = listTextWarnings(item);
  if (warnings.length > 0) {
    const terms = warnings.map(warning => `"${warning.term}"`).join(', ');
    throw new ApiError(422, 'blocked_term', `Published text must not contain ${terms}`, {
      fields: {
        text: `${warnings.map(warning => warning.message).join(' ')} Reword it to publish.`,
      },
    });
  }
}

function assertStepsMatchDuration({ steps, durationMin }) {
  const totalSec = steps.reduce((sum, step) => sum + step.durationSec, 0);
  const expectedSec = durationMin * 60;
  if (totalSec !== expectedSec) {
    throw new ApiError(
      422,
      'step_duration_mismatch',
      `steps must sum to durationMin (${expectedSec} s), received ${totalSec} s`,
      { fields: { steps: `The steps need to add up to ${durationMin} minutes to publish.` } }
    );
  }
}

const SHORT_TEXT_RULES = {
  searchColumns: ['text', 'phase'],
  listWarnings: listTextWarnings,
  assertPublishable: assertNoBlockedTerms,
};

/** What differs between the content types, keyed by table name. Drafts skip `assertPublishable`. */
export const CONTENT_RULES = {
  practices: {
    searchColumns: ['title', 'summary', 'type'],
    listWarnings: listPracticeWarnings,
    assertPublishable: assertStepsMatchDuration,
  },
  hints: SHORT_TEXT_RULES,
  prompts: SHORT_TEXT_RULES,
};
