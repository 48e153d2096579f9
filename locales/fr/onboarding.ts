import type { Texts } from '../en';

export const onboarding: Texts['onboarding'] = {
  skip: 'Passer',
  next: 'Suivant',
  start: 'Commencer',
  progress: 'Étape {{page}} sur {{total}}',
  groups: {
    title: 'Un groupe pour tout',
    body: 'Coloc, voyage ou soirée. Chacun voit les mêmes soldes, et tout marche sans réseau.',
    hint: 'Essayez : choisissez un groupe',
    samples: {
      home: 'Coloc',
      trip: 'Vacances',
      party: 'Soirée',
    },
  },
  expenses: {
    title: 'Partagez au centime près',
    body: 'À parts égales, par montants ou par parts. Même avec ceux qui n’ont pas l’app.',
    hint: 'Essayez : cochez les présents',
    sample: 'Soirée pizza',
    paidByYou: 'Vous avez payé',
  },
  subscriptions: {
    title: 'Abonnements sans oubli',
    body: 'Choisissez une fois qui participe. Chaque échéance est ajoutée et partagée pour vous.',
    hint: 'Essayez : avancez d’un mois',
    sample: 'Streaming',
    each: '{{amount}} chacun',
    billed: 'Partagé',
    upcoming: 'À venir',
    owed: 'On vous doit {{amount}}',
    restart: 'Revenir à aujourd’hui',
  },
  cards: {
    title: 'La fidélité, ça se partage',
    body: 'Scannez une carte une fois. Tout le groupe peut la présenter en caisse.',
    hint: 'Essayez : touchez la carte',
    sample: 'Supermarché',
    shared: 'Partagée avec le groupe',
    showCode: 'Afficher le code de la carte',
    hideCode: 'Masquer le code de la carte',
  },
};
