import type { Feature } from '../feature';
import { eraseAccountPayouts, eraseGroupPayouts, eraseUnlistedIbans } from './erase';
import { fetchGroupPayoutsHandler, fetchOwnPayoutsHandler, loadOwnPayouts } from './fetch';
import { saveExternalIbanHandler, saveOwnPayoutsHandler } from './save';
import { copyVersionToNewMembers } from './versions';

export const payouts: Feature = {
  commands: [saveOwnPayoutsHandler, saveExternalIbanHandler],
  endpoints: [fetchOwnPayoutsHandler, fetchGroupPayoutsHandler],
  consequences: [copyVersionToNewMembers, eraseUnlistedIbans],
  eraseGroup: eraseGroupPayouts,
  eraseAccount: eraseAccountPayouts,
  async exportAccount(server, userId) {
    const { details } = await loadOwnPayouts(server, userId);
    return { payoutDetails: details };
  },
};
