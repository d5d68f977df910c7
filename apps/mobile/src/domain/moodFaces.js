/** The strokes of the five mood faces, shared by the screens and the PDF. */
export const MOOD_FACE = {
  viewBox: '0 0 48 48',
  strokeWidth: 2.2,
  eyesPath: 'M13 19.5q3.5 3.6 7 0M28 19.5q3.5 3.6 7 0',
  /** For moods 1-5, in order. */
  mouthPaths: [
    'M17 34.5q7-7.5 14 0',
    'M17.5 33q6.5-3.6 13 0',
    'M17.5 31.5h13',
    'M17 30.5q7 5 14 0',
    'M15.5 29q8.5 11.5 17 0',
  ],
};
