import * as Speech from 'expo-speech';

// The practices are written in English, whatever the phone's language.
const SPEECH_OPTIONS = { language: 'en-GB', rate: 0.88 };

export function createSpeech() {
  return {
    speak: text => Speech.speak(text, SPEECH_OPTIONS),
    stop: () => Speech.stop(),
  };
}
