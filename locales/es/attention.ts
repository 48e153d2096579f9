import type { Texts } from '../en';

export const attention: Texts['attention'] = {
  title: 'Por revisar',
  intro: 'Estos cambios no se han guardado. Seguirán en este teléfono hasta que decidas.',
  empty: {
    title: 'Nada por revisar',
    hint: 'Si un cambio no se puede guardar, te espera aquí para que no se pierda nada.',
  },
  fix: 'Corregir',
  view: 'Ver',
  discard: 'Descartar',
  seePro: 'Ver Pro',
  limitLifted: 'Ahora tienes Pro, así que ya se puede guardar.',
  retrying: 'Enviándolo de nuevo',
  discarded: 'Cambio descartado',
  waiting_one: '{{count}} cambio posterior depende de este.',
  waiting_other: '{{count}} cambios posteriores dependen de este.',
  planLimit: {
    groups: 'El plan gratuito no admite otro grupo.',
    expenses: 'Has agotado los gastos de este mes del plan gratuito.',
    subscriptions: 'El plan gratuito no admite otra suscripción activa.',
    cards: 'El plan gratuito no admite otra tarjeta.',
    receipts: 'Las fotos de recibos son parte de Pro.',
  },
  confirm: {
    title: '¿Descartar este cambio?',
    body: 'Nunca se guardó y no podrás recuperarlo.',
    alsoDiscarded_one: 'También se descarta {{count}} cambio hecho en este grupo.',
    alsoDiscarded_other: 'También se descartan los {{count}} cambios hechos en este grupo.',
    sentNext_one: 'Después se envía {{count}} cambio en espera. Si no se puede guardar, aparecerá aquí.',
    sentNext_other:
      'Después se envían los {{count}} cambios en espera. Los que no se puedan guardar aparecerán aquí.',
  },
  duplicate: {
    question: '¿Es el mismo pago?',
    same: 'Sí, contarlo una vez',
    different: 'No, registrar ambos',
    countedOnce: 'El pago cuenta una sola vez',
  },
  command: {
    group: {
      create: 'Grupo nuevo',
      edit: 'Edición del grupo',
      renewCode: 'Nuevo código de invitación',
      delete: 'Eliminación del grupo',
    },
    person: {
      add: 'Persona nueva',
      rename: 'Nombre nuevo',
      remove: 'Baja de una persona',
      deactivate: 'Desactivación de una persona',
      reactivate: 'Reactivación de una persona',
      leave: 'Salida del grupo',
    },
    expense: {
      add: 'Gasto nuevo',
      edit: 'Edición de un gasto',
      delete: 'Eliminación de un gasto',
      restore: 'Restauración de un gasto',
    },
    settlement: {
      add: 'Pago nuevo',
      delete: 'Anulación de un pago',
    },
    subscription: {
      add: 'Suscripción nueva',
      edit: 'Edición de una suscripción',
      pause: 'Pausa de una suscripción',
      resume: 'Reanudación de una suscripción',
      skip: 'Omisión de un ciclo',
      unskip: 'Restablecimiento de un ciclo',
      delete: 'Eliminación de una suscripción',
    },
    suggestion: {
      send: 'Tu sugerencia',
      accept: 'Aceptación de una sugerencia',
      decline: 'Rechazo de una sugerencia',
      withdraw: 'Retirada de una sugerencia',
    },
    card: {
      add: 'Tarjeta nueva',
      edit: 'Edición de una tarjeta',
      delete: 'Eliminación de una tarjeta',
    },
    payout: 'Datos de cobro',
    account: 'Cambio en tus ajustes',
  },
};
