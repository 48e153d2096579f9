import { resolveIncomingUrl } from './emailLink';

const ORIGIN = 'https://example.firebaseapp.com';

const buildHostingLink = (query: string) =>
  `${ORIGIN}/__/auth/links?link=${encodeURIComponent(`${ORIGIN}/__/auth/action?${query}`)}`;

test.each(['signIn', 'verifyEmail', 'resetPassword'])(
  'a Hosting link with mode %s opens its route',
  (mode) => {
    const link = buildHostingLink(
      `apiKey=key&mode=${mode}&oobCode=aB-9_z&continueUrl=${ORIGIN}/email-link&lang=it`,
    );
    expect(resolveIncomingUrl(link)).toBe(`/email-link?mode=${mode}&oobCode=aB-9_z`);
  },
);

test.each([
  `${ORIGIN}/__/auth/links`,
  `${ORIGIN}/__/auth/links?link=%E0%A4%A`,
  buildHostingLink('mode=signIn'),
  buildHostingLink('mode=unknown&oobCode=abc'),
])('the malformed Hosting link %s resolves to a route without an action', (link) => {
  expect(resolveIncomingUrl(link)).toBe('/email-link');
});

test.each(['quotino://invite/ABCD2345', '/groups/new', ''])('the URL "%s" is unchanged', (url) => {
  expect(resolveIncomingUrl(url)).toBe(url);
});
