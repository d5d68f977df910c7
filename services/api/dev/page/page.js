/* global document */
const REFRESH_INTERVAL_MS = 2000;
const MAX_ROW_COUNT = 20;

const planForm = document.getElementById('plan-form');

function createElement(tagName, properties) {
  return Object.assign(document.createElement(tagName), properties);
}

async function fetchJson(path) {
  return (await fetch(path)).json();
}

async function refreshList(name, describeItem) {
  const items = (await fetchJson(`/dev/${name}`)).slice(-MAX_ROW_COUNT).reverse();
  const rows = items.map(describeItem).map(([title, detail]) => {
    const row = createElement('li');
    row.append(createElement('strong', { textContent: title }), detail);
    return row;
  });
  const list = document.getElementById(name);
  // Replacing unchanged rows would clear a selection, such as a code that is being copied.
  if (list.textContent !== rows.map(row => row.textContent).join('')) {
    list.replaceChildren(...rows);
  }
}

function refreshLists() {
  refreshList('mail', ({ subject, to }) => [subject, to]);
  refreshList('pushes', ({ title, body, userId }) => [title, `${body} (user ${userId})`]);
}

async function submitPlan(event) {
  event.preventDefault();
  const body = { email: planForm.elements.email.value, plan: event.submitter.value };
  const response = await fetch('/dev/plans', {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  document.getElementById('plan-status').textContent = response.ok
    ? `The plan of ${body.email} is now "${body.plan}".`
    : (await response.json()).message;
}

const { emails, plans } = await fetchJson('/dev/options');
planForm.elements.email.value = emails[0];
document
  .getElementById('emails')
  .append(...emails.map(value => createElement('option', { value })));
planForm.append(...plans.map(value => createElement('button', { value, textContent: value })));
planForm.addEventListener('submit', submitPlan);
refreshLists();
setInterval(refreshLists, REFRESH_INTERVAL_MS);
