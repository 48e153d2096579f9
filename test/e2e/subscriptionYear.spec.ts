import { CALLABLE_NAME } from '@/core/api/endpoint';
import { SubscriptionScenario } from '@/dev/scenario/subscriptions';
import { expect, test } from './support/fixtures';
import { button, field, getVisibleByTestId, go, text } from './support/phone';
import {
  confirmSubscriptionAction,
  getParticipantCheckbox,
  getSubscriptionCard,
  saveSubscriptionForm,
} from './support/subscriptions';

/** Serves the page's callable requests with the real handlers in this process, whose clock the test controls. */
const routeCallsThroughWorld = (page, person) =>
  page.route(`**/${CALLABLE_NAME}`, async (route) => {
    const { name, input } = route.request().postDataJSON().data;
    await route.fulfill({ json: { result: await person.call({ name }, input) } });
  });

const formatEuros = (cents) => `€${(cents / 100).toFixed(2)}`;

test('a year with a price rise, a dropped member and a pause gives the expected balances', async ({
  world,
  open,
}) => {
  const [anna, ben] = await Promise.all([world.person('Anna'), world.person('Ben')]);
  const group = await world.group(anna, { members: [ben], externals: ['Cleo'] });
  const subscriptions = new SubscriptionScenario(world, group);
  const year = Number(world.today().slice(0, 4)) + 1;
  const page = await open(anna, { path: '/subscriptions' });
  await routeCallsThroughWorld(page, anna);
  const billedCycles = getVisibleByTestId(page, 'billed-cycle');

  /** Waits for the outbox to drain, sets both clocks to `monthAndDay`, and bills this group. */
  async function advanceToDay(monthAndDay) {
    await expect(text(page, 'Pending')).toHaveCount(0);
    world.travelTo(`${year}-${monthAndDay}`);
    await page.clock.setSystemTime(world.server.now());
    await subscriptions.billDueCycles();
  }

  await test.step('15 January: Anna adds Netflix at 13.99 for three people', async () => {
    await advanceToDay('01-15');
    await button(page, 'Add subscription').click();
    await button(page, 'Netflix').click();
    await field(page, 'Amount').fill('13.99');
    await saveSubscriptionForm(page);
    await getSubscriptionCard(page, 'Netflix').click();
    await expect(billedCycles).toHaveCount(1);
  });

  await test.step('1 April: the price rises to 17.99', async () => {
    for (const day of ['02-15', '03-15', '04-01']) await advanceToDay(day);
    await button(page, 'Edit').click();
    await field(page, 'Amount').fill('17.99');
    await saveSubscriptionForm(page);
    await expect(getVisibleByTestId(page, 'price-row')).toHaveText([
      /€17\.99 a month.*15 Apr.*\+€48\.00 a year/,
      /€13\.99 a month.*15 Jan/,
    ]);
  });

  await test.step('20 June: Cleo is dropped', async () => {
    for (const day of ['04-15', '05-15', '06-15', '06-20']) await advanceToDay(day);
    await button(page, 'Edit').click();
    await getParticipantCheckbox(page, 'Cleo').click();
    await saveSubscriptionForm(page);
  });

  await test.step('1 August to 1 October: paused', async () => {
    for (const day of ['07-15', '08-01']) await advanceToDay(day);
    await confirmSubscriptionAction(page, 'Pause subscription', 'Pause');
    for (const day of ['08-15', '09-15', '10-01']) await advanceToDay(day);
    await confirmSubscriptionAction(page, 'Resume subscription', 'Resume');
    for (const day of ['10-15', '11-15', '12-15', '12-31']) await advanceToDay(day);
  });

  await test.step('ten cycles are listed, and a cycle links to its expense and back', async () => {
    await button(page, 'Show 4 more').click();
    await expect(billedCycles).toHaveCount(10);
    await billedCycles.last().click();
    await expect(page).toHaveURL(new RegExp(`/expenses/\\w+_${year}-01-15`));
    await text(page, 'Billed by this subscription').click();
    await expect(text(page, 'Who pays what')).toBeVisible();
  });

  await test.step('balances match the sum of the shares', async () => {
    // 13.99 / 3 = 4.67, 4.66, 4.66 in January to March. 17.99 / 3 = 6.00, 6.00, 5.99 in April to June.
    // 17.99 / 2 = 9.00, 8.99 in July and in October to December.
    const expectedBenDebt = 3 * 466 + 3 * 600 + 4 * 899;
    const expectedCleoDebt = 3 * 466 + 3 * 599;
    await go(page, `/groups/${group.id}?tab=balances`);
    await expect(page.getByTestId('net-Anna')).toHaveText(
      `+${formatEuros(expectedBenDebt + expectedCleoDebt)}`,
    );
    await expect(page.getByTestId('net-Ben')).toHaveText(`−${formatEuros(expectedBenDebt)}`);
    await expect(page.getByTestId('net-Cleo')).toHaveText(`−${formatEuros(expectedCleoDebt)}`);
  });
});
