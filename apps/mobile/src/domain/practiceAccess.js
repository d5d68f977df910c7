/**
 * `hasPremiumAccess` covers a plan that ended since the catalogue was cached. `practice.isLocked`
 * covers the opposite case: the cached record has no steps until the catalogue is fetched again.
 */
export function isPracticeLocked(practice, hasPremiumAccess) {
  return Boolean(practice.isLocked || (practice.isPremium && !hasPremiumAccess));
}
