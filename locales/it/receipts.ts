import type { Texts } from '../en';

export const receipts: Texts['receipts'] = {
  title: 'Scontrino',
  attach: 'Allega scontrino',
  view: 'Apri lo scontrino',
  viewHint: 'Tocca per ingrandire',
  replace: 'Sostituisci',
  replaceLabel: 'Sostituisci lo scontrino',
  removeLabel: 'Rimuovi lo scontrino',
  attached: 'Scontrino allegato',
  replaced: 'Scontrino sostituito',
  removed: 'Scontrino rimosso',
  unavailable: 'Le foto degli scontrini non sono disponibili in questa versione di Quotino.',
  camera: {
    deniedTitle: 'L’accesso alla fotocamera è disattivato',
    settingsError: 'Apri le impostazioni del telefono e consenti a Quotino di usare la fotocamera.',
    mountError: 'La fotocamera non si è avviata. Forse la sta usando un’altra app.',
    torch: 'Torcia',
  },
  capture: {
    title: 'Aggiungi uno scontrino',
    hint: 'Inquadra tutto lo scontrino',
    deniedHint:
      'Consenti la fotocamera nelle impostazioni per fotografare uno scontrino, oppure scegli una foto che hai già.',
    takePhoto: 'Scatta una foto',
    gallery: 'Scegli dalla galleria',
    reviewTitle: 'Si legge bene?',
    preparing: 'Preparazione della foto',
    retake: 'Ripeti',
    rotate: 'Ruota',
    usePhoto: 'Usa la foto',
  },
  photoError: {
    notAnImage: 'Questo file non è una foto che Quotino può aprire. Scegline un altro.',
    tooLarge: 'Questa foto supera i {{megabytes}} MB. Scegline una più piccola.',
    captureFailed: 'Non è stato possibile scattare la foto. Riprova.',
    storageFailed: 'Non è stato possibile salvare la foto. Libera spazio sul telefono e riprova.',
  },
  loadError: {
    offline: 'La foto si caricherà quando tornerai online.',
    failed: 'Non è stato possibile aprire questa foto.',
  },
  upload: {
    uploading: 'Caricamento',
    waiting: 'In attesa di connessione',
    failedTitle: 'Non è stato possibile caricare la foto',
    failedHint:
      'È al sicuro su questo telefono. Il gruppo vedrà la modifica quando riprovi o la salvi senza foto.',
    saveWithoutPhoto: 'Salva senza foto',
  },
  remove: {
    title: 'Rimuovere questo scontrino?',
    stops: 'La foto viene eliminata per tutto il gruppo.',
    stays: 'La spesa e la sua divisione restano come sono.',
  },
  peek: {
    expand: 'Espandi lo scontrino',
    collapse: 'Riduci lo scontrino',
  },
  viewer: {
    zoomIn: 'Ingrandisci',
    zoomOut: 'Riduci',
    previous: 'Scontrino precedente',
    next: 'Scontrino successivo',
    position: '{{position}} di {{total}}',
    openExpense: 'Apri la spesa',
    shareFailed: 'Non è stato possibile condividere la foto. Riprova.',
  },
  grid: {
    title: 'Scontrini',
    count_one: '{{count}} scontrino',
    count_other: '{{count}} scontrini',
    startExpense: 'Spesa da una foto',
    emptyTitle: 'Ancora nessuno scontrino',
    emptyHint: 'Le foto allegate alle spese del gruppo restano qui, visibili a tutti i membri.',
  },
};
