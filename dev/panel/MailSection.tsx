import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { buildEmailLinkRoute } from '@/lib/auth/emailLink';
import { AUTH_EMULATOR_URL } from '../emulated';
import { fetchAuthEmails, type AuthEmail } from './authEmails';
import { PanelButton, PanelSection, PanelText } from './parts';

const POLL_INTERVAL_MS = 2000;
const MAX_EMAIL_COUNT = 8;

const SUBJECTS: Record<AuthEmail['requestType'], string> = {
  VERIFY_EMAIL: 'Verify e-mail',
  EMAIL_SIGNIN: 'Sign-in link',
  PASSWORD_RESET: 'Reset password',
};

/** Lists the Auth emulator's e-mails. Pressing one opens its link in the app, as a universal link would. */
export function MailSection() {
  const [emails, setEmails] = useState<AuthEmail[]>([]);

  useEffect(() => {
    const loadEmails = () => fetchAuthEmails(AUTH_EMULATOR_URL).then(setEmails, () => setEmails([]));
    const timer = setInterval(loadEmails, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <PanelSection title="E-mails">
      {emails.length === 0 && <PanelText>Verification, sign-in and reset links appear here.</PanelText>}
      {emails.slice(0, MAX_EMAIL_COUNT).map(({ email, requestType, oobCode, oobLink }) => (
        <PanelButton
          key={oobCode}
          label={`${SUBJECTS[requestType]}: ${email}`}
          onPress={() => router.navigate(buildEmailLinkRoute(oobLink))}
        />
      ))}
    </PanelSection>
  );
}
