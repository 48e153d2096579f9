import type { Texts } from '../en';

export const suggestions: Texts['suggestions'] = {
  waitingForYou: 'En attente de votre réponse',
  accept: 'Accepter',
  decline: 'Refuser',
  withdraw: 'Retirer',
  acceptAnyway: 'Accepter quand même',
  status: {
    request: 'Demande',
    declined: 'Refusée',
    outdated: 'Obsolète',
  },
  hint: {
    waiting: '{{owner}} n’a pas encore répondu.',
    declined: 'Elle reste ici tant que {{sender}} ne la retire pas.',
    declinedYours: '{{owner}} l’a refusée. Elle reste ici tant que vous ne la retirez pas.',
    outdated: 'L’opération a changé depuis : cette suggestion ne peut plus être acceptée.',
  },
  effect: {
    editExpense: 'Si vous acceptez, la dépense change pour tout le monde.',
    removeExpense:
      'Si vous acceptez, cette dépense de {{amount}} est supprimée et les soldes sont mis à jour.',
    removeSettlement: 'Si vous acceptez, le paiement est annulé et les soldes sont mis à jour.',
    leaveSubscription: 'Si vous acceptez, les prochaines échéances seront partagées sans {{sender}}.',
    claimPerson:
      'Si vous acceptez, {{person}} et {{sender}} deviennent une seule personne, avec un seul historique et un seul solde. C’est définitif.',
  },
  done: {
    accept: 'Suggestion acceptée',
    decline: 'Suggestion refusée',
    withdraw: 'Suggestion retirée',
  },
};
