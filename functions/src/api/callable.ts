import { HttpsError, onCall } from 'firebase-functions/https';
import { fail } from '@/core/result';
import type { Server } from '../feature';
import { answer } from './answer';

export const apiFunctions = (server: Server) => ({
  api: onCall({ memory: '512MiB', timeoutSeconds: 300 }, async ({ auth, data }) => {
    if (!auth) throw new HttpsError('unauthenticated', 'Sign in first.');
    const { email, email_verified: verified, auth_time: signedInSeconds } = auth.token;
    if (!email || !verified) return fail({ code: 'unverified' });
    return answer(server, { userId: auth.uid, email, signedInAt: signedInSeconds * 1000 }, data);
  }),
});
