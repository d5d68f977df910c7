import { PRACTICE_TYPE_LABELS } from './labels.js';

export const EVENT_FORMAT_LABELS = { ...PRACTICE_TYPE_LABELS, circle: 'Circle' };
