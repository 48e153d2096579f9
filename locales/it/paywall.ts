import type { Texts } from '../en';

export const paywall: Texts['paywall'] = {
  title: 'Quotino Pro',
  reasons: {
    general: {
      title: 'Condividi di più, senza limiti',
      hint: 'Tutti i gruppi, le spese e le carte, più foto degli scontrini e analisi.',
    },
    groups: {
      title: 'Fai spazio a un altro gruppo',
      hint: 'Il piano gratuito include un gruppo. Con Pro c’è posto per tutti.',
    },
    expenses: {
      title: 'Hai usato le {{limit}} spese di questo mese',
      hint: 'Il conteggio riparte il giorno {{resetDay}}. Con Pro continui subito.',
    },
    subscriptions: {
      title: 'Condividi ogni abbonamento',
      hint: 'Il piano gratuito include {{limit}} abbonamenti attivi. Mettine uno in pausa o passa a Pro.',
    },
    cards: {
      title: 'Porta con te tutte le carte',
      hint: 'Il piano gratuito include una carta fedeltà. Con Pro ne tieni quante vuoi.',
    },
    receipts: {
      title: 'Gli scontrini fanno parte di Pro',
      hint: 'Allegane una a ogni spesa: la vedrà tutto il gruppo.',
    },
    analytics: {
      title: 'Le analisi fanno parte di Pro',
      hint: 'Scopri dove vanno i soldi, con grafici e consigli per risparmiare.',
    },
  },
  active: { title: 'Hai Pro', paidUntil: 'Pagato fino al giorno {{day}}' },
  comparison: {
    title: 'Cosa include',
    free: 'Gratis',
    unlimited: 'Senza limiti',
    included: 'Incluso',
    notIncluded: 'Non incluso',
    row: '{{feature}}. Gratis: {{free}}. Pro: {{pro}}.',
  },
  features: {
    groups: 'Gruppi',
    expenses: 'Spese al mese',
    subscriptions: 'Abbonamenti attivi',
    cards: 'Carte fedeltà',
    receipts: 'Foto degli scontrini',
    analytics: 'Analisi e consigli',
    support: 'Assistenza prioritaria',
  },
  choosePlan: 'Scegli un piano',
  periods: { monthly: 'Mensile', yearly: 'Annuale' },
  billedMonthly: 'Addebito ogni mese',
  perMonth: '{{price}} al mese',
  saving: 'Sconto {{percent}}%',
  getPro: 'Passa a Pro',
  buy: { monthly: 'Passa a Pro per {{price}} al mese', yearly: 'Passa a Pro per {{price}} all’anno' },
  terms: {
    monthly: 'Si rinnova automaticamente a {{price}} al mese finché non disdici dal tuo account {{store}}.',
    yearly: 'Si rinnova automaticamente a {{price}} all’anno finché non disdici dal tuo account {{store}}.',
  },
  dataStays: 'Se Pro finisce, tutto ciò che hai salvato resta.',
  restore: 'Ripristina acquisto',
  privacy: 'Privacy',
  purchased: 'Ora hai Pro. Niente più limiti.',
  restored: 'Il tuo piano Pro è stato ripristinato.',
  offline: 'Sei offline. Connettiti per acquistare o ripristinare Pro.',
  pricesFailed: 'Impossibile caricare i prezzi dello store.',
  unavailable: {
    title: 'Pro non è acquistabile in questa versione',
    hint: 'Il piano gratuito continua a funzionare e tutto ciò che hai salvato resta.',
  },
  errors: {
    cancelled: 'Acquisto annullato. Il tuo piano non è cambiato.',
    storeFailed: 'Lo store non ha completato l’operazione. Il tuo piano non è cambiato. Riprova.',
    nothingToRestore: 'Questo account dello store non ha un abbonamento Pro attivo.',
    unconfirmed:
      'L’acquisto è riuscito, ma non abbiamo ancora potuto confermarlo. Pro si attiverà da solo e non pagherai due volte.',
  },
  manage: {
    title: 'Gestisci abbonamento',
    hint: 'Modifica o disdici Pro dal tuo account {{store}}',
    failed: 'Impossibile aprire lo store.',
  },
  settings: {
    title: 'Il tuo piano',
    upgradeHint: 'Nessun limite, foto degli scontrini e analisi',
    usage: '{{used}} su {{limit}}',
    quotas: {
      groups: 'Gruppi',
      expenses: 'Spese del mese',
      subscriptions: 'Abbonamenti',
      cards: 'Carte fedeltà',
    },
  },
};
