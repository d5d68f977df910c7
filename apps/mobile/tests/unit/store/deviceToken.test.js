import { createFakeNotifications } from '../../../dev/fakes/notifications.js';
import { registerDeviceToken, unregisterDeviceToken } from '../../../src/store/deviceToken.js';

const failRequest = () => Promise.reject(new Error('Network Error'));

function runThunk(thunk, { push, apiClient }) {
  const notifications = createFakeNotifications({ permission: 'granted' });
  return thunk(jest.fn(), jest.fn(), { adapters: { notifications, push }, apiClient });
}

test('sends nothing when the phone cannot get a token', async () => {
  const apiClient = { put: jest.fn() };

  await runThunk(registerDeviceToken(), { push: { register: failRequest }, apiClient });

  expect(apiClient.put).not.toHaveBeenCalled();
});

test('keeps the native token when the server has removed its copy', async () => {
  const push = { unregister: jest.fn() };

  await runThunk(unregisterDeviceToken(), { push, apiClient: { delete: async () => {} } });

  expect(push.unregister).not.toHaveBeenCalled();
});

test('gives up the native token, without waiting, when the server cannot be reached', async () => {
  const push = { unregister: jest.fn(() => new Promise(() => {})) };

  await runThunk(unregisterDeviceToken(), { push, apiClient: { delete: failRequest } });

  expect(push.unregister).toHaveBeenCalledTimes(1);
});
