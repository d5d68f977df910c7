import { fontFamilies } from './typography.js';

export const fontAssets = {
  [fontFamilies.serif]: require('../assets/fonts/Fraunces-Regular.ttf'),
  [fontFamilies.serifSemiBold]: require('../assets/fonts/Fraunces-SemiBold.ttf'),
  [fontFamilies.regular]: require('../assets/fonts/Figtree-Regular.ttf'),
  [fontFamilies.medium]: require('../assets/fonts/Figtree-Medium.ttf'),
  [fontFamilies.semiBold]: require('../assets/fonts/Figtree-SemiBold.ttf'),
  [fontFamilies.bold]: require('../assets/fonts/Figtree-Bold.ttf'),
};
