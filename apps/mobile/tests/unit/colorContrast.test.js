import { colorSchemes, phasePalettes } from '../../styles/index.js';

const MIN_CONTRAST = 4.5;

/** WCAG 2 relative luminance of a '#RRGGBB' colour. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(color.slice(index, index + 2), 16) / 255)
    .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

// axe-core cannot measure text on a gradient, so the token pairs are checked here.
describe.each(Object.entries(colorSchemes))('the %s scheme', (scheme, colors) => {
  const surfaces = [...colors.screenGradient, colors.card, colors.cardInset];
  const skies = Object.values(phasePalettes).flatMap(palettes => [
    palettes[scheme].skyTop,
    palettes[scheme].skyBottom,
  ]);

  test.each([
    ['text', [...surfaces, ...skies, ...Object.values(colors.eventFormatTints)]],
    ['textMuted', [...surfaces, ...skies]],
    ['link', surfaces],
    ['destructive', surfaces],
    ['placeholder', [colors.card, colors.cardInset]],
    ['logged', [colors.card]],
    ['onPrimary', [...colors.primaryGradient, ...colors.moods]],
    ['onSelected', [colors.selected]],
    ['onSelectedLink', [colors.selected]],
    ['onLogged', [colors.logged]],
    ['onFertile', [colors.fertile, colors.card]],
    ['onOvulation', [colors.ovulation]],
    ['onDestructive', [colors.destructive]],
  ])('keeps %s readable on each of its backgrounds', (tokenName, backgrounds) => {
    const failures = backgrounds.filter(
      color => getContrast(colors[tokenName], color) < MIN_CONTRAST
    );

    expect(failures).toEqual([]);
  });
});
