import { fireEvent, screen } from '@testing-library/react-native';
import { launchProfile } from './account.js';
import { openTab, press } from './interactions.js';

export const LOCKED_EXPORT_LABEL = /^Export PDF.*locked/;

export function findPaywall() {
  return screen.findByText('More room to go deeper.');
}

export function findExportForm() {
  return screen.findByRole('button', { name: 'Create PDF' });
}

/** Opens the Paywall from Profile's locked export row. */
export async function launchPaywall(server, options) {
  const phone = await launchProfile(server, options);
  await press(LOCKED_EXPORT_LABEL);
  await findPaywall();
  return phone;
}

export async function buyMonthlyPlan() {
  await press(/^Monthly/, 'radio');
  await press('Continue with monthly');
}

/** Presses the first locked meditation of the Practices tab, and returns its title. */
export async function pressLockedPractice() {
  await openTab('Practices');
  // The list is virtualised, and locked practices come last.
  await press('Meditation', 'tab');
  const [row] = await screen.findAllByRole('button', { name: /Meditation.*locked/ });
  const [title] = row.props.accessibilityLabel.split(', ');
  fireEvent.press(row);
  return title;
}

/** Changes the plan in the server's fake store. */
export function setServerPlan(server, { account }, plan) {
  return server.request('POST', '/dev/plans', { email: account.user.email, plan });
}

export async function getServerStatus({ account }) {
  return (await account.request('GET', '/v1/entitlement')).status;
}
