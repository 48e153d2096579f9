import type { Texts } from '../en';

export const home: Texts['home'] = {
  greeting: {
    morning: 'Bonjour, {{name}}',
    afternoon: 'Bonjour, {{name}}',
    evening: 'Bonsoir, {{name}}',
  },
  overall: 'Au total',
  owedToYou: 'On vous doit',
  youOwe: 'Vous devez',
  saved: 'Gain du partage',
  perMonth: '{{amount}} / mois',
  debt: 'Vous devez à {{name}}',
  settle: 'Régler',
  settleWith: 'Régler {{name}} dans {{group}}',
  moreDebts_one: 'Afficher {{count}} autre',
  moreDebts_other: 'Afficher {{count}} autres',
  noDebts: 'Vous ne devez rien à personne',
  addExpense: 'Ajouter une dépense',
  captureReceipt: 'Photo d’un reçu',
  newGroup: 'Nouveau groupe',
  join: 'Rejoindre par code',
  yourGroups: 'Vos groupes',
  status: {
    owed: 'on vous doit',
    owing: 'vous devez',
    settled: 'à jour',
  },
  empty: {
    title: 'Créez votre premier groupe',
    hint: 'Une coloc, un voyage ou un dîner : notez qui a payé, et Quotino calcule qui doit quoi à qui.',
  },
  notice: {
    left: 'Vous avez quitté {{group}}',
    deactivated: 'Vous n’avez plus accès à {{group}}',
    removed: 'Vous ne faites plus partie de {{group}}',
    groupDeleted: 'Le groupe {{group}} a été supprimé',
    owed: 'On vous devait alors {{amount}}. Le groupe peut toujours enregistrer le paiement.',
    owing: 'Vous deviez alors {{amount}}. Le groupe peut toujours enregistrer votre paiement.',
    settled: 'Votre solde était à zéro.',
    dismiss: 'Compris',
  },
};
