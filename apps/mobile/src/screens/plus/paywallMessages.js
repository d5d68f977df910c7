/** Shown in place of the plans, by Paywall state. */
export const STATUS_MESSAGES = {
  offline: {
    icon: 'cloud-offline-outline',
    title: "You're offline",
    message: 'Plans need a connection. Today, your calendar and your journal all still work.',
  },
  unavailable: {
    icon: 'storefront-outline',
    title: 'The store is out of reach',
    message: 'The prices did not load. Please check your connection and try again.',
  },
  pending: {
    icon: 'hourglass-outline',
    title: 'Waiting for approval',
    message: 'The store is still confirming your payment. Plus opens by itself once it does.',
  },
  unconfirmed: {
    icon: 'shield-checkmark-outline',
    title: 'Your purchase is safe',
    message: 'Ritu could not confirm it just now, and will keep trying. You will not pay twice.',
  },
};

/** Shown in a sheet over the plans, by outcome. */
export const NOTICE_MESSAGES = {
  purchaseFailed: {
    title: 'That did not go through',
    message: 'Nothing has changed. You can check your payment details in the store and try again.',
  },
  restoreFailed: {
    title: 'Restore did not finish',
    message: 'Nothing has changed. Please try again in a moment.',
  },
  offline: {
    title: "You're offline",
    message: 'Nothing has changed. Please try again when you have a connection.',
  },
  nothingToRestore: {
    title: 'Nothing to restore',
    message: 'The store account on this phone has no active Ritu Plus plan.',
  },
  ownedByAnotherAccount: {
    title: 'This plan is on another account',
    message:
      'The store account on this phone bought Ritu Plus for a different Ritu account. Sign in to that account to use it.',
  },
};

export const TOAST_MESSAGES = {
  purchased: 'Welcome to Ritu Plus',
  restored: 'Ritu Plus is restored',
  cancelled: 'Cancelled. Nothing has changed.',
};
