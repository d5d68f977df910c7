export function createFakeAppSwitcherCover() {
  let isEnabled = false;

  return {
    async enable() {
      isEnabled = true;
    },
    async disable() {
      isEnabled = false;
    },

    isEnabled: () => isEnabled,
  };
}
