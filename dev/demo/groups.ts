import { listMonths } from '@/core/analytics/trend';
import { compare } from '@/core/collections';
import { addDays, addMonths, dayInMonth, monthOf, type Day, type Month } from '@/core/days/day';
import type { ExpensePlan, ScenarioGroup } from '../scenario/group';
import type { Person } from '../scenario/person';
import { everydayPurchase } from '../scenario/purchases';
import { seededRandom, type Random } from '../scenario/random';
import type { World } from '../scenario/world';
import { DEMO_PEOPLE } from './people';

const MONTHS_OF_HISTORY = 12;
const COFFEE_DAYS_AGO = [1, 2, 7, 11, 14, 18, 22, 26];
const ONE_OFF_EXPENSES: readonly (ExpensePlan & { monthsAgo: number; dayOfMonth: number })[] = [
  { monthsAgo: 9, dayOfMonth: 13, title: 'Washing machine', category: 'shopping', amountMinor: 42_900 },
  { monthsAgo: 6, dayOfMonth: 19, title: 'Sofa', category: 'shopping', amountMinor: 69_900 },
  { monthsAgo: 3, dayOfMonth: 27, title: 'Plumber', category: 'other', amountMinor: 24_000 },
  { monthsAgo: 0, dayOfMonth: 1, title: 'Concert tickets', category: 'entertainment', amountMinor: 12_800 },
];

export interface Demo {
  world: World;
  giulia: Person;
  marco: Person;
  lea: Person;
  /** Giulia, Marco, Léa, and Pablo without an account. */
  flat: ScenarioGroup;
  /** Marco, Giulia, and three friends without accounts. */
  trip: ScenarioGroup;
}

type Flatmates = readonly [giulia: Person, marco: Person, lea: Person];
type DatedPlan = ExpensePlan & { owner: Person; date: Day };

function planMonth(flatmates: Flatmates, month: Month, random: Random): DatedPlan[] {
  const [giulia, marco, lea] = flatmates;
  const firstDay = dayInMonth(month, 1);
  return [
    { owner: giulia, date: firstDay, title: 'Rent', category: 'rent', amountMinor: 146_000 },
    // Gives entertainment a baseline from the first day, so that its tip can appear on any day.
    {
      owner: lea,
      date: firstDay,
      title: 'Cinema',
      category: 'entertainment',
      amountMinor: random.between(2800, 4000),
    },
    {
      owner: marco,
      date: dayInMonth(month, 4),
      title: 'Electricity',
      category: 'utilities',
      amountMinor: random.between(8400, 19_200),
    },
    ...Array.from({ length: 8 }, (_, index) => ({
      owner: random.pick(flatmates),
      date: dayInMonth(month, 2 + 3 * index + random.below(4)),
      ...everydayPurchase(random),
    })),
  ];
}

/** Returns the flat's expenses up to `today`, oldest first. */
function planFlatHistory(flatmates: Flatmates, today: Day): DatedPlan[] {
  const random = seededRandom(7);
  const months = listMonths(monthOf(today), MONTHS_OF_HISTORY + 1);
  const regularPlans = months.flatMap((month) => planMonth(flatmates, month, random));
  const oneOffPlans = ONE_OFF_EXPENSES.map(({ monthsAgo, dayOfMonth, ...plan }) => ({
    ...plan,
    owner: random.pick(flatmates),
    date: dayInMonth(addMonths(monthOf(today), -monthsAgo), dayOfMonth),
  }));
  const coffeePlans = COFFEE_DAYS_AGO.map<DatedPlan>((daysAgo) => ({
    owner: random.pick(flatmates),
    date: addDays(today, -daysAgo),
    title: 'Coffee',
    category: 'food',
    amountMinor: 10 * random.between(48, 96),
  }));
  return [...regularPlans, ...oneOffPlans, ...coffeePlans]
    .filter(({ date }) => date <= today)
    .sort((a, b) => compare(a.date, b.date));
}

/** Seeds a flat with a year of history and a weekend trip. Sam stays without a group, like a new user. */
export async function seedGroups(world: World): Promise<Demo> {
  const today = world.today();
  const firstMonth = addMonths(monthOf(today), -MONTHS_OF_HISTORY);
  const createPerson = ({ name, ...options }: (typeof DEMO_PEOPLE)[number]) => world.person(name, options);

  world.travelTo(`${firstMonth}-01`);
  const [first, second, third, fourth] = DEMO_PEOPLE;
  const [giulia, marco, lea] = await Promise.all([
    createPerson(first),
    createPerson(second),
    createPerson(third),
    createPerson(fourth),
  ]);
  const flat = await world.group(giulia, {
    name: 'Casa Navigli',
    icon: '🏠',
    members: [marco, lea],
    externals: ['Pablo'],
  });

  for (const { owner, ...plan } of planFlatHistory([giulia, marco, lea], today)) {
    world.travelTo(plan.date);
    await flat.addExpense(owner, plan);
    if (plan.category === 'rent') await flat.settleAll(giulia);
  }

  world.travelTo(addDays(today, -6));
  const trip = await world.group(marco, {
    name: 'Lisbon weekend',
    icon: '✈️',
    members: [giulia],
    externals: ['Inês', 'Tom', 'Noor'],
  });
  await trip.addExpense(marco, { title: 'Apartment in Alfama', category: 'rent', amountMinor: 42_000 });
  await trip.addExpense(giulia, { title: 'Airport taxi', category: 'transport', amountMinor: 2800 });
  world.travelTo(addDays(today, -5));
  await trip.addExpense(marco, {
    title: 'Fado dinner',
    category: 'food',
    amountMinor: 18_750,
    payer: 'Inês',
  });
  await trip.addExpense(giulia, {
    title: 'Day in Sintra',
    category: 'entertainment',
    amountMinor: 9600,
    among: [marco, giulia, 'Tom', 'Noor'],
  });

  world.travelTo(null);
  return { world, giulia, marco, lea, flat, trip };
}
