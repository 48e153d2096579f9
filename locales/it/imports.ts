import type { Texts } from '../en';

export const imports: Texts['imports'] = {
  title: 'Importa un gruppo',
  pick: {
    intro: 'Porta con te la cronologia: ogni spesa, pagamento e saldo, esatto al centesimo.',
    sourcesTitle: 'Dove trovare il file',
    action: 'Scegli un file',
    another: 'Scegli un altro file',
    privacy:
      'Il file viene letto sul tuo telefono. Non inviamo nulla finché non hai controllato l’anteprima.',
  },
  source: {
    splitwise: {
      name: 'Splitwise',
      hint: 'Nelle impostazioni del gruppo, esportalo come foglio di calcolo.',
    },
    spliit: {
      name: 'Spliit',
      hint: 'Sopra l’elenco delle spese, esporta in JSON.',
    },
    quotino: {
      name: 'Quotino',
      hint: 'Nelle impostazioni del gruppo, tocca Esporta in CSV.',
    },
  },
  preview: {
    people_one: 'Persona',
    people_other: 'Persone',
    expenses_one: 'Spesa',
    expenses_other: 'Spese',
    payments_one: 'Pagamento',
    payments_other: 'Pagamenti',
    selfTitle: 'Chi sei tu?',
    selfHint: 'Agli altri non serve un account. Quando entrano, riprendono la loro cronologia.',
    totalsMatch: 'Ogni saldo coincide con i totali del file.',
    noTotals: 'I file di Spliit non hanno totali: questi saldi sono calcolati spesa per spesa.',
    dateTitle: 'Che giorno è {{text}}?',
    dayFirst: 'Prima il giorno',
    monthFirst: 'Prima il mese',
    currenciesTitle: 'Un gruppo per ogni valuta',
    currencyUnknown: 'Il file non indica la valuta.',
    action_one: 'Importa',
    action_other: 'Importa {{count}} gruppi',
  },
  entries_one: '{{count}} movimento',
  entries_other: '{{count}} movimenti',
  missing: {
    dateOrder: 'Scegli come sono scritte le date.',
    currency: 'Scegli una valuta.',
    self: 'Scegli quale persona sei.',
    name: 'Controlla il nome del gruppo.',
  },
  skipped: {
    title_one: '{{count}} riga esclusa',
    title_other: '{{count}} righe escluse',
    hint: 'Scopri perché',
    row: 'Riga {{row}}',
    noBalanceChange: 'Non cambia nessun saldo',
    notAnEntry: 'Non è una spesa né un pagamento',
    unsupportedCurrency: 'Quotino non ha la sua valuta',
  },
  plan: {
    title: 'Oltre il piano gratuito',
    expenses_one:
      'Questa importazione ha {{count}} spesa e questo mese puoi aggiungerne ancora {{remaining}}.',
    expenses_other:
      'Questa importazione ha {{count}} spese e questo mese puoi aggiungerne ancora {{remaining}}.',
    groups: 'Il piano gratuito include un solo gruppo, e ne hai già uno.',
    currencies: 'Il piano gratuito include un solo gruppo. Scegli una valuta o passa a Pro.',
    getPro: 'Passa a Pro e importa tutto',
    openingBalances: 'Solo i saldi iniziali',
    openingBalancesHint: 'Chi deve a chi, senza cronologia',
    history: 'Cronologia',
    historyHint: 'Ogni spesa e pagamento',
  },
  openingBalance: 'Saldo iniziale',
  progress: {
    title: 'Importazione in corso',
    hint: 'Tieni aperto Quotino. Il gruppo compare quando è tutto pronto.',
    count: '{{done}} di {{total}}',
    failedTitle: 'L’importazione si è fermata',
    failedHint: 'Puoi riprovare senza rischi: nulla viene importato due volte.',
  },
  done: {
    title: 'Trasloco completato',
    hint: 'Invita gli altri. Quando entrano, scelgono il proprio nome e riprendono la loro cronologia.',
    open: 'Apri il gruppo',
    invite: 'Invita gli altri',
  },
  errorTitle: 'Questo file non si può importare',
  error: {
    unreadableFile: 'Non è stato possibile aprirlo. Salvalo sul telefono e sceglilo di nuovo.',
    emptyFile: 'È vuoto. Esportalo di nuovo.',
    fileTooLarge: 'Supera i 25 MB.',
    notUtf8:
      'Non è un testo UTF-8. Scegli l’esportazione originale, o salvalo dal foglio di calcolo come «CSV UTF-8».',
    unknownFormat:
      'Non è un’esportazione di Splitwise, Spliit o Quotino. Un CSV deve avere un’intestazione e queste colonne in ordine: data, descrizione, categoria, importo, valuta, poi una per persona.',
    spliitCsv: 'Il CSV di Spliit non contiene i saldi. In Spliit, esporta in JSON.',
    invalidJson: 'È troncato o non è un JSON valido. Esportalo di nuovo.',
    invalidExpense:
      'Alla spesa numero {{row}} manca un titolo, una data, un importo, un pagante o una divisione valida.',
    invalidParticipant: 'La persona numero {{row}} non ha un nome o compare due volte.',
    tooManyRows: 'Ha più di 20.000 righe.',
    rowTooLong: 'La riga {{row}} ha più di 20.000 caratteri.',
    tooManyPeople: 'Ha più di 200 persone.',
    noEntries: 'Non contiene spese né pagamenti.',
    truncatedFile:
      'Si ferma alla riga {{row}}, senza la riga finale dei totali. Potrebbe essere troncato: esportalo di nuovo.',
    missingTotal:
      'La riga {{row}} è in {{value}}, ma il file non ha un totale in {{value}}. Potrebbe essere troncato: esportalo di nuovo.',
    invalidQuotes: 'La riga {{row}} è troncata o ha delle virgolette non chiuse.',
    missingName: 'Riga {{row}}: una colonna di importi non ha il nome della persona.',
    invalidDate: 'Riga {{row}}: «{{value}}» non è una data o non è scritta come le altre.',
    invalidCurrency: 'Riga {{row}}: «{{value}}» non è una valuta disponibile in Quotino.',
    unsupportedCurrency: 'Quotino non ha la valuta «{{value}}».',
    invalidAmount: 'Riga {{row}}: «{{value}}» non è un importo.',
    ambiguousAmount:
      'Riga {{row}}: «{{value}}» si può leggere in due modi. Salva gli importi con due decimali.',
    tooManyDecimals: 'Riga {{row}}: «{{value}}» ha troppi decimali per la sua valuta.',
    amountTooLarge: 'Riga {{row}}: «{{value}}» supera l’importo massimo di un movimento.',
    unbalancedRow: 'Riga {{row}}: gli importi delle persone non danno zero o superano il totale.',
    totalsMismatch:
      'I movimenti di {{value}} non danno il totale della riga {{row}}. Forse una riga manca o è stata modificata: esportalo di nuovo.',
  },
  export: {
    action: 'Esporta in CSV',
    hint: 'Movimenti e saldi, per un foglio di calcolo',
    incomplete: 'Disponibile quando tutta la cronologia è caricata',
    failed: 'Non è stato possibile condividere il file. Riprova.',
  },
};
