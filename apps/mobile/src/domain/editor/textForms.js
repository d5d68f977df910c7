import { PHASES } from '../constants.js';
import { validateText } from './fieldRules.js';

export const SHORT_TEXT_LIMITS = { text: { maxLength: 160 } };

export const promptForm = {
  type: 'prompts',
  isWordingEnforced: true,
  toValues: ({ phase = PHASES[0], text = '' }) => ({ phase, text }),
  toCopyValues: values => values,
  toBody: values => ({ ...values, text: values.text.trim() }),
  getCheckedTexts: ({ text }) => ({ text }),
  validate: ({ text }) => ({ text: validateText(text, SHORT_TEXT_LIMITS.text) }),
};

export const hintForm = {
  ...promptForm,
  type: 'hints',
  toValues: hint => ({ ...promptForm.toValues(hint), energy: hint.energy ?? null }),
};
