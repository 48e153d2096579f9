import type { Feature } from '../feature';
import { eraseAccountPayouts, eraseGroupPayouts, eraseUnlistedIbans } from './erase';
import { serveGroupPayouts, serveOwnPayouts, loadOwnPayouts } from './fetch';
import { handleSaveExternalIban, handleSaveOwnPayouts } from './save';
import { copyVersionToNewMembers } from './versions';

export const payouts: Feature = {
  commands: [handleSaveOwnPayouts, handleSaveExternalIban],
  endpoints: [serveOwnPayouts, serveGroupPayouts],
  consequences: [copyVersionToNewMembers, eraseUnlistedIbans],
  eraseGroup: eraseGroupPayouts,
  eraseAccount: eraseAccountPayouts,
  async exportAccount(server, userId) {
    const { details } = await loadOwnPayouts(server, userId);
    return { payoutDetails: details };
  },
};
