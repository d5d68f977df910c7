import { act, screen } from '@testing-library/react-native';
import { openTab, press } from './interactions.js';

/** Opens a launch practice of the current phase, which must be among the first rows of its type. */
export async function openPractice(type, title) {
  await openTab('Practices');
  await press(type, 'tab');
  await press(new RegExp(`^${title}, `));
}

/** Opens a practice and passes the first-practice notice. */
export async function startPractice(type, title) {
  await openPractice(type, title);
  await press('Begin');
}

/** Moves the phone's clock and the playing track forward. */
export function advancePlayback(phone, elapsedSec) {
  return act(async () => {
    phone.setTime(new Date(phone.adapters.clock.now() + elapsedSec * 1000).toISOString());
    phone.adapters.audio.getLockScreenPlayer().advance(elapsedSec);
  });
}

export function getElapsedSec() {
  return screen.getByRole('progressbar', { name: 'Practice progress' }).props['aria-valuenow'];
}

/** Resolves with what the server holds for the member under `changes[listName]`. */
export async function fetchSyncedRecords(phone, listName) {
  const { changes } = await phone.account.request('POST', '/v1/sync', { operations: [] });
  return changes[listName];
}

/** Applies `changes` to the practice named `title` in every catalogue that the phone receives. */
export function overridePractice(phone, title, changes) {
  phone.network.intercept(async (config, send) => {
    const response = await send(config);
    if (config.url !== '/v1/practices' || response.status !== 200) return response;
    const items = JSON.parse(response.data).items.map(item =>
      item.title === title ? { ...item, ...changes } : item
    );
    return { ...response, data: JSON.stringify({ items }) };
  });
}
