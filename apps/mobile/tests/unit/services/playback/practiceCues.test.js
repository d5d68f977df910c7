import { createPlaybackHarness } from '../../../support/playbackHarness.js';
import { createBreathingPractice } from '../../../support/practiceFixtures.js';

let harness;

beforeEach(async () => {
  jest.useFakeTimers();
  harness = createPlaybackHarness();
  await harness.play();
});
afterEach(() => jest.useRealTimers());

test('reads each step once', () => {
  harness.advanceAudio(600);

  expect(harness.speech.spokenTexts).toEqual([
    'Arrive. Stand tall.',
    'Tree. Lift one foot.',
    'Rest. Lie down.',
  ]);
});

test('does not read a step that is skipped at once', () => {
  harness.controller.skipStep();
  harness.controller.skipStep();
  harness.advanceAudio(2);

  expect(harness.speech.spokenTexts).toEqual(['Rest. Lie down.']);
});

test('stops the voice on pause', () => {
  harness.advanceAudio(2);
  harness.controller.pause();

  expect(harness.speech.isSpeaking).toBe(false);
});

test('reads the current step again on resume', async () => {
  harness.advanceAudio(2);
  harness.controller.pause();
  await harness.play();

  expect(harness.speech.spokenTexts).toEqual(['Arrive. Stand tall.', 'Arrive. Stand tall.']);
});

test('rings the bell at each step change and at the end', () => {
  harness.advanceAudio(600);

  expect(harness.countBells()).toBe(3);
});

test('keeps the bell when the voice is off', () => {
  harness.controller.setSettings({ isSoundEnabled: true, isVoiceEnabled: false });
  harness.advanceAudio(62);

  expect([harness.countBells(), harness.speech.spokenTexts.length]).toEqual([1, 0]);
});

test('keeps the voice when sound is off', () => {
  harness.controller.setSettings({ isSoundEnabled: false, isVoiceEnabled: true });
  harness.advanceAudio(62);

  expect([harness.countBells(), harness.speech.spokenTexts.length]).toEqual([0, 2]);
});

test('marks breathing in and breathing out with different haptics', async () => {
  const breathingHarness = createPlaybackHarness(createBreathingPractice());
  await breathingHarness.play();
  breathingHarness.advanceAudio(15);

  expect(breathingHarness.haptics.trigger.mock.calls.flat()).toEqual([
    'medium',
    'soft',
    'medium',
    'soft',
  ]);
});
