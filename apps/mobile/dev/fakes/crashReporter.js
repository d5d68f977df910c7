export function createFakeCrashReporter() {
  const errors = [];

  return {
    captureError(error) {
      errors.push(error);
    },

    listErrors: () => [...errors],
  };
}
