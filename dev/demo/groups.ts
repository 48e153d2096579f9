import { compare } from '@/core/collections';
import { addDays, addMonths, dayInMonth, monthOf } from '@/core/days/day';
import type { ExpensePlan, ScenarioGroup } from '../scenario/group';
import type { Person } from '../scenario/person';
import { everydayPurchase } from '../scenario/purchases';
import { seededRandom } from '../scenario/random';
import type { World } from '../scenario/world';
import { DEMO_PEOPLE } from './people';

const MONTHS_OF_HISTORY = 12;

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

/** A flat with a year of history and a weekend away. Sam is in no group, as a new user would be. */
export async function seedGroups(world: World): Promise<Demo> {
  const today = world.today();
  const firstMonth = addMonths(monthOf(today), -MONTHS_OF_HISTORY);
  const create = ({ name, ...options }: (typeof DEMO_PEOPLE)[number]) => world.person(name, options);

  world.travelTo(`${firstMonth}-01`);
  const [first, second, third, fourth] = DEMO_PEOPLE;
  const [giulia, marco, lea] = await Promise.all([
    create(first),
    create(second),
    create(third),
    create(fourth),
  ]);
  const flat = await world.group(giulia, {
    name: 'Casa Navigli',
    icon: '🏠',
    members: [marco, lea],
    externals: ['Pablo'],
  });

  const random = seededRandom(7);
  for (let month = firstMonth; month <= monthOf(today); month = addMonths(month, 1)) {
    const on = (date: number) => dayInMonth(month, date);
    const plans: (ExpensePlan & { by: Person; date: string })[] = [
      { by: giulia, date: on(1), title: 'Rent', category: 'rent', amountMinor: 146_000 },
      {
        by: marco,
        date: on(4),
        title: 'Electricity',
        category: 'utilities',
        amountMinor: random.between(8400, 13_200),
      },
      ...Array.from({ length: 9 }, (_, i) => ({
        by: random.pick([giulia, marco, lea]),
        date: on(1 + 3 * i + random.below(3)),
        ...everydayPurchase(random),
      })),
    ];
    for (const { by, ...plan } of plans
      .filter(({ date }) => date <= today)
      .sort((a, b) => compare(a.date, b.date))) {
      world.travelTo(plan.date);
      await flat.addExpense(by, plan);
      if (plan.category === 'rent') await flat.settleAll(giulia);
    }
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
