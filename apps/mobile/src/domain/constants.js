export const PHASES = ['menstrual', 'follicular', 'ovulatory', 'luteal'];
export const ENERGY_LEVELS = ['low', 'steady', 'high'];
export const FLOW_LEVELS = ['light', 'medium', 'heavy'];

export const CYCLE_LENGTH_RANGE = { min: 21, max: 45 };
export const PERIOD_LENGTH_RANGE = { min: 2, max: 10 };
export const DEFAULT_CYCLE_SETTINGS = { avgCycleLength: 28, avgPeriodLength: 5, isPaused: false };
