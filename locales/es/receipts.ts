import type { Texts } from '../en';

export const receipts: Texts['receipts'] = {
  title: 'Recibo',
  attach: 'Adjuntar recibo',
  view: 'Ver el recibo',
  viewHint: 'Toca para ampliar',
  replace: 'Cambiar',
  replaceLabel: 'Cambiar el recibo',
  removeLabel: 'Quitar el recibo',
  attached: 'Recibo adjuntado',
  replaced: 'Recibo cambiado',
  removed: 'Recibo quitado',
  unavailable: 'Las fotos de recibos no están disponibles en esta versión de Quotino.',
  camera: {
    deniedTitle: 'El acceso a la cámara está desactivado',
    settingsError: 'Abre los ajustes del teléfono y permite que Quotino use la cámara.',
    mountError: 'La cámara no se ha iniciado. Puede que otra app la esté usando.',
    torch: 'Linterna',
  },
  capture: {
    title: 'Añadir un recibo',
    hint: 'Encuadra el recibo entero',
    deniedHint:
      'Permite la cámara en los ajustes para fotografiar un recibo, o elige una foto que ya tengas.',
    takePhoto: 'Hacer una foto',
    gallery: 'Elegir de la galería',
    reviewTitle: '¿Se lee bien?',
    preparing: 'Preparando la foto',
    retake: 'Repetir',
    rotate: 'Girar',
    usePhoto: 'Usar la foto',
  },
  photoError: {
    notAnImage: 'Este archivo no es una foto que Quotino pueda abrir. Elige otro.',
    tooLarge: 'Esta foto supera los {{megabytes}} MB. Elige una más pequeña.',
    captureFailed: 'No se ha podido hacer la foto. Inténtalo de nuevo.',
    storageFailed: 'No se ha podido guardar la foto. Libera espacio en el teléfono e inténtalo de nuevo.',
  },
  loadError: {
    offline: 'Esta foto se cargará cuando vuelvas a tener conexión.',
    failed: 'No se ha podido cargar esta foto.',
  },
  upload: {
    uploading: 'Subiendo',
    waiting: 'Esperando conexión',
    failedTitle: 'No se ha podido subir la foto',
    failedHint:
      'Está a salvo en este teléfono. El grupo verá el cambio cuando lo reintentes o lo guardes sin foto.',
    saveWithoutPhoto: 'Guardar sin foto',
  },
  remove: {
    title: '¿Quitar este recibo?',
    stops: 'La foto se elimina para todo el grupo.',
    stays: 'El gasto y su reparto quedan como están.',
  },
  peek: {
    expand: 'Ver más del recibo',
    collapse: 'Ver menos del recibo',
  },
  viewer: {
    zoomIn: 'Ampliar',
    zoomOut: 'Reducir',
    previous: 'Recibo anterior',
    next: 'Recibo siguiente',
    position: '{{position}} de {{total}}',
    openExpense: 'Abrir el gasto',
    shareFailed: 'No se ha podido compartir la foto. Inténtalo de nuevo.',
  },
  grid: {
    title: 'Recibos',
    count_one: '{{count}} recibo',
    count_other: '{{count}} recibos',
    startExpense: 'Gasto desde una foto',
    emptyTitle: 'Aún no hay recibos',
    emptyHint: 'Las fotos adjuntas a los gastos del grupo se guardan aquí, a la vista de todos los miembros.',
  },
};
