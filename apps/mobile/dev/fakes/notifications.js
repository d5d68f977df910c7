/**
 * @param {object} [options]
 * @param {'granted' | 'undetermined' | 'denied'} [options.permission] The initial permission.
 * @param {'granted' | 'denied'} [options.promptResult] The answer to the permission prompt.
 */
export function createFakeNotifications({
  permission = 'undetermined',
  promptResult = 'granted',
} = {}) {
  const remindersById = new Map();
  let currentPermission = permission;

  return {
    getPermission: async () => currentPermission,
    async requestPermission() {
      if (currentPermission === 'undetermined') currentPermission = promptResult;
      return currentPermission;
    },
    async scheduleReminder(reminder) {
      remindersById.set(reminder.id, reminder);
    },
    async cancelReminder(id) {
      remindersById.delete(id);
    },

    listReminders: () => [...remindersById.values()],
    setPermission(nextPermission) {
      currentPermission = nextPermission;
    },
  };
}
