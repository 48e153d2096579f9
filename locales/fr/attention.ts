import type { Texts } from '../en';

export const attention: Texts['attention'] = {
  title: 'À vérifier',
  intro:
    'Ces modifications n’ont pas été enregistrées. Elles restent sur ce téléphone jusqu’à votre décision.',
  empty: {
    title: 'Rien à vérifier',
    hint: 'Si une modification ne peut pas être enregistrée, elle vous attend ici : rien ne se perd.',
  },
  fix: 'Corriger',
  view: 'Voir',
  discard: 'Abandonner',
  seePro: 'Découvrir Pro',
  limitLifted: 'Vous avez maintenant Pro : elle peut être enregistrée.',
  retrying: 'Nouvel envoi en cours',
  discarded: 'Modification abandonnée',
  waiting_one: '{{count}} modification ultérieure attend celle-ci.',
  waiting_other: '{{count}} modifications ultérieures attendent celle-ci.',
  planLimit: {
    groups: 'L’offre gratuite ne permet pas un groupe de plus.',
    expenses: 'Vous avez utilisé toutes les dépenses du mois de l’offre gratuite.',
    subscriptions: 'L’offre gratuite ne permet pas un abonnement actif de plus.',
    cards: 'L’offre gratuite ne permet pas une carte de plus.',
    receipts: 'Les photos de reçus font partie de Pro.',
  },
  confirm: {
    title: 'Abandonner cette modification ?',
    body: 'Elle n’a jamais été enregistrée et ne pourra pas être récupérée.',
    alsoDiscarded_one: 'La modification faite dans ce groupe est aussi abandonnée.',
    alsoDiscarded_other: 'Les {{count}} modifications faites dans ce groupe sont aussi abandonnées.',
    sentNext_one: 'La modification en attente est envoyée ensuite. En cas d’échec, elle apparaît ici.',
    sentNext_other:
      'Les {{count}} modifications en attente sont envoyées ensuite. Celles qui échouent apparaissent ici.',
  },
  duplicate: {
    question: 'Est-ce le même paiement ?',
    byOther: '{{actor}} a déjà enregistré {{amount}} entre les mêmes personnes ({{method}}, {{time}}).',
    byYou: 'Vous avez déjà enregistré {{amount}} entre les mêmes personnes ({{method}}, {{time}}).',
    same: 'Oui, le compter une fois',
    different: 'Non, enregistrer les deux',
    countedOnce: 'Le paiement compte une seule fois',
  },
  command: {
    group: {
      create: 'Nouveau groupe',
      edit: 'Modification du groupe',
      renewCode: 'Nouveau code d’invitation',
      delete: 'Suppression du groupe',
    },
    person: {
      add: 'Nouvelle personne',
      rename: 'Nouveau nom',
      remove: 'Retrait d’une personne',
      deactivate: 'Désactivation d’une personne',
      reactivate: 'Réactivation d’une personne',
      leave: 'Départ du groupe',
    },
    expense: {
      add: 'Nouvelle dépense',
      edit: 'Modification d’une dépense',
      delete: 'Suppression d’une dépense',
      restore: 'Restauration d’une dépense',
    },
    settlement: {
      add: 'Nouveau paiement',
      delete: 'Annulation d’un paiement',
    },
    subscription: {
      add: 'Nouvel abonnement',
      edit: 'Modification d’un abonnement',
      pause: 'Mise en pause d’un abonnement',
      resume: 'Reprise d’un abonnement',
      skip: 'Échéance à sauter',
      unskip: 'Rétablissement d’une échéance',
      delete: 'Suppression d’un abonnement',
    },
    suggestion: {
      send: 'Votre suggestion',
      accept: 'Acceptation d’une suggestion',
      decline: 'Refus d’une suggestion',
      withdraw: 'Retrait d’une suggestion',
    },
    card: {
      add: 'Nouvelle carte',
      edit: 'Modification d’une carte',
      delete: 'Suppression d’une carte',
    },
    payout: 'Coordonnées de paiement',
    account: 'Modification de vos réglages',
  },
};
