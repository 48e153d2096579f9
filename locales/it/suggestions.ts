import type { Texts } from '../en';

export const suggestions: Texts['suggestions'] = {
  waitingForYou: 'Attendono la tua risposta',
  accept: 'Accetta',
  decline: 'Rifiuta',
  withdraw: 'Ritira',
  acceptAnyway: 'Accetta comunque',
  status: {
    request: 'Richiesta',
    declined: 'Rifiutato',
    outdated: 'Non più attuale',
  },
  hint: {
    waiting: 'In attesa della risposta di {{owner}}.',
    declined: 'Resta qui finché {{sender}} non lo ritira.',
    declinedYours: '{{owner}} l’ha rifiutato. Resta qui finché non lo ritiri.',
    outdated: 'Il movimento è cambiato nel frattempo, quindi non si può più accettare.',
  },
  effect: {
    editExpense: 'Se accetti, la spesa cambia per tutti.',
    removeExpense: 'Se accetti, questa spesa di {{amount}} viene eliminata e i saldi si aggiornano.',
    removeSettlement: 'Se accetti, il pagamento viene annullato e i saldi si aggiornano.',
    leaveSubscription: 'Se accetti, i prossimi cicli saranno divisi senza {{sender}}.',
    claimPerson:
      'Se accetti, {{person}} e {{sender}} diventano una sola persona, con un’unica cronologia e un unico saldo. Non si può annullare.',
  },
  done: {
    accept: 'Suggerimento accettato',
    decline: 'Suggerimento rifiutato',
    withdraw: 'Suggerimento ritirato',
  },
};
