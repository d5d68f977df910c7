const MONTHS_PER_YEAR = 12;

/**
 * The saving of the yearly plan over twelve monthly payments, as the nearest whole percentage.
 * Null when a plan is missing, the prices cannot be compared or nothing is saved.
 */
export function getYearlySavingPercent(products) {
  const monthly = products.find(product => product.plan === 'monthly');
  const yearly = products.find(product => product.plan === 'yearly');
  if (!monthly?.price || !yearly?.price || monthly.currency !== yearly.currency) return null;
  const percent = Math.round(100 * (1 - yearly.price / (monthly.price * MONTHS_PER_YEAR)));
  return percent > 0 ? percent : null;
}

/** A yearly product's price per month, such as "€2.50". Null without an amount or currency. */
export function formatMonthlyEquivalent({ price, currency }, locale) {
  if (!price || !currency) return null;
  const formatter = new Intl.NumberFormat(locale, { style: 'currency', currency });
  return formatter.format(price / MONTHS_PER_YEAR);
}
