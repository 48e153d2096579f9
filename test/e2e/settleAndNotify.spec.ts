import { buildOwnPayoutsCommand, SAMPLE_IBANS } from '@/dev/demo/payouts';
import { expect, test } from './support/fixtures';
import { enableNotifications, getNotification, listReceivedPushes } from './support/notifications';
import { button, field, getRadio, go, heading, text } from './support/phone';
import { createDebt, getNet, readClipboard } from './support/settle';

test('check 8: A settles 20.00 with B by IBAN, both balances are 0 and B is notified', async ({
  world,
  open,
}) => {
  const { anna, bruno, group, balancesPath } = await createDebt(world);
  await bruno.run(buildOwnPayoutsCommand({ iban: SAMPLE_IBANS.DE }));
  const [annaPage, brunoPage] = await Promise.all(
    [anna, bruno].map(async (person) => {
      const page = await open(person);
      await enableNotifications(page, world, person);
      await go(page, balancesPath);
      return page;
    }),
  );

  await test.step('Anna owes Bruno 20.00', async () => {
    await expect(getNet(brunoPage, 'Anna')).toHaveText('−€20.00');
    await button(annaPage, 'Settle: You owe Bruno €20.00').click();
    await expect(field(annaPage, 'Amount')).toHaveValue('20.00');
  });

  await test.step('she copies his IBAN and marks the debt as paid', async () => {
    await getRadio(annaPage, 'Bank transfer').click();
    await expect(text(annaPage, 'DE89 3704 0044 0532 0130 00')).toBeVisible();
    await button(annaPage, 'Copy IBAN').click();
    await expect.poll(() => readClipboard(annaPage)).toBe(SAMPLE_IBANS.DE);
    await button(annaPage, 'Mark as paid').click();
  });

  await test.step('both balances are 0 on both phones', async () => {
    for (const page of [annaPage, brunoPage]) {
      await expect(getNet(page, 'Anna')).toHaveText('€0.00');
      await expect(getNet(page, 'Bruno')).toHaveText('€0.00');
      await expect(heading(page, 'All settled')).toBeVisible();
    }
    expect(await group.rows('settlements')).toMatchObject([{ amountMinor: 2000, method: 'iban' }]);
  });

  await test.step('Bruno receives a push and Anna does not', async () => {
    await expect(getNotification(brunoPage)).toHaveText('🏠 Flat Anna paid you €20.00 Bank transfer');
    expect(await listReceivedPushes(annaPage)).toEqual([]);
  });

  await test.step('tapping it opens the payment', async () => {
    const [settlement] = await group.rows('settlements');
    await getNotification(brunoPage).click();
    await expect(brunoPage).toHaveURL(`/groups/${group.id}/payments/${settlement.id}`);
  });
});
