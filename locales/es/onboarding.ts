import type { Texts } from '../en';

export const onboarding: Texts['onboarding'] = {
  skip: 'Omitir',
  next: 'Siguiente',
  start: 'Empezar',
  progress: 'Paso {{page}} de {{total}}',
  groups: {
    title: 'Un grupo para cada plan',
    body: 'Piso, viaje o una gran noche. Todos ven los mismos saldos, y funciona sin cobertura.',
    hint: 'Prueba: elige un grupo',
    samples: {
      home: 'Piso',
      trip: 'Viaje',
      party: 'Fiesta',
    },
  },
  expenses: {
    title: 'Divide al céntimo',
    body: 'A partes iguales, por importes o por partes. También con quien no usa la app.',
    hint: 'Prueba: marca quién fue',
    sample: 'Pizzas',
    paidByYou: 'Pagaste tú',
  },
  subscriptions: {
    title: 'Suscripciones al día',
    body: 'Elige una vez quién participa. Cada renovación se añade y se divide sola.',
    hint: 'Prueba: avanza un mes',
    sample: 'Streaming',
    each: '{{amount}} c/u',
    billed: 'Dividido',
    upcoming: 'Próximo',
    owed: 'Te deben {{amount}}',
    restart: 'Volver a hoy',
  },
  cards: {
    title: 'Tarjetas compartidas',
    body: 'Escanea una tarjeta de fidelidad. Todo el grupo podrá enseñarla en caja.',
    hint: 'Prueba: toca la tarjeta',
    sample: 'Supermercado',
    shared: 'Compartida con el grupo',
    showCode: 'Mostrar el código de la tarjeta',
    hideCode: 'Ocultar el código de la tarjeta',
  },
};
