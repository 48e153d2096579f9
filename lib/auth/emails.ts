import Constants from 'expo-constants';
import {
  sendEmailVerification,
  sendPasswordResetEmail,
  sendSignInLinkToEmail,
  type ActionCodeSettings,
} from 'firebase/auth';
import { ok } from '@/core/result';
import { requireAuthUser, type AuthContext } from './context';
import { EMAIL_LINK_ROUTE } from './emailLink';
import { runAuthRequest, type AuthResult } from './errors';

/** Sets the e-mail's language and calls `send` with settings that make its link open the app. */
function sendEmail(context: AuthContext, send: (settings: ActionCodeSettings) => Promise<void>) {
  const bundleId = Constants.expoConfig?.ios?.bundleIdentifier;
  const packageName = Constants.expoConfig?.android?.package;
  context.firebase.auth.languageCode = context.preferences.getState().locale;
  return runAuthRequest(() =>
    send({
      url: context.services.firebase.linkOrigin + EMAIL_LINK_ROUTE,
      handleCodeInApp: true,
      iOS: bundleId ? { bundleId } : undefined,
      android: packageName ? { packageName } : undefined,
    }),
  );
}

export const sendVerificationEmail = (context: AuthContext) =>
  sendEmail(context, async (settings) => {
    await sendEmailVerification(await requireAuthUser(context), settings);
    context.preferences.setState({ verificationSentAt: Date.now() });
  });

/** Stores `email` on the device: Firebase requires it again with the link, which must not contain it. */
export const sendSignInLink = (context: AuthContext, email: string) =>
  sendEmail(context, async (settings) => {
    await sendSignInLinkToEmail(context.firebase.auth, email, settings);
    context.preferences.setState({ linkEmail: email });
  });

/** Also succeeds for an unregistered `email`, so the result does not reveal which addresses have an account. */
export async function sendPasswordResetLink(context: AuthContext, email: string): Promise<AuthResult> {
  const result = await sendEmail(context, (settings) =>
    sendPasswordResetEmail(context.firebase.auth, email, settings),
  );
  return !result.ok && result.error === 'wrongCredentials' ? ok(undefined) : result;
}
