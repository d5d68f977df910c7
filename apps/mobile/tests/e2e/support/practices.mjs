/** Serves this page a catalogue in which the practice named `title` has `changes` applied. */
export function overridePractice({ page }, title, changes) {
  return page.route('**/v1/practices', async route => {
    const response = await route.fetch();
    if (response.status() !== 200) return route.fulfill({ response });
    const { items } = await response.json();
    const changedItems = items.map(item => (item.title === title ? { ...item, ...changes } : item));
    return route.fulfill({ response, json: { items: changedItems } });
  });
}

/** Opens a practice of the current phase from the library, up to the first-practice notice. */
export async function openPractice(app, type, title) {
  await app.openTab('Practices');
  await app.press(type, 'tab');
  await app.press(new RegExp(`^${title}, `));
}

/** Resolves once the player shows at least `elapsedSec` seconds. */
export function waitForPosition({ page }, elapsedSec) {
  return page.waitForFunction(
    minimumSec =>
      Number(document.querySelector('[aria-label="Practice progress"]')?.ariaValueNow) >=
      minimumSec,
    elapsedSec
  );
}

/** Skips to the last step through the step list and finishes the practice. */
export async function finishPractice(app) {
  await app.press('All steps');
  await app.press(/^Step \d+, /);
  await app.press('Finish');
  await app.waitForText('How do you feel?');
}
