import { resolveIncomingUrl } from '@/lib/auth/emailLink';

export const redirectSystemPath = ({ path }: { path: string }) => resolveIncomingUrl(path);
