import type { Texts } from '../en';

export const groups: Texts['groups'] = {
  detail: {
    owed: 'Te deben',
    owing: 'Debes',
    settled: 'Estás al día',
    receipts: 'Recibos',
    settings: 'Ajustes del grupo',
    tabs: { expenses: 'Gastos', balances: 'Saldos', subscriptions: 'Suscripciones', cards: 'Tarjetas' },
    aloneTitle: 'De momento solo estás tú',
    aloneHint: 'Invita a los demás o añade a quien no usa Quotino.',
    invite: 'Invitar',
    addPeople: 'Añadir personas',
  },
};
