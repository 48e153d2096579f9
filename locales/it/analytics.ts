import type { Texts } from '../en';

export const analytics: Texts['analytics'] = {
  allGroups: 'Tutti i gruppi',
  chooseMonth: 'Scegli un mese',
  monthButton: '{{month}}, scegli un mese',
  labelledAmount: '{{label}}: {{amount}}',
  basis: { group: 'Spesa totale', share: 'La tua quota' },
  total: { group: 'spesi', share: 'tua quota', partial: 'finora' },
  partialAmount: '{{amount}} finora',
  incomplete: {
    title: 'Queste cifre non sono definitive',
    online: 'Lo storico sta ancora arrivando. I grafici si completano man mano.',
    offline: 'Una parte dello storico non è ancora su questo telefono. Arriverà quando torni online.',
  },
  categories: { summary: 'Spese per categoria di {{month}}. Totale: {{amount}}.' },
  trend: { title: '12 mesi', average: 'Media {{amount}}' },
  days: {
    title: 'Giorno per giorno',
    noSpending: 'nessuna spesa',
    empty: 'Nessuna spesa in questo giorno.',
    less: 'Meno',
    more: 'Più',
    refund: 'Rimborso',
  },
  members: {
    title: 'Per membro',
    paid: 'Pagato',
    share: 'Quota',
    summary: '{{name}}: pagato {{paid}}, quota {{share}}',
  },
  list: { title: 'Spese', clearFilter: 'Togli filtro', ofTotal: 'su {{amount}}' },
  empty: {
    title: 'Ancora niente da analizzare',
    hint: 'Aggiungi una spesa per vedere dove vanno i soldi, mese per mese.',
    noGroupHint: 'Crea un gruppo o entra in uno: le sue spese compariranno qui.',
    monthTitle: 'Nessuna spesa per {{month}}',
    monthHint: {
      group: 'Nessuna spesa ha una data in questo mese. I pagamenti tra persone non contano come spese.',
      share: 'Non hai una quota in nessuna spesa di questo mese.',
    },
    showMonth: 'Mostra {{month}}',
  },
  preview: {
    badge: 'Esempio',
    title: 'Questo è un esempio',
    body: 'Con Pro, grafici e consigli di risparmio sono calcolati sulle tue spese, sul tuo telefono.',
    action: 'Vedi i tuoi dati con Pro',
  },
  tips: {
    title: 'Consigli',
    detailTitle: 'Consiglio',
    waiting: {
      title: 'In attesa dello storico',
      hint: 'I consigli compaiono quando sono arrivate tutte le spese.',
    },
    noBaseline: {
      title: 'Lo storico è ancora breve',
      hint: 'Per confrontare i mesi servono due mesi interi di spese precedenti.',
    },
    none: { title: 'Niente di insolito', hint: 'Non ci sono risparmi da segnalare per questo mese.' },
    expired: {
      title: 'Questo consiglio non vale più',
      hint: 'Le spese o gli abbonamenti su cui si basava sono cambiati.',
    },
    expenseCount_one: '{{count}} spesa',
    expenseCount_other: '{{count}} spese',
    perYear: '{{amount}} all’anno',
    saving: 'Risparmi {{amount}} all’anno',
    pace: {
      partial: {
        above: 'Verso un mese più caro',
        below: 'Verso un mese più leggero',
        level: 'Verso un mese nella media',
        body: '{{spent}} finora, e il resto stimato su {{monthCount}} mesi precedenti, costati in media {{average}}.',
        figure: 'Stima: {{amount}}',
      },
      full: {
        above: 'Un mese più caro del solito',
        below: 'Un mese più leggero del solito',
        level: 'Un mese nella media',
        body: 'In tutto {{spent}}, contro una media di {{average}} su {{monthCount}} mesi precedenti.',
      },
    },
    categorySpike: {
      title: '{{category}}: {{percent}}% sopra la media',
      partial:
        '{{spent}} fino al giorno {{day}}, contro {{average}} negli stessi giorni dei mesi precedenti.',
    },
    smallPurchases: {
      title: 'Le piccole spese si sommano',
      body: '{{purchaseCount}} acquisti fino a {{threshold}} nel periodo {{from}} – {{to}}. A questo ritmo, {{yearly}} all’anno.',
    },
    duplicateService: {
      title: 'Paghi {{name}} in {{groupCount}} gruppi',
      body: 'La tua quota in {{group}} è di {{rate}}. Se ti basta un abbonamento, potresti lasciare questo.',
    },
    priceRise: {
      title: 'Rincaro per {{name}}',
      body: 'Da {{oldAmount}} a {{newAmount}}, dal giorno {{day}}. Sono {{total}} in più all’anno, di cui {{share}} a carico tuo.',
    },
    extraMember: {
      title: 'Una persona in più su {{name}}',
      body: 'Se c’è posto, dividendolo per {{personCount}} in {{group}} la tua quota scende da {{oldAmount}} a {{rate}}.',
    },
  },
};
