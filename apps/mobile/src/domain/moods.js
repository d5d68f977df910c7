export const MOODS = [
  { value: 1, label: 'Low' },
  { value: 2, label: 'Tender' },
  { value: 3, label: 'Okay' },
  { value: 4, label: 'Good' },
  { value: 5, label: 'Bright' },
];

/** Returns the label of a mood value 1-5, and null for any other value. */
export function getMoodLabel(mood) {
  return MOODS.find(({ value }) => value === mood)?.label ?? null;
}
