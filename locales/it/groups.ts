import type { Texts } from '../en';

export const groups: Texts['groups'] = {
  detail: {
    owed: 'Ti devono',
    owing: 'Devi',
    settled: 'Sei in pari',
    receipts: 'Scontrini',
    settings: 'Impostazioni del gruppo',
    tabs: { expenses: 'Spese', balances: 'Saldi', subscriptions: 'Abbonamenti', cards: 'Carte' },
    aloneTitle: 'Per ora ci sei solo tu',
    aloneHint: 'Invita gli altri o aggiungi chi non usa Quotino.',
    invite: 'Invita',
    addPeople: 'Aggiungi persone',
  },
};
