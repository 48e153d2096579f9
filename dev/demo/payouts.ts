import { saveExternalIban, saveOwnPayouts } from '@/core/payouts/api';
import { EMPTY_PAYOUT_DETAILS, type PayoutDetails } from '@/core/payouts/details';
import type { ScenarioGroup, Who } from '../scenario/group';
import type { Demo } from './groups';

/** Published sample IBANs with valid check digits. */
export const SAMPLE_IBANS = {
  IT: 'IT60X0542811101000000123456',
  FR: 'FR1420041010050500013M02606',
  DE: 'DE89370400440532013000',
  ES: 'ES9121000418450200051332',
};

export const buildOwnPayoutsCommand = (details: Partial<PayoutDetails>) => ({
  type: saveOwnPayouts.type,
  details: { ...EMPTY_PAYOUT_DETAILS, ...details },
});

export const buildExternalIbanCommand = (group: ScenarioGroup, person: Who, iban: string | null) => ({
  type: saveExternalIban.type,
  groupId: group.id,
  participantId: group.idOf(person),
  account: { iban, ibanHolder: null },
});

export async function seedPayouts({ giulia, marco, lea, flat }: Demo): Promise<void> {
  await giulia.run(
    buildOwnPayoutsCommand({
      payPalHandle: 'quotino-demo-giulia',
      revolutHandle: 'quotino-demo-giulia',
      satispayPhoneTag: 'quotino-demo-giulia',
      iban: SAMPLE_IBANS.IT,
      ibanHolder: 'Giulia Conti',
    }),
  );
  await marco.run(
    buildOwnPayoutsCommand({
      payPalHandle: 'quotino-demo-marco',
      iban: SAMPLE_IBANS.DE,
      ibanHolder: 'Marco Ferri',
    }),
  );
  await lea.run(buildOwnPayoutsCommand({ iban: SAMPLE_IBANS.FR, ibanHolder: 'Léa Moreau' }));
  await giulia.run(buildExternalIbanCommand(flat, 'Pablo', SAMPLE_IBANS.ES));
}
