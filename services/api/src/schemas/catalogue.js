import { CONTENT_STATUSES, ENERGY_LEVELS, PHASES, PRACTICE_TYPES } from '../constants.js';
import {
  createEnumSchema,
  createNullableSchema,
  createObjectSchema,
  uuidSchema,
} from './common.js';

export const phaseSchema = createEnumSchema(PHASES);
export const energySchema = createEnumSchema(ENERGY_LEVELS);
const contentProperties = {
  id: uuidSchema,
  status: createEnumSchema(CONTENT_STATUSES),
  version: { type: 'integer' },
};

export const practiceStepSchema = {
  $id: 'PracticeStep',
  ...createObjectSchema(
    {
      title: { type: 'string' },
      text: { type: 'string' },
      durationSec: { type: 'integer' },
      pose: { type: 'string' },
      isMirrored: { type: 'boolean' },
      breathPattern: createObjectSchema({
        inhaleSec: { type: 'number' },
        holdSec: { type: 'number' },
        exhaleSec: { type: 'number' },
        restSec: { type: 'number' },
      }),
    },
    ['title', 'text', 'durationSec']
  ),
};

export const practiceSchema = {
  $id: 'Practice',
  ...createObjectSchema({
    ...contentProperties,
    type: createEnumSchema(PRACTICE_TYPES),
    title: { type: 'string' },
    summary: { type: 'string' },
    durationMin: { type: 'integer' },
    phases: { type: 'array', items: phaseSchema },
    energyFit: { type: 'array', items: energySchema },
    coverPose: { type: ['string', 'null'] },
    steps: { type: 'array', items: { $ref: 'PracticeStep#' } },
    audioUrl: { type: ['string', 'null'] },
    isPremium: { type: 'boolean' },
    isLocked: { type: 'boolean', description: 'When true, steps and audioUrl are withheld' },
  }),
};

export const hintSchema = {
  $id: 'Hint',
  ...createObjectSchema({
    ...contentProperties,
    phase: phaseSchema,
    energy: createNullableSchema(energySchema),
    text: { type: 'string' },
  }),
};

export const promptSchema = {
  $id: 'Prompt',
  ...createObjectSchema({
    ...contentProperties,
    phase: phaseSchema,
    text: { type: 'string' },
    isPremium: { type: 'boolean' },
  }),
};
