export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  base: 16,
  lg: 20,
  xl: 24,
  x2l: 32,
  x3l: 40,
  x4l: 48,
  x5l: 64,
};

/** Spread one into a style: `{ ...corners.card }`. */
export const corners = {
  badge: { borderRadius: 8, borderCurve: 'continuous' },
  control: { borderRadius: 12, borderCurve: 'continuous' },
  card: { borderRadius: 18, borderCurve: 'continuous' },
  hero: { borderRadius: 28, borderCurve: 'continuous' },
  round: { borderRadius: 999 },
};

export const borderWidths = { thin: 1, medium: 1.5, thick: 2 };

export const iconSizes = { xs: 12, sm: 16, md: 20, lg: 24, xl: 32 };

export const sizes = {
  touchTarget: 44,
  control: 48,
  row: 52,
  chip: 36,
  floatingButton: 56,
  thumbnail: 64,
  cover: 72,
  coverLarge: 96,
  playButton: 76,
  textArea: 112,
  banner: 168,
  medallion: 200,
  medallionCompact: 132,
  messageTitleMaxWidth: 256,
  messageMaxWidth: 288,
  dialogMaxWidth: 400,
  contentMaxWidth: 560,
  /** Windows shorter or narrower than these use the compact layout. */
  compactHeight: 700,
  compactWidth: 360,
};

/** A wide landscape above a title. The ratio keeps the sun in the picture at every width. */
export const sceneBanner = { ...corners.hero, width: '100%', aspectRatio: 2.13 };

export const opacities = { disabled: 0.44, pressed: 0.85 };

export const motion = {
  pressScale: 0.98,
  pressDurationMs: 120,
  fastDurationMs: 200,
  slowDurationMs: 320,
  pulseDurationMs: 900,
};

/** Centres a screen's content at the gutter, and at the maximum width on tablets. */
export const contentColumn = {
  width: '100%',
  maxWidth: sizes.contentMaxWidth + 2 * spacing.base,
  alignSelf: 'center',
  paddingHorizontal: spacing.base,
};

export const headerRow = {
  ...contentColumn,
  minHeight: sizes.control + spacing.sm,
  flexDirection: 'row',
  alignItems: 'center',
  gap: spacing.sm,
  paddingBottom: spacing.sm,
};

export function createShadow(color, level = 'low') {
  return { boxShadow: level === 'low' ? `0 1px 3px ${color}` : `0 6px 20px ${color}` };
}
