import { randomUUID } from 'node:crypto';
import { RECORD_TYPES } from '../../src/screens/editor/recordTypes.js';
import { RECORD_INPUTS } from './editorRecords.js';
import { enterText, openTab, press } from './interactions.js';
import { launchSignedIn } from './launchApp.js';

/** Launches the app as an editor and opens the console's list of `type`. */
export async function openConsole(server, type, options) {
  const phone = await launchSignedIn(server, { isEditor: true, ...options });
  await press('Profile');
  await press('Editor console');
  await openTab(RECORD_TYPES[type].label);
  return phone;
}

/** Stores a record with a unique name, as another editor. `read` and `update` act as that editor. */
export async function createRecord(server, type, overrides) {
  const { request } = await server.createUser({ isEditor: true });
  const name = `Record ${randomUUID().slice(0, 8)}`;
  const nameField = 'title' in RECORD_INPUTS[type] ? 'title' : 'text';
  const input = { ...RECORD_INPUTS[type], [nameField]: name, ...overrides };
  const { id } = await request('POST', `/v1/editor/${type}`, input);
  const url = `/v1/editor/${type}/${id}`;
  return {
    id,
    type,
    name,
    read: () => request('GET', url),
    update: changes => request('PATCH', url, changes),
  };
}

export async function openRecord(server, record) {
  const phone = await openConsole(server, record.type);
  await enterText(`Search ${record.type}`, record.name);
  await press(new RegExp(`^${record.name}`));
  return phone;
}

export async function findRecords({ account }, type, search) {
  const url = `/v1/editor/${type}?search=${encodeURIComponent(search)}`;
  return (await account.request('GET', url)).items;
}
