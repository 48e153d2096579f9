import type { Texts } from '../en';

export const push: Texts['push'] = {
  title: 'Notifications',
  channel: 'Activité des groupes',
  enable: 'Activer',
  enabled: 'Notifications activées',
  primer: {
    title: 'Suivez vos comptes en direct',
    body: 'Recevez une notification avec votre part quand quelqu’un ajoute une dépense ou vous rembourse.',
    dismiss: 'Plus tard',
  },
  status: {
    undetermined: 'Désactivées sur ce téléphone',
    denied:
      'Les notifications sont bloquées dans les réglages du téléphone. Tout reste visible dans Activité.',
    unavailable: 'Cette version de Quotino n’envoie pas de notifications. Tout est visible dans Activité.',
  },
  kinds: {
    expenses: {
      title: 'Dépenses',
      hint: 'Ajoutées, modifiées ou supprimées',
    },
    settlements: {
      title: 'Paiements',
      hint: 'Enregistrés ou annulés',
    },
    subscriptions: {
      title: 'Échéances d’abonnement',
      hint: 'À chaque échéance ou changement de prix',
    },
    reminders: {
      title: 'Rappels',
      hint: 'Quand on vous demande de régler',
    },
    suggestions: {
      title: 'Suggestions',
      hint: 'Celles reçues et les réponses aux vôtres',
    },
  },
};
