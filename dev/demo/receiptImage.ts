import sharp from 'sharp';
import type { ExpenseFields } from '@/core/model/expense';
import { formatPlain } from '@/core/money/format';
import { splitByUnits } from '@/core/split/units';
import { seededRandom } from '../scenario/random';

interface Shop {
  name: string;
  address: string;
  items: string[];
}

const SUPERMARKET: Shop = {
  name: 'ALIMENTARI DARSENA',
  address: 'Via dei Tigli 14, Milano',
  items: [
    'Pasta di semola',
    'Pomodori',
    'Mozzarella',
    'Olio extravergine',
    'Caffè macinato',
    'Uova x6',
    'Basilico',
  ],
};

/** Fictional shops, by the title of the demo expense. */
export const SHOPS: Record<string, Shop> = {
  Groceries: SUPERMARKET,
  Market: {
    name: 'FRUTTA E VERDURA',
    address: 'Mercato, banco 22',
    items: ['Arance', 'Carciofi', 'Radicchio', 'Pere', 'Finocchi'],
  },
  'Pizza night': {
    name: 'PIZZERIA LA CHIUSA',
    address: 'Vicolo del Forno 3, Milano',
    items: ['Margherita', 'Diavola', 'Quattro formaggi', 'Ortolana', 'Bibite'],
  },
  Aperitivo: {
    name: 'BAR DEL PONTE',
    address: 'Alzaia Vecchia 8, Milano',
    items: ['Spritz x2', 'Negroni', 'Analcolico', 'Tagliere'],
  },
  'Airport taxi': { name: 'TÁXIS DO TEJO', address: 'Lisboa', items: ['Percurso', 'Tempo', 'Bagagem'] },
  'Fado dinner': {
    name: 'TASCA DA GUITARRA',
    address: 'Beco das Violas 5, Lisboa',
    items: ['Petiscos', 'Bacalhau x2', 'Polvo', 'Arroz de marisco', 'Vinho verde', 'Sobremesas'],
  },
  'Day in Sintra': {
    name: 'BILHETEIRA DA SERRA',
    address: 'Sintra',
    items: ['Palácio x4', 'Jardins x4', 'Autocarro x4'],
  },
};

const TABLE_COLOURS = ['#8A6547', '#4C5560', '#B08D62', '#5B4636', '#6F7D6B'];
const [WIDTH, HEIGHT] = [1200, 1600];
const [PAPER_LEFT, PAPER_WIDTH, PAPER_TOP] = [200, 800, 90];
const [TEXT_LEFT, TEXT_RIGHT] = [260, 940];
const FIRST_ITEM_Y = 500;
const LINE_HEIGHT = 62;

const drawCentredText = (y: number, text: string, attributes = '') =>
  `<text x="${WIDTH / 2}" y="${y}" text-anchor="middle" ${attributes}>${text}</text>`;

const drawAmountLine = (y: number, label: string, amountMinor: number, attributes = '') =>
  `<g ${attributes}><text x="${TEXT_LEFT}" y="${y}">${label}</text>
   <text x="${TEXT_RIGHT}" y="${y}" text-anchor="end">${formatPlain(amountMinor, 'EUR', 'it')}</text></g>`;

const drawRule = (y: number) =>
  `<path d="M${TEXT_LEFT} ${y}H${TEXT_RIGHT}" stroke="#55524C" stroke-width="3" stroke-dasharray="14 9"/>`;

/** Draws a till receipt on a table as a 1200 x 1600 JPEG. Its lines add up to `amountMinor`. */
export function drawReceipt({
  title,
  amountMinor,
  date,
}: Pick<ExpenseFields, 'title' | 'amountMinor' | 'date'>) {
  const { name, address, items } = SHOPS[title] ?? SUPERMARKET;
  const random = seededRandom(amountMinor);
  const prices = splitByUnits(
    amountMinor,
    items.map(() => random.between(5, 12)),
  );
  const totalY = FIRST_ITEM_Y + items.length * LINE_HEIGHT + 70;
  const paper = `M${PAPER_LEFT} ${PAPER_TOP}h${PAPER_WIDTH}V${totalY + 470}${'l-20 16l-20 -16'.repeat(PAPER_WIDTH / 40)}z`;
  const barWidths = Array.from({ length: 60 }, () => 4 * random.between(1, 3));

  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <linearGradient id="light" x2="1" y2="1">
      <stop stop-color="#FFF" stop-opacity="0.1"/><stop offset="1" stop-opacity="0.22"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="${random.pick(TABLE_COLOURS)}"/>
    <g transform="rotate(${random.between(0, 50) / 10 - 2.5} 600 800)" font-family="monospace" font-size="36" fill="#2B2A28">
      <path d="${paper}" transform="translate(10 14)" fill="#000" opacity="0.25"/>
      <path d="${paper}" fill="#FBF9F3"/>
      ${drawCentredText(220, name, 'font-size="54" font-weight="bold"')}
      ${drawCentredText(285, address, 'font-size="32"')}
      ${drawCentredText(360, `${date.split('-').reverse().join('/')} ${random.between(10, 21)}:${random.between(10, 59)}`)}
      ${drawRule(420)}
      ${items.map((item, index) => drawAmountLine(FIRST_ITEM_Y + index * LINE_HEIGHT, item, prices[index] ?? 0)).join('')}
      ${drawRule(totalY - 85)}
      ${drawAmountLine(totalY, 'TOT. EUR', amountMinor, 'font-size="56" font-weight="bold"')}
      ${drawAmountLine(totalY + 75, 'POS', amountMinor)}
      ${drawRule(totalY + 130)}
      <path d="M340 ${totalY + 250}H860" stroke="#2B2A28" stroke-width="120" stroke-dasharray="${barWidths.join(' ')}"/>
      ${drawCentredText(totalY + 370, `N. ${random.between(1000, 9999)}-${random.between(1000, 9999)}`)}
    </g>
    <rect width="100%" height="100%" fill="url(#light)"/>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 70 }).toBuffer();
}
