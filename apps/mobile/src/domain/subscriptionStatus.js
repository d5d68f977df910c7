import { getYear } from './dates.js';
import { toZonedTime } from './zonedTime.js';

export const PLAN_LABELS = { monthly: 'Monthly', yearly: 'Yearly' };

export const STORES = {
  app_store: { name: 'the App Store', manageUrl: 'https://apps.apple.com/account/subscriptions' },
  google_play: {
    name: 'Google Play',
    manageUrl: 'https://play.google.com/store/account/subscriptions',
  },
};

const SUBSCRIBED_STATES = ['renewing', 'ending', 'grace'];

const FREE_STATUS = {
  state: 'free',
  isSubscribed: false,
  summary: 'Free plan',
  title: 'Free plan',
  detail: 'Your calendar, your journal and a practice for each day are always free.',
};

const WORDING = {
  renewing: date => ({
    summary: `Plus · renews ${date}`,
    title: 'Ritu Plus',
    detail: `Your plan renews on ${date}.`,
  }),
  ending: date => ({
    summary: `Plus · ends ${date}`,
    title: 'Ritu Plus',
    detail: `Your plan will not renew. Plus stays open until ${date}.`,
  }),
  grace: date => ({
    summary: 'Plus · check your payment',
    title: 'Ritu Plus',
    detail: `The store could not take your last payment. Plus stays open until ${date} while it tries again.`,
  }),
  renewalDue: date => ({
    summary: 'Plus · waiting to renew',
    title: 'Ritu Plus',
    detail: `Your plan was due to renew on ${date}. Prompts and export open again once Ritu can confirm it.`,
  }),
  lapsed: date => ({
    summary: `Plus ended ${date}`,
    title: 'Your plan has ended',
    detail: `Plus ended on ${date}. Your notes and the extended practices stay open.`,
  }),
  refunded: () => ({
    summary: 'Free plan',
    title: 'Free plan',
    detail: 'Your Plus payment was refunded. Your notes stay open.',
  }),
};

/** A stored entitlement can be older than its expiry, for example after days offline. */
function getSubscriptionState({ status, expiresAt, willRenew }, nowMs) {
  if (status === 'lapsed' || status === 'refunded') return status;
  if (Date.parse(expiresAt) <= nowMs) return willRenew ? 'renewalDue' : 'lapsed';
  if (status === 'grace') return 'grace';
  return willRenew ? 'renewing' : 'ending';
}

/**
 * Words an entitlement for the member. Dates are local, with the year only when it is another.
 *
 * @param {import('../api/schema').components['schemas']['Entitlement'] | null} entitlement
 * @returns {{ state: string, isSubscribed: boolean, summary: string, title: string,
 *   detail: string }} `summary` is one short line, such as "Plus · renews 11 April".
 */
export function describeSubscriptionStatus(entitlement, { nowMs, timeZone, formatters }) {
  if (!entitlement || entitlement.status === 'none') return FREE_STATUS;
  const state = getSubscriptionState(entitlement, nowMs);
  const { date } = toZonedTime(Date.parse(entitlement.expiresAt), timeZone);
  const isThisYear = getYear(date) === getYear(toZonedTime(nowMs, timeZone).date);
  const dateText = isThisYear ? formatters.formatDayMonth(date) : formatters.formatFullDate(date);
  return { state, isSubscribed: SUBSCRIBED_STATES.includes(state), ...WORDING[state](dateText) };
}
