function applyTextScale(textScale) {
  // The prop never reaches the DOM, so it is read from the element's React ancestors.
  function getMaxScale(element) {
    let fiber = element[Object.keys(element).find(key => key.startsWith('__reactFiber'))];
    while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
    return fiber?.memoizedProps.maxFontSizeMultiplier ?? textScale;
  }

  const measurements = [...document.querySelectorAll('[dir], input, textarea')].map(element => {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontFamily, fontSize, lineHeight };
  });

  for (const { element, fontFamily, fontSize, lineHeight } of measurements) {
    if (!/Figtree|Fraunces/.test(fontFamily)) continue;
    const scale = Math.min(textScale, getMaxScale(element));
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}

/** Imitates the phone's text size setting, which react-native-web ignores. */
export function scaleText(page, textScale) {
  return page.evaluate(applyTextScale, textScale);
}
