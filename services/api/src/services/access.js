import { findEntitlement } from '../db/entitlements.js';

const NO_ENTITLEMENT = {
  plan: 'none',
  status: 'none',
  expiresAt: null,
  willRenew: false,
  source: null,
};
const LOCKED = { isOpen: false, until: null };
const OPEN_INDEFINITELY = { isOpen: true, until: null };

/**
 * Decides what a stored entitlement opens. This is the only implementation of that rule.
 * @param {object | undefined} storedEntitlement
 * @param {number} now Milliseconds since the epoch.
 */
export function computeAccess(storedEntitlement, now) {
  const entitlement = storedEntitlement ?? NO_ENTITLEMENT;
  const isPaid = ['active', 'grace'].includes(entitlement.status);
  const active = isPaid && entitlement.expiresAt.getTime() > now;
  const status = isPaid && !active ? 'lapsed' : entitlement.status;
  const whileActive = active ? { isOpen: true, until: entitlement.expiresAt } : LOCKED;

  return {
    ...entitlement,
    status,
    active,
    capabilities: {
      // A lapsed plan locks only prompts and export.
      premiumPractices: active || status === 'lapsed' ? OPEN_INDEFINITELY : LOCKED,
      prompts: whileActive,
      pdfExport: whileActive,
    },
  };
}

/** Resolves with the body of `GET /v1/entitlement`. */
export async function getAccess({ database, adapters }, userId) {
  return computeAccess(await findEntitlement(database, userId), adapters.clock.now());
}
