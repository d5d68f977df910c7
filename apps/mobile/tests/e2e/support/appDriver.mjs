/** A member's actions on one page. A string name must match exactly. */
export function createAppDriver({ page, server, account, today }) {
  const pageErrors = [];
  page.on('pageerror', error => pageErrors.push(error.stack || error.message));

  // A sheet or dialog comes last in the document, and covers any control of the same name.
  const findControl = (name, role = 'button') => page.getByRole(role, { name, exact: true }).last();
  const press = (name, role) => findControl(name, role).click();

  return {
    page,
    server,
    account,
    today,
    pageErrors,
    findControl,
    press,
    openTab: name => press(name, 'tab'),
    enterText: (label, text) => findControl(label, 'textbox').fill(text),
    waitForText: text => page.getByText(text).filter({ visible: true }).first().waitFor(),
    setOnline: isOnline => page.context().setOffline(!isOnline),
    close: () => page.context().close(),
  };
}
