export const PHASES = ['menstrual', 'follicular', 'ovulatory', 'luteal'];
export const ENERGY_LEVELS = ['low', 'steady', 'high'];
export const FLOW_LEVELS = ['light', 'medium', 'heavy'];
export const PRACTICE_TYPES = ['yoga', 'breathing', 'meditation'];
export const CONTENT_STATUSES = ['draft', 'published'];

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
