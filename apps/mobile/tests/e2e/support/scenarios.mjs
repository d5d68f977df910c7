import { readdirSync } from 'node:fs';

const SCENARIO_DIRECTORY = new URL('../scenarios/', import.meta.url);
const SETTLE_DELAY_MS = 350;

/**
 * Loads every `{ name, account?, beforeLoad?, run }` in scenarios/. `run(app)` leaves the page in
 * the state that the name describes.
 */
export async function loadScenarios() {
  const fileNames = readdirSync(SCENARIO_DIRECTORY).filter(name => name.endsWith('.mjs'));
  const modules = await Promise.all(
    fileNames.map(name => import(new URL(name, SCENARIO_DIRECTORY)))
  );
  return modules.flatMap(module => module.scenarios ?? []);
}

/** Runs `scenario` in a new page and resolves with `inspect(app)`. */
export async function runScenario(preview, scenario, windowOptions, inspect) {
  const app = await preview.openApp({ ...scenario, ...windowOptions });
  try {
    await scenario.run(app);
    await app.page.waitForTimeout(SETTLE_DELAY_MS);
    return await inspect(app);
  } catch (error) {
    const pageText = await app.page.locator('body').innerText();
    error.message += `\nPage errors: ${app.pageErrors.join('\n')}\nPage text: ${pageText.slice(-400)}`;
    throw error;
  } finally {
    await app.close();
  }
}
