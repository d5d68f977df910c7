import assert from 'node:assert/strict';
import { test } from 'node:test';
import { computeAccess } from '../../src/services/access.js';

const NOW = Date.parse('2026-03-10T00:00:00Z');
const FUTURE = new Date(NOW + 1);
const PAST = new Date(NOW);

function listOpenCapabilities(entitlement) {
  const { capabilities } = computeAccess(entitlement, NOW);
  return Object.keys(capabilities).filter(name => capabilities[name].isOpen);
}

test('opens nothing without an entitlement', () => {
  assert.deepEqual(listOpenCapabilities(undefined), []);
});

test('opens nothing after a refund', () => {
  assert.deepEqual(listOpenCapabilities({ status: 'refunded', expiresAt: FUTURE }), []);
});

test('keeps only premium practices open on a lapsed plan', () => {
  const lapsedEntitlement = { status: 'lapsed', expiresAt: PAST };

  assert.deepEqual(listOpenCapabilities(lapsedEntitlement), ['premiumPractices']);
});

for (const status of ['active', 'grace']) {
  test(`opens prompts and export until expiresAt when the status is ${status}`, () => {
    assert.deepEqual(computeAccess({ status, expiresAt: FUTURE }, NOW).capabilities, {
      premiumPractices: { isOpen: true, until: null },
      prompts: { isOpen: true, until: FUTURE },
      pdfExport: { isOpen: true, until: FUTURE },
    });
  });

  test(`reports the stored status ${status} as lapsed from expiresAt`, () => {
    const access = computeAccess({ status, expiresAt: PAST }, NOW);

    assert.deepEqual([access.status, access.active], ['lapsed', false]);
  });
}
