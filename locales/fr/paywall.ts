import type { Texts } from '../en';

export const paywall: Texts['paywall'] = {
  title: 'Quotino Pro',
  reasons: {
    general: {
      title: 'Partagez plus, sans limites',
      hint: 'Groupes, dépenses et cartes à volonté, avec photos de reçus et analyses.',
    },
    groups: {
      title: 'Faites place à un autre groupe',
      hint: 'L’offre gratuite comprend un groupe. Pro les accueille tous.',
    },
    expenses: {
      title: 'Vos {{limit}} dépenses du mois sont utilisées',
      hint: 'Le compteur repart à zéro le {{resetDay}} ; avec Pro, continuez dès maintenant.',
    },
    subscriptions: {
      title: 'Partagez tous vos abonnements',
      hint: 'L’offre gratuite comprend {{limit}} abonnements actifs. Mettez-en un en pause ou passez à Pro.',
    },
    cards: {
      title: 'Emportez toutes vos cartes',
      hint: 'L’offre gratuite comprend une carte de fidélité. Pro en garde autant que vous voulez.',
    },
    receipts: {
      title: 'Les photos de reçus font partie de Pro',
      hint: 'Joignez-en une à chaque dépense : tout le groupe la verra.',
    },
    analytics: {
      title: 'Les analyses font partie de Pro',
      hint: 'Voyez où va l’argent, avec des graphiques et des conseils pour économiser.',
    },
  },
  active: { title: 'Vous avez Pro', paidUntil: 'Payé jusqu’au {{day}}' },
  comparison: {
    title: 'Vos avantages',
    free: 'Gratuit',
    unlimited: 'Illimité',
    included: 'Inclus',
    notIncluded: 'Non inclus',
    row: '{{feature}}. Gratuit : {{free}}. Pro : {{pro}}.',
  },
  features: {
    groups: 'Groupes',
    expenses: 'Dépenses par mois',
    subscriptions: 'Abonnements actifs',
    cards: 'Cartes de fidélité',
    receipts: 'Photos de reçus',
    analytics: 'Analyses et conseils',
    support: 'Assistance prioritaire',
  },
  choosePlan: 'Choisissez une formule',
  periods: { monthly: 'Mensuel', yearly: 'Annuel' },
  billedMonthly: 'Facturé chaque mois',
  perMonth: '{{price}} par mois',
  saving: '−{{percent}} %',
  getPro: 'Passer à Pro',
  buy: { monthly: 'Passer à Pro pour {{price}} par mois', yearly: 'Passer à Pro pour {{price}} par an' },
  terms: {
    monthly:
      'Renouvellement automatique à {{price}} par mois jusqu’à résiliation depuis votre compte {{store}}.',
    yearly:
      'Renouvellement automatique à {{price}} par an jusqu’à résiliation depuis votre compte {{store}}.',
  },
  dataStays: 'Si Pro s’arrête, vous gardez toutes vos données.',
  restore: 'Restaurer l’achat',
  privacy: 'Confidentialité',
  purchased: 'Bienvenue dans Pro. Vos limites sont levées.',
  restored: 'Votre offre Pro est restaurée.',
  offline: 'Vous êtes hors ligne. Une connexion est nécessaire pour acheter ou restaurer Pro.',
  pricesFailed: 'Impossible de charger les prix de la boutique.',
  unavailable: {
    title: 'Pro n’est pas en vente dans cette version',
    hint: 'L’offre gratuite continue de fonctionner et vous gardez toutes vos données.',
  },
  errors: {
    cancelled: 'Achat annulé. Votre offre reste la même.',
    storeFailed: 'La boutique n’a pas pu terminer l’opération. Votre offre reste la même. Réessayez.',
    nothingToRestore: 'Ce compte de la boutique n’a aucun abonnement Pro actif.',
    unconfirmed:
      'Votre achat a abouti, mais nous n’avons pas encore pu le confirmer. Pro s’activera tout seul et vous ne paierez pas deux fois.',
  },
  manage: {
    title: 'Gérer l’abonnement',
    hint: 'Modifiez ou résiliez Pro depuis votre compte {{store}}',
    failed: 'Impossible d’ouvrir la boutique.',
  },
  settings: {
    title: 'Votre offre',
    upgradeHint: 'Aucune limite, photos de reçus et analyses',
    usage: '{{used}} sur {{limit}}',
    quotas: {
      groups: 'Groupes',
      expenses: 'Dépenses du mois',
      subscriptions: 'Abonnements',
      cards: 'Cartes de fidélité',
    },
  },
};
