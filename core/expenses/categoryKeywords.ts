import type { Locale } from '@/core/locale';
import type { Category } from '@/core/model/expense';

/** Space-separated words, in lower case and without accents. A plural in `-s` also matches its singular. */
export const CATEGORY_KEYWORDS: Partial<Record<Category, Record<Locale | 'brands', string>>> = {
  food: {
    en: 'bakery bar barbecue bbq beer breakfast brunch burger cake coffee dinner drink food groceries grocery kebab lunch market meal milk noodles pasta picnic pizza pub ramen restaurant sandwich snack supermarket sushi takeaway wine',
    it: 'alimentari aperitivo birra birre caffe cena colazione frutta gelato mercato osteria panetteria panini pizze pizzeria pranzo ristorante spesa supermercato trattoria vino',
    fr: 'apero biere boisson boulangerie cafe courses croissant dejeuner diner epicerie fondue fromage glace marche raclette repas resto supermarche vin',
    es: 'almuerzo bebida bocadillo cerveza comida compra desayuno fruta helado mercado merienda paella panaderia restaurante supermercado tapas',
    brands:
      'aldi auchan carrefour conad coop deliveroo esselunga glovo leclerc lidl mcdonald mercadona migros monoprix sainsbury starbucks tesco',
  },
  rent: {
    en: 'accommodation apartment camping chalet deposit hostel hotel landlord mortgage rent',
    it: 'affitto albergo alloggio appartamento campeggio caparra cauzione condominio mutuo ostello',
    fr: 'appartement auberge caution gite hebergement logement loyer',
    es: 'albergue alojamiento alquiler apartamento fianza hipoteca hostal',
    brands: 'airbnb vrbo',
  },
  utilities: {
    en: 'broadband electric electricity energy gas heating internet phone utilities water wifi',
    it: 'acqua bolletta bollette elettricita fibra luce rifiuti riscaldamento tari telefono',
    fr: 'charges chauffage eau electricite fibre gaz telephone',
    es: 'agua basura calefaccion electricidad luz suministro',
    brands: 'edf endesa enel engie fastweb iberdrola iliad movistar vodafone',
  },
  transport: {
    en: 'airport bike bus cab car diesel ferry flight fuel metro parking petrol rail scooter shinkansen subway taxi toll train tram',
    it: 'aereo aeroporto auto autobus autostrada benzina funivia noleggio parcheggio pedaggio traghetto treni treno voli volo',
    fr: 'aeroport autoroute avion carburant essence navette peage telepherique velo voiture vol',
    es: 'aeropuerto aparcamiento bici coche gasolina peaje teleferico tranvia tren vuelo',
    brands:
      'blablacar bolt cabify easyjet flixbus hertz italo renfe ryanair sncf tgv trenitalia uber vueling',
  },
  shopping: {
    en: 'cleaning clothes detergent furniture gift pharmacy shoes shopping souvenir supplies toilet toiletries',
    it: 'acquisti detersivi detersivo farmacia mobili regali regalo scarpe vestiti',
    fr: 'achat cadeau cadeaux chaussures lessive meuble pharmacie vetement',
    es: 'compras detergente limpieza mueble ropa zapatos',
    brands: 'amazon decathlon ebay fnac ikea primark zara',
  },
  entertainment: {
    en: 'bowling cinema club concert festival game karaoke movie museum party ski spa theater theatre tour zoo',
    it: 'concerto discoteca festa gita mostra museo partita sci skipass spettacolo teatro terme',
    fr: 'cine expo fete jeu jeux musee piscine soiree spectacle visite',
    es: 'concierto entradas espectaculo esqui excursion fiesta juego partido pelicula',
    brands: 'disneyland eventbrite ticketmaster ticketone',
  },
  subscription: {
    en: 'gym membership subscription',
    it: 'abbonamento palestra',
    fr: 'abonnement',
    es: 'abono gimnasio suscripcion',
    brands: 'audible dazn deezer disney dropbox hbo icloud netflix spotify youtube',
  },
};

/** Phrases whose category differs from that of their first word. */
export const CATEGORY_PHRASES: readonly [phrase: string, category: Category][] = [
  ['uber eats', 'food'],
  ['ice cream', 'food'],
  ['amazon prime', 'subscription'],
  ['gas station', 'transport'],
  ['alquiler coche', 'transport'],
  ['alquiler de coche', 'transport'],
  ['alquiler del coche', 'transport'],
];
