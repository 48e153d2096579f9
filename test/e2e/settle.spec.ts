import { buildOwnPayoutsCommand, SAMPLE_IBANS } from '@/dev/demo/payouts';
import { decodeBarcode } from './support/barcodes';
import { expect, test } from './support/fixtures';
import { setAirplaneMode } from './support/network';
import {
  button,
  field,
  getRadio,
  go,
  heading,
  rawStorage,
  restartApp,
  setSwitches,
  sheet,
  text,
} from './support/phone';
import { createDebt, getNet, getSettlePath, stubExternalLinks } from './support/settle';

test('a partial payment by PayPal is recorded only when the payer confirms it', async ({ world, open }) => {
  const { anna, bruno, group } = await createDebt(world);
  await bruno.run(buildOwnPayoutsCommand({ payPalHandle: 'bruno' }));
  const page = await open(anna, { path: getSettlePath(group, anna, bruno) });
  const listOpenedUrls = await stubExternalLinks(page);

  await test.step('the amount goes up to the debt', async () => {
    await field(page, 'Amount').fill('20,01');
    await expect(text(page, 'You can settle up to €20.00 here.')).toBeVisible();
    await expect(button(page, 'Mark as paid')).toBeDisabled();
    await field(page, 'Amount').fill('12,50');
    await expect(text(page, '€7.50 will still be owed')).toBeVisible();
  });

  await test.step('an app without a handle is disabled with the reason', async () => {
    await expect(getRadio(page, 'Revolut Bruno hasn’t added it')).toBeDisabled();
  });

  await test.step('opening the link records nothing', async () => {
    await button(page, 'Open PayPal').click();
    await expect(heading(page, 'Was it paid?')).toBeVisible();
    expect(await listOpenedUrls()).toEqual(['https://paypal.me/bruno/12.50EUR']);
    expect(await group.rows('settlements')).toEqual([]);
  });

  await test.step('the question is asked again after a restart', async () => {
    await expect.poll(() => rawStorage(page)).toContain('/handoff');
    await restartApp(page, '/');
    await button(page, 'Yes, mark as paid').click();
    await expect
      .poll(() => group.rows('settlements'))
      .toMatchObject([{ amountMinor: 1250, method: 'paypal' }]);
  });
});

test('a matching payment that arrives while the form is open is not recorded twice', async ({
  world,
  open,
}) => {
  const { anna, bruno, group, balancesPath } = await createDebt(world);
  const page = await open(anna, { path: balancesPath });
  await button(page, /^Settle: /).click();
  await field(page, 'Amount').waitFor();

  await group.pay(bruno, anna, bruno, 2000);
  await expect(text(page, /^This debt is no longer listed/)).toBeVisible();
  await button(page, 'Mark as paid').click();
  await button(page, 'Yes, it’s the same one').click();
  await expect(getNet(page, 'Anna')).toHaveText('€0.00');
});

test('a payment that the server refused is corrected in the form', async ({ world, open }) => {
  const anna = await world.person('Anna');
  const group = await world.group(anna, { externals: ['Pablo'] });
  const page = await open(anna, { path: `/groups/${group.id}/payments/new` });
  await field(page, 'Amount').fill('8');
  await setSwitches(page, { offline: true });
  await button(page, 'Record payment').click();
  const { seq } = await group.read();
  await world.patch(`groups/${group.id}`, { currency: 'GBP', seq: seq + 1 });
  await setSwitches(page, { offline: false });

  await go(page, '/attention');
  await button(page, /^Fix/).click();
  await expect(field(page, 'Amount')).toHaveValue('8.00');
  await field(page, 'Amount').fill('7');
  await expect(text(page, '+£7.00')).toBeVisible();
  await button(page, 'Record payment').click();
  await expect.poll(() => group.nets()).toEqual({ Anna: 700, Pablo: -700 });
  await expect(button(page, /^Fix/)).toBeHidden();
});

test('details saved in Settings let a fellow member settle by bank transfer while offline', async ({
  world,
  open,
}) => {
  const { anna, bruno, group } = await createDebt(world);

  await test.step('Bruno corrects a mistyped IBAN and saves', async () => {
    const page = await open(bruno, { path: '/settings' });
    await text(page, 'Add your IBAN').click();
    await field(page, 'Revolut').fill('https://revolut.me/bruno7');
    await field(page, 'Account holder').fill('Bruno Neri');
    await field(page, 'IBAN').fill('de89 3704 0044 0532 0130 01');
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toContainText('This IBAN has a typo.');
    await expect(field(page, 'IBAN')).toHaveValue('de89 3704 0044 0532 0130 01');
    await field(page, 'IBAN').fill('de89 3704 0044 0532 0130 00');
    await button(page, 'Save').click();
    await expect(text(page, 'DE89 •••• 3000')).toBeVisible();
  });

  const page = await open(anna, { path: getSettlePath(group, anna, bruno), deviceScaleFactor: 2 });

  await test.step('Anna’s phone stores the details encrypted', async () => {
    await expect(text(page, '@bruno7')).toBeVisible();
    await expect.poll(() => rawStorage(page)).toContain('/payouts');
    await expect.poll(() => rawStorage(page)).toContain(group.id);
    expect(await rawStorage(page)).not.toContain(SAMPLE_IBANS.DE);
  });

  await test.step('after an offline restart, the QR code holds the transfer', async () => {
    await setAirplaneMode(page, true);
    await restartApp(page);
    await getRadio(page, 'Bank transfer').click();
    await button(page, 'QR code').click();
    const image = await page.getByRole('img', { name: 'SEPA QR code' }).screenshot();
    expect(await decodeBarcode(image, 'qr')).toBe(
      `BCD\n002\n1\nSCT\n\nBruno Neri\n${SAMPLE_IBANS.DE}\nEUR20.00\n\n\nQuotino - Flat`,
    );
  });

  await test.step('returning to the app after copying the IBAN asks whether it was paid', async () => {
    await sheet(page).getByLabel('Close').click();
    await button(page, 'Copy IBAN').click();
    await expect(text(page, 'IBAN copied')).toBeVisible();
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await button(page, 'Yes, mark as paid').click();
    await expect(text(page, 'Payment recorded. Everyone is settled up.')).toBeVisible();
  });
});
