import { once } from 'node:events';
import { createServer } from 'node:http';
import { availableParallelism } from 'node:os';
import { chromium } from 'playwright-core';
import sirv from 'sirv';
import { addDays, listDates } from '../../../src/domain/dates.js';
import { seedCycleData, startApiServer } from '../../support/apiServer.cjs';
import { createAppDriver } from './appDriver.mjs';
import { findChromium, PREVIEW_DIRECTORY } from './paths.mjs';

export const WINDOW_SIZES = {
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  tablet: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
};

export const PAGE_CONCURRENCY = Math.ceil(availableParallelism() / 2);

const ACTION_TIMEOUT_MS = 15000;
const CHROMIUM_FLAGS = [
  '--disable-gpu',
  '--disable-quic',
  '--font-render-hinting=none',
  '--mute-audio',
  '--use-fake-device-for-media-stream',
];

/**
 * Creates an account from `{ email?, plan?, isEditor?, isOnboarded?, cycleDay?, periodDates?,
 * cycleSettings? }`. `periodDates` is a function of today; by default today is `cycleDay` 11.
 */
async function createAccount(server, today, options) {
  const { isOnboarded = true, cycleDay = 11, periodDates, cycleSettings } = options;
  const account = await server.createUser(options);
  if (!isOnboarded) return account;

  const startDate = addDays(today, 1 - cycleDay);
  const defaultDates = listDates(startDate, addDays(startDate, 4)).filter(date => date <= today);
  await seedCycleData(account, {
    periodDates: periodDates?.(today) ?? defaultDates,
    cycleSettings,
  });
  return account;
}

function storeSession({ token, user }) {
  if (window !== window.top || localStorage.getItem('hasSeededSession')) return;
  localStorage.setItem('hasSeededSession', 'true');
  localStorage.setItem('ritu/user', JSON.stringify(user));
  localStorage.setItem('fakeKeystore:ritu.sessionToken', token);
}

/** Starts the API, a file server for the built preview, and Chromium. */
export async function startPreview() {
  const fileServer = createServer(sirv(PREVIEW_DIRECTORY, { dev: true })).listen(0, '127.0.0.1');
  await once(fileServer, 'listening');
  const server = await startApiServer();
  const browser = await chromium.launch({ executablePath: findChromium(), args: CHROMIUM_FLAGS });
  const url = `http://127.0.0.1:${fileServer.address().port}/?apiUrl=${server.url}`;

  /** Opens the app in a new browser profile. `account: null` opens it signed out. */
  async function openApp({
    account: accountOptions = {},
    size = 'phone',
    scheme = 'light',
    pixelRatio = 1,
    beforeLoad,
  } = {}) {
    const { viewport, insets } = WINDOW_SIZES[size];
    const context = await browser.newContext({
      viewport,
      deviceScaleFactor: pixelRatio,
      colorScheme: scheme,
      reducedMotion: 'reduce',
      locale: 'en-GB',
      timezoneId: 'UTC',
    });
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    const page = await context.newPage();
    const devTools = await context.newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });

    const today = new Date().toISOString().slice(0, 10);
    const account = accountOptions && (await createAccount(server, today, accountOptions));
    if (account)
      await page.addInitScript(storeSession, { token: account.token, user: account.user });

    const app = createAppDriver({ page, server, account, today });
    await beforeLoad?.(app);
    await page.goto(url);
    return app;
  }

  async function stop() {
    await browser.close();
    await server.stop();
    fileServer.close();
  }

  return { server, openApp, stop };
}
