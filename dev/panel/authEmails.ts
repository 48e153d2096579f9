import { PROJECT_ID } from '../ports';

export interface AuthEmail {
  email: string;
  requestType: 'VERIFY_EMAIL' | 'EMAIL_SIGNIN' | 'PASSWORD_RESET';
  oobCode: string;
  oobLink: string;
}

/** Returns the e-mails with an unused code in the Auth emulator at `emulatorUrl`, newest first. */
export async function fetchAuthEmails(emulatorUrl: string): Promise<AuthEmail[]> {
  const response = await fetch(`${emulatorUrl}/emulator/v1/projects/${PROJECT_ID}/oobCodes`);
  const { oobCodes } = (await response.json()) as { oobCodes: AuthEmail[] };
  return oobCodes.reverse();
}
