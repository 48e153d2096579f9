import type { Texts } from '../en';

export const privacy: Texts['privacy'] = {
  title: 'Confidentialité',
  download: {
    title: 'Télécharger mes données',
    hint: 'Compte et opérations, en fichier JSON',
    progress: 'Collecte des opérations : {{entryCount}}',
    failed: 'Impossible d’enregistrer le fichier. Libérez de l’espace et réessayez.',
  },
  notice: {
    sections: {
      stored: 'Ce que nous gardons et qui le voit',
      protection: 'Protection des données',
      recipients: 'Qui d’autre traite des données',
      rights: 'Vos droits',
      operator: 'Responsable du traitement',
    },
    account: {
      title: 'Votre compte',
      body: 'Nom, adresse e-mail, identifiants de connexion, langue, thème, fuseau horaire et choix de notifications. Votre nom est visible de vos groupes et de quiconque a leur code d’invitation. Les autres membres ne voient jamais votre e-mail.',
    },
    groups: {
      title: 'Groupes',
      body: 'Les dépenses, paiements, abonnements, suggestions et noms que vous saisissez ou importez, et qui a modifié quoi. Les membres du groupe les voient. Une personne qui l’a quitté peut encore télécharger les opérations qui la concernent.',
    },
    payouts: {
      title: 'Coordonnées de paiement',
      body: 'Vos identifiants PayPal, Revolut et Satispay, votre IBAN et son titulaire, si vous les ajoutez. Les membres actuels de vos groupes les voient pour pouvoir vous payer.',
    },
    cards: {
      title: 'Cartes de fidélité',
      body: 'Le magasin, le code et la couleur de chaque carte. Vous les voyez, ainsi que les groupes avec lesquels vous les partagez.',
    },
    receipts: {
      title: 'Photos de reçus',
      body: 'Les photos que vous joignez, sans position ni données de l’appareil photo. Les membres du groupe les voient.',
    },
    plan: {
      title: 'Votre offre',
      body: 'Le nombre de dépenses ajoutées chaque mois et, avec Pro, la référence d’achat de la boutique et son échéance. Nous ne voyons jamais votre carte bancaire.',
    },
    support: {
      title: 'Messages à l’assistance',
      body: 'Ce que vous nous écrivez, avec votre adresse e-mail, votre langue, la plateforme et la version de l’app.',
    },
    technical: {
      title: 'Données techniques',
      body: 'Un identifiant aléatoire par appareil et un journal de vos requêtes, pour que rien ne compte deux fois. L’heure des codes d’invitation erronés, contre les essais au hasard. Un jeton push, si vous autorisez les notifications.',
    },
    encryption: {
      title: 'Chiffrement',
      body: 'Les données sont chiffrées en transit et sur votre téléphone. Les IBAN et les codes des cartes le sont aussi avant d’être enregistrés. Ce n’est pas un chiffrement de bout en bout : notre serveur peut les déchiffrer pour les personnes autorisées.',
    },
    permissions: {
      title: 'Sur votre téléphone',
      body: 'L’appareil photo ne sert qu’à scanner des codes et photographier des reçus, et Quotino ne reçoit que les photos que vous choisissez. Il n’utilise ni micro, ni position, ni contacts, et ne voit ni votre visage ni votre empreinte. La déconnexion efface vos données du téléphone.',
    },
    hosting: {
      title: 'Hébergement',
      body: 'Google Firebase gère pour nous la connexion, la base de données et le serveur, et un prestataire de stockage conserve les photos. Ils journalisent les adresses IP par sécurité. Les données peuvent être traitées hors de l’UE, y compris aux États-Unis, selon leurs accords de traitement des données.',
    },
    scanner: {
      title: 'Scan sur Android',
      body: 'ML Kit de Google lit les codes sur le téléphone même. Il envoie à Google des données d’usage et de diagnostic, comme le modèle de l’appareil, la version de l’app, un identifiant d’installation, des durées et des erreurs, mais ni l’image ni le code.',
    },
    platforms: {
      title: 'Boutiques, notifications et apps de paiement',
      body: 'Apple ou Google gère les achats Pro et achemine les notifications, dont le texte contient des noms et des montants. Une app de paiement ne reçoit l’identifiant du bénéficiaire et le montant que si vous l’ouvrez.',
    },
    purpose: {
      title: 'Pourquoi nous les utilisons',
      body: 'Pour fournir le service que vous avez demandé (article 6.1.b du RGPD) et en assurer la sécurité, ce qui est notre intérêt légitime (article 6.1.f). L’analyse de vos dépenses est calculée sur votre téléphone. Nous ne faisons aucun profilage.',
    },
    retention: {
      title: 'Durée de conservation',
      body: 'Jusqu’à la suppression de votre compte. Les opérations partagées, leur texte et leur historique restent ensuite sous « Ancien membre » tant que le groupe existe. La photo d’une dépense supprimée disparaît après un jour, une photo jamais jointe après 30. L’effacement des sauvegardes de nos prestataires peut prendre 180 jours.',
    },
    control: {
      title: 'Vous décidez',
      body: 'Dans les Réglages, vous pouvez corriger ou télécharger vos données, ou supprimer votre compte. Écrivez-nous pour en limiter l’usage, vous y opposer ou pour toute autre demande. Vous pouvez aussi saisir votre autorité de protection des données.',
    },
    contact: 'Nous écrire',
    revised: 'Dernière mise à jour : {{day}}',
  },
  deletion: {
    sections: {
      groups: 'Vos groupes',
      deleted: 'Ce qui disparaît',
      kept: 'Ce qui reste',
      copy: 'Garder une copie',
    },
    openBalances:
      'Supprimer votre compte ne règle aucun solde. Touchez un groupe pour faire d’abord les comptes.',
    groupErased: 'Supprimé aussi : aucun autre membre',
    groupPassed: 'Revient à {{name}}',
    identity: {
      title: 'Votre compte',
      body: 'Nom, e-mail, coordonnées de paiement, réglages, messages à l’assistance et les copies sur vos appareils.',
    },
    uploads: {
      title: 'Vos cartes et photos de reçus',
      body: 'Y compris celles partagées avec un groupe.',
    },
    membership: {
      title: 'Votre part des abonnements',
      body: 'Vous quittez tous vos groupes. Les abonnements que vous avez ajoutés ou que vous payez sont mis en pause.',
    },
    entries: {
      title: 'Dépenses et paiements partagés',
      body: 'Ils gardent leurs titres et leurs notes, avec « Ancien membre » à la place de votre nom : le solde de chacun reste le même.',
    },
    store: {
      title: 'Résiliez Pro dans la boutique',
      body: 'Supprimer votre compte ne met pas fin à un abonnement Pro. Si vous en avez un, résiliez-le dans l’App Store ou Google Play, sinon il sera renouvelé.',
    },
    final: {
      title: 'Cette action est irréversible',
      body: 'Le compte {{email}} sera supprimé définitivement.',
    },
    unsent_one: '{{count}} modification n’a pas été envoyée et sera perdue.',
    unsent_other: '{{count}} modifications n’ont pas été envoyées et seront perdues.',
    confirmLabel: 'Saisissez {{word}} pour confirmer',
    confirm: 'Supprimer mon compte',
    done: 'Votre compte a été supprimé.',
  },
};
