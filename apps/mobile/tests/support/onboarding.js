import { randomUUID } from 'node:crypto';
import { pressDay } from './calendar.js';
import { press, signInWithCode } from './interactions.js';
import { createPhone, launchApp } from './launchApp.js';

/** On 11 March 2026, signs a new account in and onboards it with 1 March, 28 days and 5 days. */
export async function onboardNewMember(server) {
  await launchApp(createPhone(server, { now: '2026-03-11T09:00:00Z' }));
  await signInWithCode(server, `${randomUUID()}@example.com`);
  await pressDay('1 March', 'radio');
  await press('Continue');
  await press('Begin');
}
