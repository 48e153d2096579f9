import type { Texts } from '../en';

export const paywall: Texts['paywall'] = {
  title: 'Quotino Pro',
  reasons: {
    general: {
      title: 'Comparte más, sin límites',
      hint: 'Todos tus grupos, gastos y tarjetas, con fotos de recibos y análisis.',
    },
    groups: {
      title: 'Haz sitio para otro grupo',
      hint: 'El plan gratuito incluye un grupo. En Pro caben todos.',
    },
    expenses: {
      title: 'Has usado los {{limit}} gastos de este mes',
      hint: 'El contador se reinicia el {{resetDay}}. Con Pro puedes seguir ya.',
    },
    subscriptions: {
      title: 'Comparte todas tus suscripciones',
      hint: 'El plan gratuito incluye {{limit}} suscripciones activas. Pausa una o hazte Pro.',
    },
    cards: {
      title: 'Lleva todas tus tarjetas',
      hint: 'El plan gratuito incluye una tarjeta de fidelidad. Con Pro, las que quieras.',
    },
    receipts: {
      title: 'Las fotos de recibos son parte de Pro',
      hint: 'Adjunta una a cualquier gasto y la verá todo el grupo.',
    },
    analytics: {
      title: 'Los análisis son parte de Pro',
      hint: 'Descubre adónde va el dinero, con gráficos y consejos de ahorro.',
    },
  },
  active: { title: 'Tienes Pro', paidUntil: 'Pagado hasta el {{day}}' },
  comparison: {
    title: 'Qué incluye',
    free: 'Gratis',
    unlimited: 'Sin límite',
    included: 'Incluido',
    notIncluded: 'No incluido',
    row: '{{feature}}. Gratis: {{free}}. Pro: {{pro}}.',
  },
  features: {
    groups: 'Grupos',
    expenses: 'Gastos al mes',
    subscriptions: 'Suscripciones activas',
    cards: 'Tarjetas de fidelidad',
    receipts: 'Fotos de recibos',
    analytics: 'Análisis y consejos',
    support: 'Soporte prioritario',
  },
  choosePlan: 'Elige un plan',
  periods: { monthly: 'Mensual', yearly: 'Anual' },
  billedMonthly: 'Se cobra cada mes',
  perMonth: '{{price}} al mes',
  saving: '−{{percent}} %',
  getPro: 'Hazte Pro',
  buy: { monthly: 'Hazte Pro por {{price}} al mes', yearly: 'Hazte Pro por {{price}} al año' },
  terms: {
    monthly:
      'Se renueva automáticamente por {{price}} al mes hasta que lo canceles en tu cuenta de {{store}}.',
    yearly:
      'Se renueva automáticamente por {{price}} al año hasta que lo canceles en tu cuenta de {{store}}.',
  },
  dataStays: 'Si Pro termina, conservas todo lo guardado.',
  restore: 'Restaurar compra',
  privacy: 'Privacidad',
  purchased: 'Ya tienes Pro. Se acabaron los límites.',
  restored: 'Tu plan Pro se ha restaurado.',
  offline: 'No tienes conexión. Conéctate para comprar o restaurar Pro.',
  pricesFailed: 'No se han podido cargar los precios de la tienda.',
  unavailable: {
    title: 'Pro no se puede comprar en esta versión',
    hint: 'El plan gratuito sigue funcionando y conservas todo lo guardado.',
  },
  errors: {
    cancelled: 'Compra cancelada. Tu plan no ha cambiado.',
    storeFailed: 'La tienda no ha podido completar la operación. Tu plan no ha cambiado. Inténtalo de nuevo.',
    nothingToRestore: 'Esta cuenta de la tienda no tiene una suscripción Pro activa.',
    unconfirmed:
      'La compra se ha realizado, pero aún no hemos podido confirmarla. Pro se activará solo y no pagarás dos veces.',
  },
  manage: {
    title: 'Gestionar suscripción',
    hint: 'Cambia o cancela Pro en tu cuenta de {{store}}',
    failed: 'No se ha podido abrir la tienda.',
  },
  settings: {
    title: 'Tu plan',
    upgradeHint: 'Sin límites, fotos de recibos y análisis',
    usage: '{{used}} de {{limit}}',
    quotas: {
      groups: 'Grupos',
      expenses: 'Gastos del mes',
      subscriptions: 'Suscripciones',
      cards: 'Tarjetas',
    },
  },
};
