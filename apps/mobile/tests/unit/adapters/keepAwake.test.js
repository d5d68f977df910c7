import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { createKeepAwake } from '../../../src/adapters/keepAwake.js';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

test('releases the tag that it activated', async () => {
  const keepAwake = createKeepAwake();
  await keepAwake.activate();
  await keepAwake.deactivate();

  expect(deactivateKeepAwake).toHaveBeenCalledWith(activateKeepAwakeAsync.mock.calls[0][0]);
});

test('resolves when Android has no activity', async () => {
  deactivateKeepAwake.mockRejectedValueOnce(new Error('The current activity is unavailable'));

  await expect(createKeepAwake().deactivate()).resolves.toBeUndefined();
});
