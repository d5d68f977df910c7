import * as Speech from 'expo-speech';

import { createSpeech } from '../../../src/adapters/speech.js';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

test('speaks in English', () => {
  createSpeech().speak('Stand tall.');

  expect(Speech.speak).toHaveBeenCalledWith(
    'Stand tall.',
    expect.objectContaining({ language: 'en-GB' })
  );
});
