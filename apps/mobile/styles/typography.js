export const fontFamilies = {
  serif: 'Fraunces-Regular',
  serifSemiBold: 'Fraunces-SemiBold',
  regular: 'Figtree-Regular',
  medium: 'Figtree-Medium',
  semiBold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
};

export const textVariants = {
  wordmark: { fontFamily: fontFamilies.serifSemiBold, fontSize: 56, lineHeight: 64 },
  display: { fontFamily: fontFamilies.serifSemiBold, fontSize: 34, lineHeight: 42 },
  title: { fontFamily: fontFamilies.serifSemiBold, fontSize: 28, lineHeight: 36 },
  heading: { fontFamily: fontFamilies.serifSemiBold, fontSize: 22, lineHeight: 28 },
  quote: { fontFamily: fontFamilies.serif, fontSize: 18, lineHeight: 24 },
  subheading: { fontFamily: fontFamilies.semiBold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
};

/** The largest multiple of a font size that the system's text size setting may apply. */
export const MAX_FONT_SCALE = 2;

/** The limit for text in fixed cells, such as calendar days and tab labels. */
export const MAX_CELL_FONT_SCALE = 1.3;
