import { buildOwnPayoutsCommand, SAMPLE_IBANS } from '@/dev/demo/payouts';
import { button, field, getRadio, getVisibleByTestId, go, sheet, text } from '../e2e/support/phone';
import { getSettlePath, stubExternalLinks } from '../e2e/support/settle';
import { tour } from './capture';

async function createFlat(world) {
  const [giulia, marco, lea] = await Promise.all(
    ['Giulia', 'Marco', 'Léa'].map((name) => world.person(name, { pro: true })),
  );
  const group = await world.group(giulia, {
    name: 'Casa Navigli',
    members: [marco, lea],
    externals: ['Pablo'],
  });
  await group.addExpense(marco, { title: 'Electricity', category: 'utilities', amountMinor: 31_200 });
  await group.addExpense(giulia, {
    title: 'Airport taxi',
    category: 'transport',
    amountMinor: 18_800,
    payer: 'Pablo',
  });
  await group.addExpense(giulia, { amountMinor: 2640 });
  await group.addExpense(marco, { title: 'Deposit', category: 'rent', amountMinor: 2000, refund: true });
  const paymentId = await group.pay(giulia, giulia, marco, 1000);
  await marco.run(
    buildOwnPayoutsCommand({
      payPalHandle: 'marcoferri',
      satispayPhoneTag: 'marcof',
      iban: SAMPLE_IBANS.IT,
      ibanHolder: 'Marco Ferri',
    }),
  );
  return { giulia, marco, lea, group, paymentId, groupPath: `/groups/${group.id}` };
}

tour('balances', async ({ world, open, shot, t }) => {
  const { giulia, marco, group, paymentId, groupPath } = await createFlat(world);
  const longName = 'Maria Antonietta Della Rovere-Sforza';
  const largeGroup = await world.group(marco, { name: 'Palazzo', externals: [longName, 'Bo'] });
  await largeGroup.addExpense(marco, { amountMinor: 100_000_000, payer: longName });

  const page = await open(marco, { path: `${groupPath}?tab=balances` });
  await page.getByTestId('net-Marco').waitFor();
  await shot(page, 'creditor');
  await page.getByTestId('net-Giulia').click();
  await page.getByTestId('total-net').waitFor();
  await shot(page, 'statement');
  await getVisibleByTestId(page, 'entry-row').last().scrollIntoViewIfNeeded();
  await shot(page, 'statement-lines');
  await go(page, `${groupPath}/payments/${paymentId}`);
  await shot(page, 'payment');

  await go(page, `/groups/${largeGroup.id}?tab=balances`);
  await shot(page, 'debtor');
  await button(page, t('balances.recordPayment')).click();
  await field(page, t('common.amount')).fill('400000');
  await text(page, t('settle.record.choosePerson')).click();
  await sheet(page).getByText(longName).click();
  await shot(page, 'record');
  await button(page, t('settle.record.save', { count: 1 })).click();
  await largeGroup.settleAll(marco);
  await page.getByTestId('net-Bo').click();
  await shot(page, 'statement-large');

  await group.settleAll(giulia);
  await go(page, `${groupPath}?tab=balances`);
  await text(page, t('balances.allSettledHint')).waitFor();
  await shot(page, 'settled');
});

tour('settle', async ({ world, open, shot, t }) => {
  const { giulia, marco, lea, group, paymentId, groupPath } = await createFlat(world);
  const page = await open(giulia, { path: getSettlePath(group, lea, marco) });
  await stubExternalLinks(page);
  await text(page, '@marcoferri').waitFor();
  await shot(page, 'methods');
  await field(page, t('common.amount')).fill('50');
  await getRadio(page, t('common.method.iban')).click();
  await page.waitForTimeout(500);
  await shot(page, 'iban');
  await button(page, t('settle.qr.show')).click();
  await shot(page, 'qr');
  await sheet(page).getByLabel(t('common.close')).click();
  await button(page, t('settle.openApp', { app: 'PayPal' })).click();
  await shot(page, 'returned');

  await group.pay(marco, lea, marco, 5000);
  await page.getByText(t('settle.debtChanged').slice(0, 20)).waitFor();
  await button(page, t('settle.returned.yes')).click();
  await shot(page, 'duplicate');
  await button(page, t('settle.duplicate.same')).click();

  await go(page, getSettlePath(group, giulia, 'Pablo'));
  await shot(page, 'external');
  await button(page, t('settle.addIban')).click();
  await shot(page, 'external-iban');
  await sheet(page).getByLabel(t('common.close')).click();

  await go(page, '/account/payouts');
  await field(page, 'PayPal').fill('https://paypal.me/giuliaconti');
  await field(page, 'IBAN').fill('IT60 X054 2811 1010 0000 0123 457');
  await button(page, t('common.save')).click();
  await shot(page, 'payouts');
  await field(page, 'IBAN').fill(SAMPLE_IBANS.IT);
  await button(page, t('common.save')).click();
  await text(page, t('settle.payouts.saved')).waitFor();
  await go(page, '/settings');
  await text(page, 'IT60 •••• 3456').scrollIntoViewIfNeeded();
  await shot(page, 'settings');

  await go(page, getSettlePath(group, marco, lea));
  await shot(page, 'no-debt');
  await go(page, `${groupPath}/payments/${paymentId}`);
  await button(page, t('settle.detail.undo')).click();
  await shot(page, 'undo');
});
