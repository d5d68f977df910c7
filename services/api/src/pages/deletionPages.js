import escapeHtml from 'escape-html';
import { renderMessagePage, renderPage } from './layout.js';

const TITLE = 'Delete your account';
const BILLING_NOTE =
  'Deleting your account does not cancel Ritu Plus. Cancel it in the App Store or Google Play.';

function renderError(errorText) {
  return errorText ? `<p class="error" role="alert">${escapeHtml(errorText)}</p>` : '';
}

export function renderEmailPage({ email = '', errorText } = {}) {
  return renderPage({
    title: TITLE,
    content: `
      <section>
        <p>This removes your account, period days, practice history and event registrations from
          our server, and cannot be undone. Each phone that is signed in erases its journal the next
          time it connects.</p>
        <p>${BILLING_NOTE}</p>
      </section>
      <form method="post" action="/delete-account/code">
        <label for="email">E-mail of your account</label>
        <input id="email" name="email" type="email" autocomplete="email" maxlength="254" required
          value="${escapeHtml(email)}">
        ${renderError(errorText)}
        <button>Send me a code</button>
      </form>`,
  });
}

export function renderCodePage({ email = '', errorText }) {
  return renderPage({
    title: TITLE,
    content: `
      <section>
        <p>We sent a six-digit code to <strong>${escapeHtml(email)}</strong>.</p>
        <p>Entering it deletes the account for good.</p>
      </section>
      <form method="post" action="/delete-account">
        <input name="email" type="hidden" value="${escapeHtml(email)}">
        <label for="code">Code</label>
        <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required>
        ${renderError(errorText)}
        <button class="destructive">Delete my account</button>
        <a href="/delete-account">Ask for a new code</a>
      </form>`,
  });
}

export function renderDeletedPage() {
  return renderMessagePage('Your account is deleted', [
    'Your data is gone from our server. Thank you for the time you spent with Ritu.',
    BILLING_NOTE,
  ]);
}

export function renderNoAccountPage() {
  return renderMessagePage('No account uses this address', [
    'There was nothing to delete. If you signed in with Apple and hid your e-mail, use the address that Apple made for Ritu.',
  ]);
}
