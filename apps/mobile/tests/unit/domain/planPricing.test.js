import {
  formatMonthlyEquivalent,
  getYearlySavingPercent,
} from '../../../src/domain/planPricing.js';

function createProducts(monthlyPrice, yearlyPrice) {
  return [
    { plan: 'monthly', price: monthlyPrice, currency: 'EUR' },
    { plan: 'yearly', price: yearlyPrice, currency: 'EUR' },
  ];
}

test.each([
  [4.99, 29.99, 50],
  [700, 6000, 29],
  [5, 60, null],
  [5, 70, null],
  [null, 29.99, null],
])('monthly %s and yearly %s give a saving of %s', (monthlyPrice, yearlyPrice, expectedPercent) => {
  expect(getYearlySavingPercent(createProducts(monthlyPrice, yearlyPrice))).toBe(expectedPercent);
});

test('there is no saving without the monthly plan', () => {
  expect(getYearlySavingPercent(createProducts(4.99, 29.99).slice(1))).toBeNull();
});

test.each([
  [29.99, 'EUR', '€2.50'],
  [6000, 'JPY', '¥500'],
  [null, 'EUR', null],
  [29.99, '', null],
])('a yearly price of %s %s is %s a month', (price, currency, expectedText) => {
  expect(formatMonthlyEquivalent({ price, currency }, 'en-US')).toBe(expectedText);
});
