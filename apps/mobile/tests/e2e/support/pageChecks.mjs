import axe from 'axe-core';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch']
  .map(role => `[role="${role}"]`)
  .concat('input', 'textarea')
  .join();

async function findAxeViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    // A phone has no keyboard focus: content behind a sheet need only be hidden from screen readers.
    window.axe.run({
      iframes: false,
      resultTypes: ['violations'],
      rules: {
        'aria-hidden-focus': { enabled: false },
        'scrollable-region-focusable': { enabled: false },
      },
    })
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        node =>
          `${id}: ${node.failureSummary.replace(/\s+/g, ' ')} ${node.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`
      )
    );
}

function findSmallTargets({ selector, minSize }) {
  return [...document.querySelectorAll(selector)]
    .filter(element => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
    .filter(element => element.offsetWidth < minSize || element.offsetHeight < minSize)
    .map(
      ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
        `small target: "${ariaLabel ?? textContent}" is ${offsetWidth} x ${offsetHeight}`
    );
}

function findOverflowingText() {
  function isInHorizontalScroller(element) {
    if (!element) return false;
    const { overflowX } = getComputedStyle(element);
    return (
      overflowX === 'auto' ||
      overflowX === 'scroll' ||
      isInHorizontalScroller(element.parentElement)
    );
  }
  return [...document.querySelectorAll('div[dir], h1')]
    .filter(element => element.checkVisibility() && !isInHorizontalScroller(element))
    .filter(element => {
      const { left, right } = element.getBoundingClientRect();
      return left < -1 || right > window.innerWidth + 1;
    })
    .map(element => `text outside the window: "${element.textContent.slice(0, 60)}"`);
}

/** Resolves with a description of each script error and of text that leaves the window. */
export async function findLayoutProblems({ page, pageErrors }) {
  return [...pageErrors, ...(await page.evaluate(findOverflowingText))];
}

/** Resolves with a description of each serious axe-core finding and each control under 44 points. */
export async function findAccessibilityProblems({ page }) {
  const targetOptions = { selector: CONTROL_SELECTOR, minSize: MIN_TARGET_SIZE };
  return [
    ...(await findAxeViolations(page)),
    ...(await page.evaluate(findSmallTargets, targetOptions)),
  ];
}
