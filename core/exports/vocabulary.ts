import { LOCALES, type Locale } from '@/core/locale';
import { foldText } from '@/core/text';

/** The columns before the people, in Splitwise's order. */
export const LEADING_COLUMNS = ['date', 'title', 'category', 'cost', 'currency'] as const;

/** The columns after the people. They hold what the nets alone lose, and identify a file as Quotino's. */
export const DETAIL_COLUMNS = [
  'payer',
  'method',
  'shares',
  'note',
  'originalAmount',
  'originalCurrency',
  'rate',
] as const;
export type DetailCells = Record<(typeof DETAIL_COLUMNS)[number], string>;

/** Part of the file format, unlike the texts in `locales/`: changing a term breaks the import of existing exports. */
const TERMS = {
  date: { en: 'Date', it: 'Data', fr: 'Date', es: 'Fecha' },
  title: { en: 'Description', it: 'Descrizione', fr: 'Description', es: 'Descripción' },
  category: { en: 'Category', it: 'Categoria', fr: 'Catégorie', es: 'Categoría' },
  cost: { en: 'Cost', it: 'Importo', fr: 'Montant', es: 'Importe' },
  currency: { en: 'Currency', it: 'Valuta', fr: 'Devise', es: 'Moneda' },
  payer: { en: 'Paid by', it: 'Pagato da', fr: 'Payé par', es: 'Pagado por' },
  method: { en: 'Method', it: 'Metodo', fr: 'Méthode', es: 'Método' },
  note: { en: 'Note', it: 'Nota', fr: 'Note', es: 'Nota' },
  originalAmount: {
    en: 'Original cost',
    it: 'Importo originale',
    fr: 'Montant initial',
    es: 'Importe original',
  },
  originalCurrency: {
    en: 'Original currency',
    it: 'Valuta originale',
    fr: 'Devise initiale',
    es: 'Moneda original',
  },
  rate: { en: 'Exchange rate', it: 'Tasso di cambio', fr: 'Taux de change', es: 'Tipo de cambio' },
  total: { en: 'Total balance', it: 'Saldo totale', fr: 'Solde total', es: 'Saldo total' },
  payment: { en: 'Payment', it: 'Pagamento', fr: 'Paiement', es: 'Pago' },
  openingBalance: { en: 'Opening balance', it: 'Saldo iniziale', fr: 'Solde initial', es: 'Saldo inicial' },

  food: { en: 'Food', it: 'Cibo', fr: 'Repas', es: 'Comida' },
  rent: { en: 'Rent', it: 'Affitto', fr: 'Loyer', es: 'Alquiler' },
  utilities: { en: 'Utilities', it: 'Bollette', fr: 'Charges', es: 'Suministros' },
  transport: { en: 'Transport', it: 'Trasporti', fr: 'Transport', es: 'Transporte' },
  shopping: { en: 'Shopping', it: 'Acquisti', fr: 'Achats', es: 'Compras' },
  entertainment: { en: 'Entertainment', it: 'Svago', fr: 'Loisirs', es: 'Ocio' },
  subscription: { en: 'Subscription', it: 'Abbonamento', fr: 'Abonnement', es: 'Suscripción' },
  other: { en: 'Other', it: 'Altro', fr: 'Autre', es: 'Otros' },

  equal: { en: 'Equal', it: 'Parti uguali', fr: 'Parts égales', es: 'Partes iguales' },
  amounts: { en: 'Amounts', it: 'Importi', fr: 'Montants', es: 'Importes' },
  shares: { en: 'Shares', it: 'Quote', fr: 'Parts', es: 'Partes' },

  paypal: { en: 'PayPal', it: 'PayPal', fr: 'PayPal', es: 'PayPal' },
  revolut: { en: 'Revolut', it: 'Revolut', fr: 'Revolut', es: 'Revolut' },
  satispay: { en: 'Satispay', it: 'Satispay', fr: 'Satispay', es: 'Satispay' },
  iban: { en: 'Bank transfer', it: 'Bonifico', fr: 'Virement', es: 'Transferencia' },
  cash: { en: 'Cash', it: 'Contanti', fr: 'Espèces', es: 'Efectivo' },
} satisfies Record<string, Record<Locale, string>>;

type TermKey = keyof typeof TERMS;

export const getTerm = (key: TermKey, locale: Locale): string => TERMS[key][locale];

/** Returns a function that maps a term in any language to its key among `keys`, ignoring case and accents. */
export function createTermLookup<Key extends TermKey>(keys: readonly Key[]) {
  const keysByTerm = new Map(
    keys.flatMap((key) => LOCALES.map((locale) => [foldText(getTerm(key, locale)), key] as const)),
  );
  return (term: string): Key | undefined => keysByTerm.get(foldText(term));
}
