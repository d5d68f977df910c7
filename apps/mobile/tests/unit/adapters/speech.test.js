import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { createSpeech } from '../../../src/adapters/speech.js';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', 'en-GB'],
  ['android', 'en'],
])('on %s, requests the language %s', (platform, language) => {
  jest.replaceProperty(Platform, 'OS', platform);

  createSpeech().speak('Stand tall.');

  expect(Speech.speak).toHaveBeenLastCalledWith(
    'Stand tall.',
    expect.objectContaining({ language })
  );
});
