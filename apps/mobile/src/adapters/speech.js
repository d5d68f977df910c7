import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

const SPEECH_RATE = 0.88;

export function createSpeech() {
  // The practices are in English, whatever the phone's language. On Android, expo-speech passes
  // the tag to `Locale(language)`, which takes no region, and falls back to the phone's language.
  const language = Platform.OS === 'android' ? 'en' : 'en-GB';

  return {
    speak: text => Speech.speak(text, { language, rate: SPEECH_RATE }),
    stop: () => Speech.stop(),
  };
}
