import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIdentity, useRuntime } from '@/lib/app/hooks';
import { emailActionSchema, type EmailAction } from '@/lib/auth/emailLink';
import { getPasswordResetEmail } from '@/lib/auth/password';
import { reauthenticateWithLink } from '@/lib/auth/reauthenticate';
import { applyVerificationCode } from '@/lib/auth/signUp';
import { LinkRequest } from './LinkRequest';
import { LinkSignIn } from './LinkSignIn';
import { ScreenExit } from './navigation';
import { ResetPasswordForm } from './ResetPasswordForm';

/** The target of every link in an authentication e-mail, in any identity state. */
export function EmailLinkScreen() {
  const action = emailActionSchema.safeParse(useLocalSearchParams()).data;
  return action ? <EmailActionHandler key={action.oobCode} {...action} /> : <ScreenExit />;
}

function EmailActionHandler({ mode, oobCode }: EmailAction) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [wasSignedIn] = useState(useIdentity().status === 'signedIn');

  switch (mode) {
    case 'verifyEmail':
      return (
        <LinkRequest
          sendRequest={() => applyVerificationCode(runtime, oobCode)}
          renderSuccess={() => <ScreenExit message={t('auth.verify.done')} />}
        />
      );
    case 'resetPassword':
      return (
        <LinkRequest
          sendRequest={() => getPasswordResetEmail(runtime, oobCode)}
          renderSuccess={(email) => <ResetPasswordForm oobCode={oobCode} email={email} />}
        />
      );
    case 'signIn':
      if (!wasSignedIn) return <LinkSignIn oobCode={oobCode} />;
      return (
        <LinkRequest
          sendRequest={() => reauthenticateWithLink(runtime, oobCode)}
          renderSuccess={() => <ScreenExit message={t('auth.reauthenticate.done')} />}
        />
      );
  }
}
