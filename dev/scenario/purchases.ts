import type { Category } from '@/core/model/expense';
import type { Random } from './random';

/** Title, category, and the least and most that it costs in cents. */
const EVERYDAY: readonly [string, Category, number, number][] = [
  ['Groceries', 'shopping', 2400, 9800],
  ['Market', 'food', 1100, 3600],
  ['Pizza night', 'food', 2800, 5600],
  ['Coffee', 'food', 240, 720],
  ['Bakery', 'food', 320, 940],
  ['Aperitivo', 'entertainment', 2400, 5200],
  ['Cinema', 'entertainment', 1800, 4800],
  ['Taxi', 'transport', 1200, 3400],
  ['Tram tickets', 'transport', 440, 1950],
  ['Cleaning supplies', 'shopping', 600, 2400],
];

export function everydayPurchase(random: Random) {
  const [title, category, least, most] = random.pick(EVERYDAY);
  return { title, category, amountMinor: random.between(least, most) };
}
