let openScreenCount = 0;

/**
 * Runs a call that presents a system screen above the app: a picker, a permission prompt, the share
 * sheet or the payment sheet. `appState` does not report it as leaving the app.
 */
export async function withSystemScreen(presentScreen) {
  openScreenCount += 1;
  try {
    return await presentScreen();
  } finally {
    openScreenCount -= 1;
  }
}

export function isSystemScreenOpen() {
  return openScreenCount > 0;
}
