import type { Texts } from '../en';

export const analytics: Texts['analytics'] = {
  allGroups: 'Tous les groupes',
  chooseMonth: 'Choisir un mois',
  monthButton: '{{month}}, choisir un mois',
  labelledAmount: '{{label}} : {{amount}}',
  basis: { group: 'Total du groupe', share: 'Votre part' },
  total: { group: 'dépensés', share: 'votre part', partial: 'pour l’instant' },
  partialAmount: '{{amount}} pour l’instant',
  incomplete: {
    title: 'Ces chiffres sont provisoires',
    online: 'Votre historique arrive encore. Les graphiques se complètent au fur et à mesure.',
    offline:
      'Une partie de l’historique n’est pas encore sur ce téléphone. Elle arrivera au retour de la connexion.',
  },
  categories: { summary: 'Dépenses par catégorie en {{month}}. Total : {{amount}}.' },
  trend: { title: '12 mois', average: 'Moyenne {{amount}}' },
  days: {
    title: 'Jour par jour',
    noSpending: 'aucune dépense',
    empty: 'Aucune dépense ce jour-là.',
    less: 'Moins',
    more: 'Plus',
    refund: 'Remboursement',
  },
  members: {
    title: 'Par membre',
    paid: 'Payé',
    share: 'Part',
    summary: '{{name}} : payé {{paid}}, part {{share}}',
  },
  list: { title: 'Dépenses', clearFilter: 'Retirer le filtre', ofTotal: 'sur {{amount}}' },
  empty: {
    title: 'Rien à analyser pour l’instant',
    hint: 'Ajoutez une dépense pour voir où va l’argent, mois après mois.',
    noGroupHint: 'Créez ou rejoignez un groupe : ses dépenses apparaîtront ici.',
    monthTitle: 'Aucune dépense en {{month}}',
    monthHint: {
      group: 'Aucune dépense n’est datée de ce mois. Les paiements entre personnes ne sont pas des dépenses.',
      share: 'Vous n’avez de part dans aucune dépense de ce mois.',
    },
    showMonth: 'Afficher {{month}}',
  },
  preview: {
    badge: 'Exemple',
    title: 'Ceci est un exemple',
    body: 'Avec Pro, ces graphiques et conseils sont calculés à partir de vos dépenses, sur votre téléphone.',
    action: 'Voir vos chiffres avec Pro',
  },
  tips: {
    title: 'Conseils',
    detailTitle: 'Conseil',
    waiting: {
      title: 'En attente de l’historique',
      hint: 'Les conseils apparaissent une fois toutes les dépenses arrivées.',
    },
    noBaseline: {
      title: 'Pas encore assez d’historique',
      hint: 'Pour comparer les mois, il faut d’abord deux mois complets de dépenses.',
    },
    none: { title: 'Rien d’inhabituel', hint: 'Aucune économie à signaler pour ce mois.' },
    expired: {
      title: 'Ce conseil ne s’applique plus',
      hint: 'Les dépenses ou abonnements sur lesquels il reposait ont changé.',
    },
    expenseCount_one: '{{count}} dépense',
    expenseCount_other: '{{count}} dépenses',
    perYear: '{{amount}} par an',
    saving: 'Économisez {{amount}} par an',
    pace: {
      partial: {
        above: 'Vers un mois plus cher',
        below: 'Vers un mois moins cher',
        level: 'Vers un mois dans la moyenne',
        body: '{{spent}} à ce jour, le reste étant estimé sur {{monthCount}} mois précédents, à {{average}} en moyenne.',
        figure: 'Estimation : {{amount}}',
      },
      full: {
        above: 'Un mois plus cher que d’habitude',
        below: 'Un mois moins cher que d’habitude',
        level: 'Un mois dans la moyenne',
        body: '{{spent}} en tout, contre {{average}} en moyenne sur {{monthCount}} mois précédents.',
      },
    },
    categorySpike: {
      title: '{{category}} : {{percent}} % au-dessus de la moyenne',
      partial: '{{spent}} au {{day}}, contre {{average}} sur les mêmes jours des mois précédents.',
    },
    smallPurchases: {
      title: 'Les petits achats s’additionnent',
      body: 'Du {{from}} au {{to}}, {{purchaseCount}} achats de {{threshold}} ou moins. À ce rythme, {{yearly}} par an.',
    },
    duplicateService: {
      title: 'Vous payez {{name}} dans {{groupCount}} groupes',
      body: 'Votre part dans {{group}} est de {{rate}}. Si un abonnement suffit, vous pourriez quitter celui-ci.',
    },
    priceRise: {
      title: 'Hausse de prix pour {{name}}',
      body: 'À partir du {{day}}, {{newAmount}} au lieu de {{oldAmount}}. Soit {{total}} de plus par an, dont {{share}} pour vous.',
    },
    extraMember: {
      title: 'Une personne de plus sur {{name}}',
      body: 'S’il reste une place, partager à {{personCount}} dans {{group}} fait passer votre part de {{oldAmount}} à {{rate}}.',
    },
  },
};
