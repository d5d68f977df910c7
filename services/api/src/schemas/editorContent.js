import { CONTENT_STATUSES, ENERGY_LEVELS, PHASES, PRACTICE_TYPES } from '../constants.js';
import { POSES } from '../poses.js';
import {
  energySchema,
  hintSchema,
  phaseSchema,
  practiceSchema,
  promptSchema,
} from './catalogue.js';
import {
  createEnumSchema,
  createNullableSchema,
  createObjectSchema,
  createTextSchema,
} from './common.js';
import { wordingWarningsSchema } from './wording.js';

const poseSchema = createEnumSchema(POSES);
const statusSchema = createEnumSchema(CONTENT_STATUSES);

function createIntegerSchema(minimum, maximum) {
  return { type: 'integer', minimum, maximum };
}

function createEnumSetSchema(values) {
  const items = createEnumSchema(values);
  return { type: 'array', items, minItems: 1, maxItems: values.length, uniqueItems: true };
}

/** The bodies of a content type's POST (`input`) and PATCH (`changes`). */
function createBodySchemas(properties, required) {
  const version = {
    type: 'integer',
    minimum: 1,
    description: 'The version that was edited; any other stored version answers 409',
  };
  return {
    input: createObjectSchema({ ...properties, status: statusSchema }, required),
    changes: createObjectSchema({ ...properties, status: statusSchema, version }, []),
  };
}

function createEditorItemSchema($id, { properties }) {
  return { $id, ...createObjectSchema({ ...properties, warnings: wordingWarningsSchema }) };
}

const stepInputSchema = createObjectSchema(
  {
    title: createTextSchema(40),
    text: createTextSchema(240),
    durationSec: createIntegerSchema(5, 1200),
    pose: poseSchema,
    isMirrored: { type: 'boolean' },
    breathPattern: createObjectSchema({
      inhaleSec: createIntegerSchema(1, 12),
      holdSec: createIntegerSchema(0, 8),
      exhaleSec: createIntegerSchema(1, 12),
      restSec: createIntegerSchema(0, 8),
    }),
  },
  ['title', 'text', 'durationSec']
);

export const practiceBodySchemas = createBodySchemas(
  {
    type: createEnumSchema(PRACTICE_TYPES),
    title: createTextSchema(60),
    summary: { type: 'string', maxLength: 140 },
    durationMin: createIntegerSchema(3, 20),
    phases: createEnumSetSchema(PHASES),
    energyFit: createEnumSetSchema(ENERGY_LEVELS),
    coverPose: createNullableSchema(poseSchema),
    steps: { type: 'array', items: stepInputSchema, maxItems: 40 },
    audioUrl: {
      type: ['string', 'null'],
      maxLength: 2000,
      pattern: '^https://[^\\s/?#]+([/?#]\\S*)?$',
    },
    isPremium: { type: 'boolean' },
  },
  ['type', 'title', 'durationMin', 'phases', 'energyFit', 'steps']
);

export const hintBodySchemas = createBodySchemas(
  { phase: phaseSchema, energy: createNullableSchema(energySchema), text: createTextSchema(160) },
  ['phase', 'text']
);

export const promptBodySchemas = createBodySchemas(
  { phase: phaseSchema, text: createTextSchema(160), isPremium: { type: 'boolean', const: true } },
  ['phase', 'text']
);

export const editorPracticeSchema = createEditorItemSchema('EditorPractice', practiceSchema);
export const editorHintSchema = createEditorItemSchema('EditorHint', hintSchema);
export const editorPromptSchema = createEditorItemSchema('EditorPrompt', promptSchema);

export const contentFilterSchema = createObjectSchema(
  { status: statusSchema, search: { type: 'string', maxLength: 100 } },
  []
);

export const coverageEntrySchema = {
  $id: 'CoverageEntry',
  ...createObjectSchema({
    phase: phaseSchema,
    energy: energySchema,
    freeCount: { type: 'integer', description: 'Published practices that need no subscription' },
  }),
};
