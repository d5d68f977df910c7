import { getFormatters } from '../../../src/domain/formatters.js';
import { describeSubscriptionStatus } from '../../../src/domain/subscriptionStatus.js';

const NOW_MS = Date.parse('2026-03-11T09:00:00Z');
const PAST_TIME = '2026-03-10T09:00:00Z';

function describeStatus(changes, timeZone = 'UTC') {
  const entitlement = { status: 'active', expiresAt: '2026-04-11T02:00:00Z', willRenew: true };
  return describeSubscriptionStatus(
    { ...entitlement, ...changes },
    { nowMs: NOW_MS, timeZone, formatters: getFormatters('en-GB') }
  );
}

test.each([
  [{}, 'Plus · renews 11 April', true],
  [{ willRenew: false }, 'Plus · ends 11 April', true],
  [{ status: 'grace' }, 'Plus · check your payment', true],
  [{ status: 'lapsed', expiresAt: PAST_TIME }, 'Plus ended 10 March', false],
  [{ expiresAt: PAST_TIME, willRenew: false }, 'Plus ended 10 March', false],
  [{ expiresAt: PAST_TIME }, 'Plus · waiting to renew', false],
  [{ status: 'refunded' }, 'Free plan', false],
  [{ status: 'none', expiresAt: null }, 'Free plan', false],
])('%j reads "%s"', (changes, summary, isSubscribed) => {
  expect(describeStatus(changes)).toMatchObject({ summary, isSubscribed });
});

test("gives the date in the phone's time zone", () => {
  expect(describeStatus({}, 'America/Los_Angeles').summary).toBe('Plus · renews 10 April');
});

test('names the year when it is not the current one', () => {
  expect(describeStatus({ expiresAt: '2027-03-11T09:00:00Z' }).summary).toBe(
    'Plus · renews 11 March 2027'
  );
});
