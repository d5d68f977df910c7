import { ENERGY_LEVELS, PHASES } from '../constants.js';
import { parseNumber, validateInteger, validateSelection, validateText } from './fieldRules.js';

export const PRACTICE_LIMITS = {
  title: { maxLength: 60 },
  summary: { maxLength: 140 },
  durationMin: { minimum: 3, maximum: 20 },
  steps: { maxItems: 40 },
  audioUrl: { maxLength: 2000, pattern: '^https://[^\\s/?#]+([/?#]\\S*)?$' },
};

export const STEP_LIMITS = {
  title: { maxLength: 40 },
  text: { maxLength: 240 },
  durationSec: { minimum: 5, maximum: 1200 },
};

export const BREATH_LIMITS = {
  inhaleSec: { minimum: 1, maximum: 12 },
  holdSec: { minimum: 0, maximum: 8 },
  exhaleSec: { minimum: 1, maximum: 12 },
  restSec: { minimum: 0, maximum: 8 },
};

export const DEFAULT_BREATH_PATTERN = { inhaleSec: 4, holdSec: 0, exhaleSec: 6, restSec: 0 };

const DEFAULT_STEP_DURATION_SEC = 60;

export function toStepValues(step = {}) {
  return {
    title: step.title ?? '',
    text: step.text ?? '',
    durationSec: String(step.durationSec ?? DEFAULT_STEP_DURATION_SEC),
    pose: step.pose ?? null,
    isMirrored: step.isMirrored ?? false,
    breathPattern: step.breathPattern ?? null,
  };
}

/** An unreadable duration becomes 0, so that unfinished values can be totalled and previewed. */
function toStepBody({ title, text, durationSec, pose, isMirrored, breathPattern }) {
  return {
    title: title.trim(),
    text: text.trim(),
    durationSec: Math.max(0, parseNumber(durationSec) || 0),
    ...(pose && { pose }),
    ...(pose && isMirrored && { isMirrored }),
    ...(breathPattern && { breathPattern }),
  };
}

export function sumStepDurations(stepValues) {
  return stepValues.reduce((sum, step) => sum + toStepBody(step).durationSec, 0);
}

export function isValidAudioUrl(url) {
  const { maxLength, pattern } = PRACTICE_LIMITS.audioUrl;
  return url.length <= maxLength && new RegExp(pattern).test(url);
}

/** Maps each step to `{ field: value }` and keys the results by path, such as `steps.0.title`. */
function mapStepFields(steps, getFields) {
  return Object.fromEntries(
    steps.flatMap((step, index) =>
      Object.entries(getFields(step)).map(([field, value]) => [`steps.${index}.${field}`, value])
    )
  );
}

function toValues(practice) {
  return {
    title: practice.title ?? '',
    summary: practice.summary ?? '',
    type: practice.type ?? 'yoga',
    phases: practice.phases ?? [],
    energyFit: practice.energyFit ?? [],
    durationMin: practice.durationMin ?? 5,
    isPremium: practice.isPremium ?? false,
    coverPose: practice.coverPose ?? null,
    steps: (practice.steps ?? []).map(toStepValues),
    audioUrl: practice.audioUrl ?? '',
  };
}

function toBody(values) {
  return {
    ...values,
    title: values.title.trim(),
    summary: values.summary.trim(),
    steps: values.steps.map(toStepBody),
    audioUrl: values.audioUrl.trim() || null,
  };
}

function validate({ title, summary, phases, energyFit, steps, audioUrl }) {
  const isAudioUrlAccepted = audioUrl.trim() === '' || isValidAudioUrl(audioUrl.trim());
  return {
    title: validateText(title, PRACTICE_LIMITS.title),
    summary: validateText(summary, { ...PRACTICE_LIMITS.summary, isOptional: true }),
    phases: validateSelection(phases),
    energyFit: validateSelection(energyFit),
    audioUrl: isAudioUrlAccepted ? undefined : 'Enter an address that starts with https://',
    ...mapStepFields(steps, step => ({
      title: validateText(step.title, STEP_LIMITS.title),
      text: validateText(step.text, STEP_LIMITS.text),
      durationSec: validateInteger(step.durationSec, STEP_LIMITS.durationSec),
    })),
  };
}

export const practiceForm = {
  type: 'practices',
  isWordingEnforced: false,
  toValues,
  toCopyValues: values => ({ ...values, title: `${values.title} (copy)` }),
  toBody,
  getCheckedTexts: ({ title, summary, steps }) => ({
    title,
    summary,
    ...mapStepFields(steps, step => ({ title: step.title, text: step.text })),
  }),
  validate,
};

/** Fills the gaps of unfinished values, so that the member's components can draw them. */
export function toPreviewPractice(values) {
  const practice = toBody(values);
  return {
    ...practice,
    title: practice.title || 'Untitled practice',
    phases: practice.phases.length > 0 ? practice.phases : PHASES,
    energyFit: practice.energyFit.length > 0 ? practice.energyFit : ENERGY_LEVELS,
  };
}
