import { formatPlain } from '@/core/money/format';
import type { PaymentApp } from '@/core/settlements/methods';

const PAYPAL_CURRENCIES = new Set(
  'AUD BRL CAD CHF CNY CZK DKK EUR GBP HKD HUF ILS JPY MXN MYR NOK NZD PHP PLN SEK SGD THB TWD USD'.split(
    ' ',
  ),
);

const PAYPAL_INTEGER_CURRENCIES = new Set(['HUF', 'TWD']);

function formatPayPalAmount(amountMinor: number, currency: string): string {
  // PayPal rejects decimals in these currencies, although ISO 4217 gives them two.
  if (PAYPAL_INTEGER_CURRENCIES.has(currency)) return String(Math.ceil(amountMinor / 100));
  return formatPlain(amountMinor, currency, 'en');
}

export function isCurrencySupported(app: PaymentApp, currency: string): boolean {
  if (app === 'paypal') return PAYPAL_CURRENCIES.has(currency);
  if (app === 'satispay') return currency === 'EUR';
  return true;
}

/** The unit of `amount` in a Satispay tag link is undocumented, so that link carries no amount. */
export const hasAmountInLink = (app: PaymentApp): boolean => app !== 'satispay';

/** Returns an https link, which the OS opens in `app` if it is installed and otherwise in the browser. */
export function buildPaymentLink(
  app: PaymentApp,
  handle: string,
  amountMinor: number,
  currency: string,
): string {
  switch (app) {
    case 'paypal':
      return `https://paypal.me/${handle}/${formatPayPalAmount(amountMinor, currency)}${currency}`;
    case 'revolut':
      return `https://revolut.me/${handle}?amount=${amountMinor}&currency=${currency}`;
    case 'satispay':
      return `https://tag.satispay.com/${handle}`;
  }
}
