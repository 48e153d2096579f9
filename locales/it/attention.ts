import type { Texts } from '../en';

export const attention: Texts['attention'] = {
  title: 'Da controllare',
  intro: 'Queste modifiche non sono state salvate. Restano su questo telefono finché non decidi.',
  empty: {
    title: 'Niente da controllare',
    hint: 'Se una modifica non può essere salvata ti aspetta qui, così non perdi nulla.',
  },
  fix: 'Correggi',
  view: 'Apri',
  discard: 'Scarta',
  seePro: 'Scopri Pro',
  limitLifted: 'Ora hai Pro, quindi puoi salvarla.',
  retrying: 'Nuovo invio in corso',
  discarded: 'Modifica scartata',
  waiting_one: '{{count}} modifica successiva dipende da questa.',
  waiting_other: '{{count}} modifiche successive dipendono da questa.',
  planLimit: {
    groups: 'Il piano gratuito non consente un altro gruppo.',
    expenses: 'Hai esaurito le spese di questo mese del piano gratuito.',
    subscriptions: 'Il piano gratuito non consente un altro abbonamento attivo.',
    cards: 'Il piano gratuito non consente un’altra carta.',
    receipts: 'Le foto degli scontrini fanno parte di Pro.',
  },
  confirm: {
    title: 'Scartare questa modifica?',
    body: 'Non è mai stata salvata e non potrai recuperarla.',
    alsoDiscarded_one: 'Viene scartata anche {{count}} modifica fatta in questo gruppo.',
    alsoDiscarded_other: 'Vengono scartate anche le {{count}} modifiche fatte in questo gruppo.',
    sentNext_one:
      '{{count}} modifica in attesa viene inviata subito dopo. Se non può essere salvata, la trovi qui.',
    sentNext_other:
      'Le {{count}} modifiche in attesa vengono inviate subito dopo. Quelle che non si possono salvare le trovi qui.',
  },
  duplicate: {
    question: 'È lo stesso pagamento?',
    same: 'Sì, contalo una volta',
    different: 'No, registra entrambi',
    countedOnce: 'Il pagamento conta una volta sola',
  },
  command: {
    group: {
      create: 'Nuovo gruppo',
      edit: 'Modifica del gruppo',
      renewCode: 'Nuovo codice d’invito',
      delete: 'Eliminazione del gruppo',
    },
    person: {
      add: 'Nuova persona',
      rename: 'Nuovo nome',
      remove: 'Rimozione di una persona',
      deactivate: 'Disattivazione di una persona',
      reactivate: 'Riattivazione di una persona',
      leave: 'Uscita dal gruppo',
    },
    expense: {
      add: 'Nuova spesa',
      edit: 'Modifica di una spesa',
      delete: 'Eliminazione di una spesa',
      restore: 'Ripristino di una spesa',
    },
    settlement: {
      add: 'Nuovo pagamento',
      delete: 'Annullamento di un pagamento',
    },
    subscription: {
      add: 'Nuovo abbonamento',
      edit: 'Modifica di un abbonamento',
      pause: 'Pausa di un abbonamento',
      resume: 'Ripresa di un abbonamento',
      skip: 'Ciclo da saltare',
      unskip: 'Ripristino di un ciclo',
      delete: 'Eliminazione di un abbonamento',
    },
    suggestion: {
      send: 'Il tuo suggerimento',
      accept: 'Accettazione di un suggerimento',
      decline: 'Rifiuto di un suggerimento',
      withdraw: 'Ritiro di un suggerimento',
    },
    card: {
      add: 'Nuova carta',
      edit: 'Modifica di una carta',
      delete: 'Eliminazione di una carta',
    },
    payout: 'Dati di pagamento',
    account: 'Modifica delle impostazioni',
  },
};
