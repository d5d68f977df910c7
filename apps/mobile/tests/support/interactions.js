import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the enabled control with the accessible `name`, then presses it. */
export async function press(name, role = 'button') {
  const element = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(element));
}

export function openTab(name) {
  return press(name, 'tab');
}

export async function enterText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

/** Signs in from Welcome with the code that `server` mails to `email`. */
export async function signInWithCode(server, email) {
  await enterText('E-mail', email);
  await press('Send me a code');
  await screen.findByText('Check your e-mail');
  await enterText('Six-digit code', await server.readSignInCode(email));
}
