import { getParkedItem } from './support/activity';
import { addExpense, createTrio } from './support/expenses';
import { expect, test } from './support/fixtures';
import { createGroup } from './support/groups';
import { button, go, heading, setSwitches, sheet } from './support/phone';
import { createDebt, getSettlePath } from './support/settle';

async function reconnectAndOpenList(page) {
  await setSwitches(page, { offline: false });
  await button(page, '1 change needs attention').click();
}

test('an expense stays readable after its group is lost, until it is discarded', async ({ world, open }) => {
  const { anna, ben, group, path } = await createTrio(world);
  const page = await open(ben, { path });
  await expect(button(page, 'Add expense')).toBeVisible();
  await setSwitches(page, { offline: true });
  await addExpense(page, { amount: '12,50', title: 'Taxi', note: 'To the airport' });
  await anna.run({ type: 'person.remove', groupId: group.id, participantId: group.idOf(ben) });
  await reconnectAndOpenList(page);

  await expect(getParkedItem(page)).toContainText(
    /New expense · Flat.*Taxi.*€12\.50.*To the airport.*no longer in this group/s,
  );
  await button(page, 'Discard').click();
  await button(sheet(page), 'Discard').click();
  await expect(heading(page, 'Nothing needs attention')).toBeVisible();
});

test('a group over the free limit is saved with its expense after an upgrade', async ({ world, open }) => {
  const anna = await world.person('Anna');
  const page = await open(anna);
  await expect(button(page, 'New group')).toBeVisible();
  await setSwitches(page, { offline: true });
  const groupId = await createGroup(page, { name: 'Lisbon', externals: ['Pablo'] });
  await addExpense(page, { amount: '20', title: 'Taxi' });
  await world.group(anna);
  await reconnectAndOpenList(page);

  await expect(getParkedItem(page)).toContainText(
    '1 later change is waiting for this one.New expense · Taxi',
  );
  await button(page, 'See Pro').click();
  await expect(page).toHaveURL(/paywall\?gate=groups/);
  await page.goBack();
  await world.patch(`users/${anna.userId}`, { plan: 'pro', proUntil: Date.now() + 3_600_000 });
  await expect(getParkedItem(page)).toContainText('You have Pro now');
  await button(page, 'Retry').click();

  await expect
    .poll(() => world.query({ collection: 'expenses', where: [['groupId', '==', groupId]] }))
    .toMatchObject([{ title: 'Taxi' }]);
});

test('a payment recorded on two phones counts once after it is confirmed as the same', async ({
  world,
  open,
}) => {
  const { anna, bruno, group } = await createDebt(world);
  const page = await open(anna, { path: getSettlePath(group, anna, bruno) });
  await expect(button(page, 'Mark as paid')).toBeVisible();
  await setSwitches(page, { offline: true });
  await button(page, 'Mark as paid').click();
  await expect(button(page, 'Mark as paid')).toBeHidden();
  await group.pay(bruno, anna, bruno, 2000);
  await setSwitches(page, { offline: false });
  await go(page, '/attention');

  await expect(getParkedItem(page)).toContainText('Bruno already recorded €20.00');
  await button(page, 'Yes, count it once').click();
  await expect(heading(page, 'Nothing needs attention')).toBeVisible();
  expect(await group.rows('settlements')).toHaveLength(1);
});
