import type { Texts } from '../en';

export const home: Texts['home'] = {
  greeting: {
    morning: 'Buenos días, {{name}}',
    afternoon: 'Buenas tardes, {{name}}',
    evening: 'Hola, {{name}}',
  },
  overall: 'En total',
  owedToYou: 'Te deben',
  youOwe: 'Debes',
  saved: 'Ahorras al compartir',
  perMonth: '{{amount}} / mes',
  debt: 'Debes a {{name}}',
  settle: 'Liquidar',
  settleWith: 'Liquidar con {{name}} en {{group}}',
  moreDebts_one: 'Mostrar {{count}} más',
  moreDebts_other: 'Mostrar {{count}} más',
  noDebts: 'No debes nada a nadie',
  addExpense: 'Añadir gasto',
  captureReceipt: 'Foto de un recibo',
  newGroup: 'Nuevo grupo',
  join: 'Unirse con código',
  yourGroups: 'Tus grupos',
  status: {
    owed: 'te deben',
    owing: 'debes',
    settled: 'al día',
  },
  empty: {
    title: 'Crea tu primer grupo',
    hint: 'Un piso, un viaje o una cena: anota quién pagó y Quotino calcula quién debe a quién.',
  },
  notice: {
    left: 'Has salido de {{group}}',
    deactivated: 'Ya no tienes acceso a {{group}}',
    removed: 'Te han quitado de {{group}}',
    groupDeleted: 'Se ha eliminado {{group}}',
    owed: 'En ese momento te debían {{amount}}. El grupo aún puede registrar el pago.',
    owing: 'En ese momento debías {{amount}}. El grupo aún puede registrar tu pago.',
    settled: 'Tu saldo estaba a cero.',
    dismiss: 'Entendido',
  },
};
