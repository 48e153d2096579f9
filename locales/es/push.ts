import type { Texts } from '../en';

export const push: Texts['push'] = {
  title: 'Notificaciones',
  channel: 'Actividad de los grupos',
  enable: 'Activar',
  enabled: 'Notificaciones activadas',
  primer: {
    title: 'Entérate de cada movimiento',
    body: 'Recibe una notificación con tu parte cuando alguien añada un gasto o te pague.',
    dismiss: 'Ahora no',
  },
  status: {
    undetermined: 'Desactivadas en este móvil',
    denied:
      'Las notificaciones están bloqueadas en los ajustes del teléfono. Sigues viéndolo todo en Actividad.',
    unavailable: 'Esta versión de Quotino no envía notificaciones. Lo ves todo en Actividad.',
  },
  kinds: {
    expenses: {
      title: 'Gastos',
      hint: 'Añadidos, editados o eliminados',
    },
    settlements: {
      title: 'Pagos',
      hint: 'Registrados o anulados',
    },
    subscriptions: {
      title: 'Cobros de suscripciones',
      hint: 'Con cada cobro o cambio de precio',
    },
    reminders: {
      title: 'Recordatorios',
      hint: 'Cuando alguien te pide liquidar',
    },
    suggestions: {
      title: 'Sugerencias',
      hint: 'Las que recibes y las respuestas a las tuyas',
    },
  },
};
