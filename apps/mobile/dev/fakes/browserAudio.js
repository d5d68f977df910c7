import { createAudio } from '../../src/adapters/audio.js';

// Chromium's messages for a play() that was cut short by pause(), and for an unreadable source.
const PLAY_REJECTION_PATTERN = /play\(\) request was interrupted|no supported source/;

/**
 * The real audio adapter. In a browser, expo-audio leaves the promise of `HTMLMediaElement.play`
 * unhandled, although it reports the same outcomes as status events, which the app handles.
 */
export function createBrowserAudio() {
  window.addEventListener('unhandledrejection', event => {
    if (PLAY_REJECTION_PATTERN.test(event.reason?.message)) event.preventDefault();
  });
  return createAudio();
}
