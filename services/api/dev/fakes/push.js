/** Records messages, oldest first. While `isAvailable` is false, every send fails. */
export function createFakePush() {
  return {
    messages: [],
    isAvailable: true,

    async send(userId, title, body, { eventId }) {
      if (!this.isAvailable) {
        throw new Error('The fake push transport is unavailable');
      }
      this.messages.push({ userId, title, body, eventId });
      return { rejections: [] };
    },

    close() {},
  };
}
