import { fail, ok, type Result } from '@/core/result';
import type { PaymentApp } from '@/core/settlements/methods';

/** A handle becomes a URL path segment, so it contains nothing that could change the link. */
export const HANDLE_PATTERN = /^[A-Za-z0-9][\w.-]{0,39}$/;

/** Matches a link to `hostPattern` anywhere in a text and captures the next path segment. */
const createLinkPattern = (hostPattern: string) =>
  new RegExp(`(?:^|\\s)(?:https?://)?(?:www\\.)?(?:${hostPattern})(?:$|/([^/?#\\s]*))`, 'i');

const LINK_PATTERNS: Record<PaymentApp, RegExp> = {
  paypal: createLinkPattern('paypal\\.me|paypal\\.com/paypalme'),
  revolut: createLinkPattern('revolut\\.me'),
  satispay: createLinkPattern('tag\\.satispay\\.com'),
};

/** Parses a handle, an `@handle` or a profile link of `app` into the bare handle. Blank `text` gives null. */
export function parseHandle(app: PaymentApp, text: string): Result<string | null, 'invalidHandle'> {
  const trimmed = text.trim();
  if (trimmed === '') return ok(null);
  const link = LINK_PATTERNS[app].exec(trimmed);
  const handle = (link ? (link[1] ?? '') : trimmed).replace(/^@|\.$/g, '');
  return HANDLE_PATTERN.test(handle) ? ok(handle) : fail('invalidHandle');
}
