import type { Texts } from '../en';

export const receipts: Texts['receipts'] = {
  title: 'Reçu',
  attach: 'Joindre un reçu',
  view: 'Voir le reçu',
  viewHint: 'Touchez pour agrandir',
  replace: 'Remplacer',
  replaceLabel: 'Remplacer le reçu',
  removeLabel: 'Retirer le reçu',
  attached: 'Reçu joint',
  replaced: 'Reçu remplacé',
  removed: 'Reçu retiré',
  unavailable: 'Les photos de reçus ne sont pas disponibles dans cette version de Quotino.',
  proOnly:
    'Joindre des photos de reçus fait partie de Quotino Pro. Les consulter est gratuit pour tous les membres.',
  seePro: 'Découvrir Pro',
  fileName: 'recu',
  camera: {
    deniedTitle: 'L’accès à l’appareil photo est désactivé',
    settingsError: 'Ouvrez les réglages du téléphone et autorisez l’appareil photo pour Quotino.',
    mountError: 'L’appareil photo n’a pas démarré. Une autre app l’utilise peut-être.',
    torch: 'Lampe torche',
  },
  capture: {
    title: 'Ajouter un reçu',
    hint: 'Placez tout le reçu dans le cadre',
    deniedHint:
      'Autorisez l’appareil photo dans les réglages pour photographier un reçu, ou choisissez une photo existante.',
    takePhoto: 'Prendre une photo',
    gallery: 'Choisir dans la galerie',
    galleryShort: 'Galerie',
    reviewTitle: 'Est-il lisible ?',
    preparing: 'Préparation de la photo',
    retake: 'Reprendre',
    rotate: 'Pivoter',
    usePhoto: 'Utiliser la photo',
  },
  photoError: {
    notAnImage: 'Ce fichier n’est pas une photo que Quotino peut ouvrir. Choisissez-en un autre.',
    tooLarge: 'Cette photo dépasse {{megabytes}} Mo. Choisissez-en une plus petite.',
    captureFailed: 'La photo n’a pas pu être prise. Réessayez.',
    storageFailed:
      'La photo n’a pas pu être enregistrée. Libérez de l’espace sur votre téléphone et réessayez.',
  },
  loadError: {
    offline: 'Cette photo s’affichera au retour de la connexion.',
    failed: 'Cette photo n’a pas pu être chargée.',
  },
  upload: {
    uploading: 'Envoi en cours',
    waiting: 'En attente de connexion',
    failedTitle: 'La photo n’a pas pu être envoyée',
    failedHint:
      'Elle est conservée sur ce téléphone. Le groupe verra la modification quand vous aurez réessayé ou enregistré sans photo.',
    saveWithoutPhoto: 'Enregistrer sans photo',
  },
  remove: {
    title: 'Retirer ce reçu ?',
    stops: 'La photo est supprimée pour tout le groupe.',
    stays: 'La dépense et sa répartition ne changent pas.',
  },
  peek: {
    expand: 'Déplier le reçu',
    collapse: 'Replier le reçu',
  },
  viewer: {
    zoomIn: 'Agrandir',
    zoomOut: 'Réduire',
    previous: 'Reçu précédent',
    next: 'Reçu suivant',
    position: '{{position}} sur {{total}}',
    openExpense: 'Ouvrir la dépense',
    shareFailed: 'La photo n’a pas pu être partagée. Réessayez.',
  },
  grid: {
    title: 'Reçus',
    count_one: '{{count}} reçu',
    count_other: '{{count}} reçus',
    startExpense: 'Dépense depuis une photo',
    emptyTitle: 'Aucun reçu pour l’instant',
    emptyHint: 'Les photos jointes aux dépenses du groupe sont rangées ici, visibles par tous les membres.',
  },
};
