import type { Texts } from '../en';

export const privacy: Texts['privacy'] = {
  title: 'Privacy',
  download: {
    title: 'Scarica i miei dati',
    hint: 'Account e movimenti, in un file JSON',
    progress: 'Raccolta dei movimenti: {{entryCount}}',
    failed: 'Impossibile salvare il file. Libera un po’ di spazio e riprova.',
  },
  notice: {
    sections: {
      stored: 'Cosa conserviamo e chi lo vede',
      protection: 'Come proteggiamo i dati',
      recipients: 'Chi altro tratta i dati',
      rights: 'I tuoi diritti',
      operator: 'Titolare del trattamento',
    },
    account: {
      title: 'Il tuo account',
      body: 'Nome, indirizzo e-mail, dati di accesso, lingua, tema, fuso orario e preferenze di notifica. Il tuo nome è visibile ai tuoi gruppi e a chi ha il loro codice d’invito. Gli altri membri non vedono mai la tua e-mail.',
    },
    groups: {
      title: 'Gruppi',
      body: 'Spese, pagamenti, abbonamenti, suggerimenti e nomi che inserisci o importi, e chi ha modificato cosa. Li vedono i membri del gruppo. Chi ne è uscito può ancora scaricare i movimenti che lo riguardano.',
    },
    payouts: {
      title: 'Dati di pagamento',
      body: 'I tuoi nomi utente PayPal, Revolut e Satispay, l’IBAN e l’intestatario, se li aggiungi. Li vedono i membri attuali dei tuoi gruppi, per poterti pagare.',
    },
    cards: {
      title: 'Carte fedeltà',
      body: 'Negozio, codice e colore di ogni carta. Sono visibili a te e ai gruppi con cui le condividi.',
    },
    receipts: {
      title: 'Foto degli scontrini',
      body: 'Le foto che alleghi, senza posizione né dati della fotocamera. Le vedono i membri del gruppo.',
    },
    plan: {
      title: 'Il tuo piano',
      body: 'Quante spese aggiungi ogni mese e, con Pro, il riferimento dell’acquisto nello store e la scadenza. Non vediamo mai la tua carta di pagamento.',
    },
    support: {
      title: 'Messaggi all’assistenza',
      body: 'Quello che ci scrivi, con indirizzo e-mail, lingua, piattaforma e versione dell’app.',
    },
    technical: {
      title: 'Dati tecnici',
      body: 'Un id casuale per ogni dispositivo e un registro delle tue richieste, perché nulla conti due volte. Gli orari dei codici d’invito errati, contro i tentativi a caso. Un token push, se consenti le notifiche.',
    },
    encryption: {
      title: 'Crittografia',
      body: 'I dati sono cifrati in transito e sul tuo telefono. IBAN e codici delle carte vengono cifrati anche prima di essere salvati. Non è crittografia end-to-end: il nostro server può decifrarli per chi è autorizzato a vederli.',
    },
    permissions: {
      title: 'Sul tuo telefono',
      body: 'La fotocamera serve solo a scansionare codici e fotografare scontrini, e Quotino riceve solo le foto che scegli. Non usa mai microfono, posizione o contatti e non vede il tuo volto né la tua impronta. Quando esci, i tuoi dati vengono cancellati dal telefono.',
    },
    hosting: {
      title: 'Hosting',
      body: 'Google Firebase gestisce per noi accesso, database e server, e un fornitore di archiviazione conserva le foto. Registrano gli indirizzi IP per sicurezza. I dati possono essere trattati fuori dall’UE, anche negli Stati Uniti, secondo i loro accordi sul trattamento dei dati.',
    },
    scanner: {
      title: 'Scansione su Android',
      body: 'ML Kit di Google legge i codici direttamente sul telefono. Invia a Google dati di utilizzo e diagnostica, come modello del dispositivo, versione dell’app, un id di installazione, tempi ed errori, ma non l’immagine né il codice.',
    },
    platforms: {
      title: 'Store, notifiche e app di pagamento',
      body: 'Apple o Google gestisce gli acquisti di Pro e recapita le notifiche, il cui testo contiene nomi e importi. Un’app di pagamento riceve il nome utente del beneficiario e l’importo solo quando la apri.',
    },
    purpose: {
      title: 'Perché usiamo i tuoi dati',
      body: 'Per fornirti il servizio che hai richiesto (art. 6.1.b del GDPR) e per mantenerlo sicuro, che è un nostro legittimo interesse (art. 6.1.f). Le analisi delle spese sono calcolate sul tuo telefono. Non facciamo profilazione.',
    },
    retention: {
      title: 'Per quanto li conserviamo',
      body: 'Finché non elimini l’account. I movimenti condivisi, con testi e cronologia, restano poi come “Ex membro” finché il gruppo esiste. La foto di una spesa eliminata sparisce dopo un giorno, una mai allegata dopo 30. I backup dei nostri fornitori possono richiedere 180 giorni.',
    },
    control: {
      title: 'Decidi tu',
      body: 'Nelle Impostazioni puoi correggere o scaricare i tuoi dati, o eliminare l’account. Scrivici per limitarne l’uso, per opporti o per ogni altra richiesta. Puoi anche presentare reclamo all’autorità per la protezione dei dati.',
    },
    contact: 'Scrivici',
    revised: 'Ultimo aggiornamento: {{day}}',
  },
  deletion: {
    sections: {
      groups: 'I tuoi gruppi',
      deleted: 'Cosa viene eliminato',
      kept: 'Cosa resta',
      copy: 'Conserva una copia',
    },
    openBalances: 'Eliminare l’account non regola i saldi. Tocca un gruppo per saldare prima i conti.',
    groupErased: 'Verrà eliminato: sei l’unico membro',
    groupPassed: 'Passa a {{name}}',
    identity: {
      title: 'Il tuo account',
      body: 'Nome, e-mail, dati di pagamento, impostazioni, messaggi all’assistenza e le copie sui tuoi dispositivi.',
    },
    uploads: {
      title: 'Le tue carte e i tuoi scontrini',
      body: 'Anche quelli che hai condiviso con un gruppo.',
    },
    membership: {
      title: 'La tua quota negli abbonamenti',
      body: 'Esci da tutti i gruppi. Gli abbonamenti che hai aggiunto o che paghi vanno in pausa.',
    },
    entries: {
      title: 'Spese e pagamenti condivisi',
      body: 'Mantengono titoli e note, con “Ex membro” al posto del tuo nome, così il saldo di tutti resta uguale.',
    },
    store: {
      title: 'Disdici Pro nello store',
      body: 'Eliminare l’account non interrompe un abbonamento Pro. Se ne hai uno, disdicilo su App Store o Google Play, altrimenti continuerà a rinnovarsi.',
    },
    final: {
      title: 'Non si può annullare',
      body: 'L’account {{email}} verrà eliminato per sempre.',
    },
    unsent_one: '{{count}} modifica non è stata inviata e andrà persa.',
    unsent_other: '{{count}} modifiche non sono state inviate e andranno perse.',
    confirmLabel: 'Scrivi {{word}} per confermare',
    confirm: 'Elimina il mio account',
    done: 'Il tuo account è stato eliminato.',
  },
};
