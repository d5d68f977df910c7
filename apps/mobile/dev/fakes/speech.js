export function createFakeSpeech() {
  const speech = {
    spokenTexts: [],
    isSpeaking: false,
    speak(text) {
      speech.spokenTexts.push(text);
      speech.isSpeaking = true;
    },
    async stop() {
      speech.isSpeaking = false;
    },
  };
  return speech;
}
