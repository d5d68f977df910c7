export const PHASE_LABELS = {
  menstrual: 'Menstrual',
  follicular: 'Follicular',
  ovulatory: 'Ovulatory',
  luteal: 'Luteal',
};
export const ENERGY_LABELS = { low: 'Low', steady: 'Steady', high: 'High' };
export const FLOW_LABELS = { light: 'Light', medium: 'Medium', heavy: 'Heavy' };
export const PRACTICE_TYPE_LABELS = {
  yoga: 'Yoga',
  breathing: 'Breathing',
  meditation: 'Meditation',
};

export const ESTIMATE_NOTICE = 'These dates are estimates, and not a way to prevent pregnancy.';

/** Converts a label map to the `options` of ChipGroup and SegmentedControl. */
export function createOptions(labels) {
  return Object.entries(labels).map(([value, label]) => ({ value, label }));
}

/** Returns "Day 9 · Follicular", "Day 52" without a phase, or null without a cycle day. */
export function formatDayStatus({ cycleDay, phase }) {
  if (cycleDay === null) return null;
  return phase ? `Day ${cycleDay} · ${PHASE_LABELS[phase]}` : `Day ${cycleDay}`;
}

/** Returns "1 day" or "3 days". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}
