/** The bundled fonts, by the family names in styles/typography.js. */
export const fontAssets = {
  'Figtree-Bold': require('./Figtree-Bold.ttf'),
  'Figtree-Medium': require('./Figtree-Medium.ttf'),
  'Figtree-Regular': require('./Figtree-Regular.ttf'),
  'Figtree-SemiBold': require('./Figtree-SemiBold.ttf'),
  'Fraunces-Regular': require('./Fraunces-Regular.ttf'),
  'Fraunces-SemiBold': require('./Fraunces-SemiBold.ttf'),
};
