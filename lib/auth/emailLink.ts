import { z } from 'zod';

export const EMAIL_LINK_ROUTE = '/email-link';

/** The path of the universal links and app links that Firebase Hosting serves. */
const HOSTING_LINK_PATH = '/__/auth/links';

/** The query parameters of `EMAIL_LINK_ROUTE`, named as in Firebase's action URLs. */
export const emailActionSchema = z.object({
  mode: z.enum(['signIn', 'verifyEmail', 'resetPassword']),
  oobCode: z.string().min(1),
});

export type EmailAction = z.infer<typeof emailActionSchema>;

const parseUrl = (text: string) => (URL.canParse(text) ? new URL(text) : undefined);

/** Returns the route that handles the Firebase action URL `actionUrl`, with no query if the URL is invalid. */
export function buildEmailLinkRoute(actionUrl: string): string {
  const parameters = Object.fromEntries(parseUrl(actionUrl)?.searchParams ?? []);
  const action = emailActionSchema.safeParse(parameters).data;
  return action ? `${EMAIL_LINK_ROUTE}?${new URLSearchParams(action)}` : EMAIL_LINK_ROUTE;
}

/** Maps a Hosting link, whose `link` parameter is the action URL, to its route. Any other `url` is unchanged. */
export function resolveIncomingUrl(url: string): string {
  const parsedUrl = parseUrl(url);
  if (parsedUrl?.pathname !== HOSTING_LINK_PATH) return url;
  return buildEmailLinkRoute(parsedUrl.searchParams.get('link') ?? '');
}
