import type { Texts } from '../en';

export const suggestions: Texts['suggestions'] = {
  waitingForYou: 'Esperan tu respuesta',
  accept: 'Aceptar',
  decline: 'Rechazar',
  withdraw: 'Retirar',
  acceptAnyway: 'Aceptar de todos modos',
  status: {
    request: 'Solicitud',
    declined: 'Rechazada',
    outdated: 'Desactualizada',
  },
  hint: {
    waiting: 'A la espera de que {{owner}} responda.',
    declined: 'Seguirá aquí hasta que {{sender}} la retire.',
    declinedYours: '{{owner}} la rechazó. Seguirá aquí hasta que la retires.',
    outdated: 'El movimiento ha cambiado desde entonces, así que ya no se puede aceptar.',
  },
  effect: {
    editExpense: 'Si aceptas, el gasto cambia para todos.',
    removeExpense: 'Si aceptas, se elimina este gasto de {{amount}} y se actualizan los saldos.',
    removeSettlement: 'Si aceptas, se anula el pago y se actualizan los saldos.',
    leaveSubscription: 'Si aceptas, los próximos ciclos se repartirán sin {{sender}}.',
    claimPerson:
      'Si aceptas, {{person}} y {{sender}} pasan a ser una sola persona, con un solo historial y un solo saldo. No se puede deshacer.',
  },
  done: {
    accept: 'Sugerencia aceptada',
    decline: 'Sugerencia rechazada',
    withdraw: 'Sugerencia retirada',
  },
};
