import type { Texts } from '../en';

export const push: Texts['push'] = {
  title: 'Notifiche',
  channel: 'Attività dei gruppi',
  enable: 'Attiva',
  enabled: 'Notifiche attivate',
  primer: {
    title: 'Resta al passo con i conti',
    body: 'Ricevi una notifica con la tua quota quando qualcuno aggiunge una spesa o ti rimborsa.',
    dismiss: 'Non ora',
  },
  status: {
    undetermined: 'Disattivate su questo telefono',
    denied: 'Le notifiche sono bloccate nelle impostazioni del telefono. Trovi comunque tutto in Attività.',
    unavailable: 'Questa versione di Quotino non invia notifiche. Trovi tutto in Attività.',
  },
  kinds: {
    expenses: {
      title: 'Spese',
      hint: 'Aggiunte, modificate o eliminate',
    },
    settlements: {
      title: 'Pagamenti',
      hint: 'Registrati o annullati',
    },
    subscriptions: {
      title: 'Addebiti degli abbonamenti',
      hint: 'A ogni addebito o cambio di prezzo',
    },
    reminders: {
      title: 'Promemoria',
      hint: 'Quando qualcuno ti chiede di saldare',
    },
    suggestions: {
      title: 'Suggerimenti',
      hint: 'Quelli ricevuti e le risposte ai tuoi',
    },
  },
};
