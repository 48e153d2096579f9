import type { Texts } from '../en';

export const home: Texts['home'] = {
  greeting: {
    morning: 'Buongiorno, {{name}}',
    afternoon: 'Ciao, {{name}}',
    evening: 'Buonasera, {{name}}',
  },
  overall: 'In totale',
  owedToYou: 'Ti devono',
  youOwe: 'Devi',
  saved: 'Risparmi condividendo',
  perMonth: '{{amount}} / mese',
  debt: 'Devi a {{name}}',
  settle: 'Salda',
  settleWith: 'Salda con {{name}} in {{group}}',
  moreDebts_one: 'Mostrane un altro',
  moreDebts_other: 'Mostra altri {{count}}',
  noDebts: 'Non devi niente a nessuno',
  addExpense: 'Aggiungi spesa',
  captureReceipt: 'Foto dello scontrino',
  newGroup: 'Nuovo gruppo',
  join: 'Entra con codice',
  yourGroups: 'I tuoi gruppi',
  status: {
    owed: 'ti devono',
    owing: 'devi',
    settled: 'in pari',
  },
  empty: {
    title: 'Crea il tuo primo gruppo',
    hint: 'Una casa, un viaggio o una cena: segna chi ha pagato e Quotino calcola chi deve cosa a chi.',
  },
  notice: {
    left: 'Hai lasciato {{group}}',
    deactivated: 'Non hai più accesso a {{group}}',
    removed: 'Non fai più parte di {{group}}',
    groupDeleted: 'Il gruppo {{group}} è stato eliminato',
    owed: 'In quel momento ti dovevano {{amount}}. Il gruppo può ancora registrare il pagamento.',
    owing: 'In quel momento dovevi {{amount}}. Il gruppo può ancora registrare il tuo pagamento.',
    settled: 'Il tuo saldo era a zero.',
    dismiss: 'Ho capito',
  },
};
