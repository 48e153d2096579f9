import type { Texts } from '../en';

export const groups: Texts['groups'] = {
  detail: {
    owed: 'On vous doit',
    owing: 'Vous devez',
    settled: 'Vous êtes à jour',
    receipts: 'Reçus',
    settings: 'Réglages du groupe',
    tabs: { expenses: 'Dépenses', balances: 'Soldes', subscriptions: 'Abonnements', cards: 'Cartes' },
    aloneTitle: 'Il n’y a que vous pour l’instant',
    aloneHint: 'Invitez les autres, ou ajoutez des personnes qui n’utilisent pas Quotino.',
    invite: 'Inviter',
    addPeople: 'Ajouter quelqu’un',
  },
};
