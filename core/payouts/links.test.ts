import { buildPaymentLink } from './links';

test.each([
  ['paypal', 1250, 'EUR', 'https://paypal.me/marco/12.50EUR'],
  ['paypal', 123_456_00, 'USD', 'https://paypal.me/marco/123456.00USD'],
  ['paypal', 2000, 'JPY', 'https://paypal.me/marco/2000JPY'],
  ['paypal', 333_33, 'HUF', 'https://paypal.me/marco/334HUF'],
  ['revolut', 1250, 'EUR', 'https://revolut.me/marco?amount=1250&currency=EUR'],
  ['satispay', 1250, 'EUR', 'https://tag.satispay.com/marco'],
])('the %s link for %d minor units of %s is %s', (app, amountMinor, currency, expected) => {
  expect(buildPaymentLink(app, 'marco', amountMinor, currency)).toBe(expected);
});
