export function createFakeMailer() {
  const messages = [];
  return {
    messages,
    async send(message) {
      messages.push(message);
    },
  };
}
