import type { Texts } from '../en';

export const analytics: Texts['analytics'] = {
  allGroups: 'Todos los grupos',
  chooseMonth: 'Elige un mes',
  monthButton: '{{month}}, elige un mes',
  labelledAmount: '{{label}}: {{amount}}',
  basis: { group: 'Gasto total', share: 'Tu parte' },
  total: { group: 'gastados', share: 'tu parte', partial: 'por ahora' },
  partialAmount: '{{amount}} por ahora',
  incomplete: {
    title: 'Estas cifras no son definitivas',
    online: 'Tu historial todavía está llegando. Los gráficos se completan sobre la marcha.',
    offline: 'Parte del historial aún no está en este teléfono. Llegará cuando recuperes la conexión.',
  },
  categories: { summary: 'Gastos por categoría en {{month}}. Total: {{amount}}.' },
  trend: { title: '12 meses', average: 'Media {{amount}}' },
  days: {
    title: 'Día a día',
    noSpending: 'sin gastos',
    empty: 'No hay gastos este día.',
    less: 'Menos',
    more: 'Más',
    refund: 'Reembolso',
  },
  members: {
    title: 'Por miembro',
    paid: 'Pagado',
    share: 'Parte',
    summary: '{{name}}: pagado {{paid}}, parte {{share}}',
  },
  list: { title: 'Gastos', clearFilter: 'Quitar filtro', ofTotal: 'de {{amount}}' },
  empty: {
    title: 'Aún no hay nada que analizar',
    hint: 'Añade un gasto para ver adónde va el dinero, mes a mes.',
    noGroupHint: 'Crea un grupo o únete a uno y sus gastos aparecerán aquí.',
    monthTitle: 'Sin gastos en {{month}}',
    monthHint: {
      group: 'Ningún gasto tiene fecha de este mes. Los pagos entre personas no cuentan como gastos.',
      share: 'No tienes parte en ningún gasto de este mes.',
    },
    showMonth: 'Ver {{month}}',
  },
  preview: {
    badge: 'Ejemplo',
    title: 'Esto es un ejemplo',
    body: 'Con Pro, estos gráficos y consejos de ahorro se calculan con tus gastos, en tu teléfono.',
    action: 'Ver tus datos con Pro',
  },
  tips: {
    title: 'Consejos',
    detailTitle: 'Consejo',
    waiting: {
      title: 'Esperando tu historial',
      hint: 'Los consejos aparecen cuando han llegado todos los gastos.',
    },
    noBaseline: {
      title: 'Aún falta historial',
      hint: 'Para comparar meses hacen falta dos meses completos de gastos anteriores.',
    },
    none: { title: 'Nada fuera de lo normal', hint: 'No hay ningún ahorro que señalar este mes.' },
    expired: {
      title: 'Este consejo ya no es válido',
      hint: 'Los gastos o las suscripciones en que se basaba han cambiado.',
    },
    expenseCount_one: '{{count}} gasto',
    expenseCount_other: '{{count}} gastos',
    perYear: '{{amount}} al año',
    saving: 'Ahorra {{amount}} al año',
    pace: {
      partial: {
        above: 'Camino de un mes más caro',
        below: 'Camino de un mes más barato',
        level: 'Camino de un mes normal',
        body: '{{spent}} hasta hoy, y el resto estimado según {{monthCount}} meses anteriores, de {{average}} de media.',
        figure: 'Previsión: {{amount}}',
      },
      full: {
        above: 'Un mes más caro de lo habitual',
        below: 'Un mes más barato de lo habitual',
        level: 'Un mes como los demás',
        body: '{{spent}} en total, frente a una media de {{average}} en {{monthCount}} meses anteriores.',
      },
    },
    categorySpike: {
      title: '{{category}}: un {{percent}} % sobre su media',
      partial: '{{spent}} hasta el {{day}}, frente a {{average}} en los mismos días de meses anteriores.',
    },
    smallPurchases: {
      title: 'Las compras pequeñas suman',
      body: '{{purchaseCount}} compras de {{threshold}} o menos del {{from}} al {{to}}. A este ritmo, {{yearly}} al año.',
    },
    duplicateService: {
      title: 'Pagas {{name}} en {{groupCount}} grupos',
      body: 'Tu parte en {{group}} es de {{rate}}. Si te basta una suscripción, podrías dejar esa.',
    },
    priceRise: {
      title: 'Subida de precio en {{name}}',
      body: 'De {{oldAmount}} a {{newAmount}} desde el {{day}}. Son {{total}} más al año, y a ti te tocan {{share}}.',
    },
    extraMember: {
      title: 'Una persona más en {{name}}',
      body: 'Si queda sitio, al dividir entre {{personCount}} en {{group}} tu parte baja de {{oldAmount}} a {{rate}}.',
    },
  },
};
