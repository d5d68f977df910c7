import { useSelector } from 'react-redux';
import { describeSubscriptionStatus } from '../domain/subscriptionStatus.js';
import { selectNowMs, selectTimeZone } from '../store/deviceSlice.js';
import { selectEntitlement } from '../store/entitlementSlice.js';
import { useFormatters } from './useFormatters.js';

/** Returns the member's plan in words; see `describeSubscriptionStatus`. */
export function useSubscriptionStatus() {
  const entitlement = useSelector(selectEntitlement);
  const nowMs = useSelector(selectNowMs);
  const timeZone = useSelector(selectTimeZone);
  const formatters = useFormatters();
  return describeSubscriptionStatus(entitlement, { nowMs, timeZone, formatters });
}
