const CONTENT_STATUSES = ['draft', 'published'];

/** The console's collections, keyed by their path segment in the API. */
export const RECORD_TYPES = {
  practices: {
    label: 'Practices',
    noun: 'practice',
    routeName: 'EditorPractice',
    statuses: CONTENT_STATUSES,
  },
  hints: { label: 'Hints', noun: 'hint', routeName: 'EditorHint', statuses: CONTENT_STATUSES },
  prompts: {
    label: 'Prompts',
    noun: 'prompt',
    routeName: 'EditorPrompt',
    statuses: CONTENT_STATUSES,
  },
  events: {
    label: 'Events',
    noun: 'event',
    routeName: 'EditorEvent',
    statuses: [...CONTENT_STATUSES, 'cancelled'],
  },
};

export const STATUS_LABELS = { draft: 'Draft', published: 'Published', cancelled: 'Cancelled' };
