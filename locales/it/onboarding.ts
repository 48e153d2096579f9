import type { Texts } from '../en';

export const onboarding: Texts['onboarding'] = {
  skip: 'Salta',
  next: 'Avanti',
  start: 'Inizia',
  progress: 'Passo {{page}} di {{total}}',
  groups: {
    title: 'Un gruppo per ogni cosa',
    body: 'Coinquilini, viaggi o una serata. Tutti vedono gli stessi saldi, e funziona anche senza campo.',
    hint: 'Prova: scegli un gruppo',
    samples: {
      home: 'Casa',
      trip: 'Vacanza',
      party: 'Festa',
    },
  },
  expenses: {
    title: 'Dividi al centesimo',
    body: 'In parti uguali, per importi o per quote. Anche con chi non usa l’app.',
    hint: 'Prova: spunta chi c’era',
    sample: 'Pizzata',
    paidByYou: 'Hai pagato tu',
  },
  subscriptions: {
    title: 'Abbonamenti in automatico',
    body: 'Scegli una volta chi partecipa. Ogni rinnovo viene aggiunto e diviso per te.',
    hint: 'Prova: vai avanti di un mese',
    sample: 'Streaming',
    each: '{{amount}} a testa',
    billed: 'Diviso',
    upcoming: 'In arrivo',
    owed: 'Ti devono {{amount}}',
    restart: 'Torna a oggi',
  },
  cards: {
    title: 'Carte fedeltà in comune',
    body: 'Scansiona una carta una volta. Tutto il gruppo può mostrarla alla cassa.',
    hint: 'Prova: tocca la carta',
    sample: 'Supermercato',
    shared: 'Condivisa con il gruppo',
    showCode: 'Mostra il codice della carta',
    hideCode: 'Nascondi il codice della carta',
  },
};
