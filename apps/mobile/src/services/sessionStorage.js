const USER_KEY = 'ritu/user';
const PENDING_WIPE_KEY = 'ritu/pendingWipeUserId';
const TOKEN_KEY = 'ritu.sessionToken';

function parseUser(json) {
  try {
    const user = JSON.parse(json);
    return typeof user?.id === 'string' && typeof user.email === 'string' ? user : null;
  } catch {
    return null;
  }
}

/** Stores who is signed in: the token in the keystore and the user record in plain storage. */
export function createSessionStorage({ storage, secureStorage }) {
  async function clearSession() {
    await storage.removeItem(USER_KEY);
    await secureStorage.removeItem(TOKEN_KEY);
  }

  const writeUser = user => storage.setItem(USER_KEY, JSON.stringify(user));

  return {
    clearSession,
    writeUser,

    /** Resolves with `{ token, user }`, or null when nobody is signed in. */
    async readSession() {
      const [userJson, token] = await Promise.all([
        storage.getItem(USER_KEY),
        secureStorage.getItem(TOKEN_KEY),
      ]);
      const user = parseUser(userJson);
      if (user && token) return { token, user };
      // The iOS keychain outlives a reinstall, so a token without its user is from an old install.
      if (token) await clearSession();
      return null;
    },

    async writeSession({ token, user }) {
      // If a later write fails, the new token must not be left beside the previous user.
      await storage.removeItem(USER_KEY);
      await secureStorage.setItem(TOKEN_KEY, token);
      await writeUser(user);
    },

    readPendingWipe: () => storage.getItem(PENDING_WIPE_KEY),
    writePendingWipe: userId => storage.setItem(PENDING_WIPE_KEY, userId),
    clearPendingWipe: () => storage.removeItem(PENDING_WIPE_KEY),
  };
}
