import assert from 'node:assert/strict';
import { generateKeyPairSync } from 'node:crypto';
import { test } from 'node:test';
import { loadConfig } from '../../src/config.js';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://database.ritu.test/ritu',
  PUBLIC_URL: 'https://api.ritu.test',
  AUTH_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtps://mail.ritu.test',
  MAIL_FROM: 'hello@ritu.test',
};
const FCM_SETTINGS = { FCM_PROJECT_ID: 'ritu', FCM_CLIENT_EMAIL: 'push@ritu.test' };

test('names every missing required setting', () => {
  assert.throws(
    () => loadConfig({ DATABASE_URL: '' }),
    ({ message }) => Object.keys(REQUIRED_SETTINGS).every(name => message.includes(name))
  );
});

test('names an invalid setting without its value', () => {
  assert.throws(
    () => loadConfig({ ...REQUIRED_SETTINGS, AUTH_SECRET: 'short-secret' }),
    ({ message }) => message.includes('AUTH_SECRET') && !message.includes('short-secret')
  );
});

for (const [name, url] of Object.entries({
  SMTP_URL: 'smtps://user:a/b@mail.ritu.test',
  DATABASE_URL: 'postgres://user:a/b@database.ritu.test/ritu',
})) {
  test(`names ${name} when its password is not percent-encoded`, () => {
    assert.throws(
      () => loadConfig({ ...REQUIRED_SETTINGS, [name]: url }),
      new RegExp(`${name} must be a valid URL`)
    );
  });
}

test('trusts no proxy and no origin by default', () => {
  const { trustedProxies, corsOrigins } = loadConfig(REQUIRED_SETTINGS);

  assert.deepEqual([trustedProxies, corsOrigins], [[], []]);
});

test('disables a vendor that has no settings', () => {
  assert.equal(loadConfig(REQUIRED_SETTINGS).vendors.fcm, null);
});

test('names the missing setting of a partly configured vendor', () => {
  assert.throws(
    () => loadConfig({ ...REQUIRED_SETTINGS, ...FCM_SETTINGS }),
    /FCM_PRIVATE_KEY is required/
  );
});

test('refuses a private key that is not PEM', () => {
  assert.throws(
    () => loadConfig({ ...REQUIRED_SETTINGS, ...FCM_SETTINGS, FCM_PRIVATE_KEY: './key.p8' }),
    /FCM_PRIVATE_KEY must be a private key/
  );
});

test('accepts a private key with escaped newlines', () => {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const pem = privateKey.export({ type: 'pkcs8', format: 'pem' });
  const settings = { ...FCM_SETTINGS, FCM_PRIVATE_KEY: pem.replaceAll('\n', '\\n') };

  assert.equal(loadConfig({ ...REQUIRED_SETTINGS, ...settings }).vendors.fcm.privateKey, pem);
});
