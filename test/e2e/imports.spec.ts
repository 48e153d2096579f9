import { readFile } from 'node:fs/promises';
import { groupsOf } from '@/core/store/queries';
import {
  generateSplitwiseCsv,
  rewriteDates,
  SPLITWISE_CSV,
  TWO_CURRENCY_CSV,
} from '../support/importFixtures';
import { expect, test } from './support/fixtures';
import { acceptClaim, getGroupBalance, joinGroup, waitForGroupScreen } from './support/groups';
import { interceptEndpoint, pickFile } from './support/imports';
import { tolerate } from './support/network';
import { button, getRadio, heading, text } from './support/phone';

async function importAndOpenGroup(page) {
  await button(page, 'Import').click();
  await button(page, 'Open group').click();
  return waitForGroupScreen(page);
}

test('a second person takes over their history in an imported group', async ({ world, open }) => {
  const [annaPage, benPage] = await Promise.all(
    ['Annie', 'Ben'].map(async (name) => open(await world.person(name))),
  );

  await test.step('the preview shows the balances', async () => {
    await button(annaPage, /^Import a group/).click();
    await pickFile(annaPage, SPLITWISE_CSV);
    await expect(getRadio(annaPage, 'Benoît')).toContainText('−€315.50');
    await expect(text(annaPage, 'Every balance matches the file’s own totals.')).toBeVisible();
  });

  await test.step('the importer must say who they are', async () => {
    await button(annaPage, 'Import').click();
    await expect(text(annaPage, 'Choose which person you are.')).toBeVisible();
    await getRadio(annaPage, 'Anna').click();
    await button(annaPage, 'Import').click();
  });

  const inviteCode = await test.step('the importer reads the invite code', async () => {
    await button(annaPage, 'Invite the others').click();
    const code = await annaPage.getByTestId('invite-code').textContent();
    await button(annaPage, 'Back').click();
    await expect(getGroupBalance(annaPage)).toHaveText('You are owed€755.00');
    return code;
  });

  await test.step('the second person joins as Benoît', async () => {
    await joinGroup(benPage, inviteCode, { claim: 'Benoît' });
    await acceptClaim(annaPage);
    await expect(getGroupBalance(benPage)).toHaveText('You owe€315.50');
    await expect(button(benPage, /Crêpes/)).toContainText('You paid');
  });
});

test('each selected currency becomes a group', async ({ world, open }) => {
  const page = await open(await world.person('Anna', { pro: true }), { path: '/import' });
  await pickFile(page, TWO_CURRENCY_CSV);
  // The second click of a double tap must not cancel the upload.
  await button(page, 'Import 2 groups').dblclick();

  await expect(button(page, /Casa navigli \(EUR\)/)).toBeVisible();
  await button(page, /Casa navigli \(GBP\)/).click();
  await expect(getGroupBalance(page)).toHaveText('You owe£12.00');
});

test('ambiguous dates are imported in the order that the user selects', async ({ world, open }) => {
  const page = await open(await world.person('Anna'), { path: '/import' });
  await pickFile(page, rewriteDates(SPLITWISE_CSV, '$2/$3/$1'));
  await button(page, 'Import').click();
  await expect(text(page, 'Choose how the dates are written.')).toBeVisible();

  await getRadio(page, 'The month comes first').click();
  await importAndOpenGroup(page);

  await expect(button(page, /Crêpes/)).toContainText(/4\sMar/);
});

test('a Spliit file without a currency code is imported in the selected currency', async ({
  world,
  open,
}) => {
  const expense = {
    expenseDate: '2026-02-01T00:00:00.000Z',
    title: 'Tea',
    amount: 450,
    paidById: 'Anna',
    paidFor: [{ participantId: 'Ben', shares: 100 }],
    isReimbursement: false,
    splitMode: 'EVENLY',
  };
  const participants = ['Anna', 'Ben'].map((name) => ({ id: name, name }));
  const page = await open(await world.person('Anna'), { path: '/import' });
  await pickFile(page, JSON.stringify({ name: 'Hut trip', participants, expenses: [expense] }));

  await button(page, /^Currency/).click();
  await getRadio(page, /^GBP/).click();
  await importAndOpenGroup(page);

  await expect(getGroupBalance(page)).toHaveText('You are owed£4.50');
});

test('a history over the free limit can be imported as opening balances', async ({ world, open }) => {
  const page = await open(await world.person('Anna'), { path: '/import' });
  await pickFile(page, generateSplitwiseCsv(31));
  await expect(text(page, 'This import has 31 expenses, and you can add 30 more this month.')).toBeVisible();
  await expect(button(page, 'Get Pro to import everything')).toBeVisible();
  const [expectedBalance] = (await getRadio(page, 'Anna').textContent()).match(/€[\d,.]+/);

  await getRadio(page, 'Opening balances only').click();
  await importAndOpenGroup(page);

  await expect(getGroupBalance(page)).toContainText(expectedBalance);
});

test('a retry after a lost reply creates one group', async ({ world, open }) => {
  const anna = await world.person('Anna', { pro: true });
  const page = await open(anna, { path: '/import' });
  tolerate(page, /Failed to load resource/);
  await interceptEndpoint(page, 'imports.publish', (route) => route.fetch().then(() => route.abort()));
  await pickFile(page, SPLITWISE_CSV);
  await button(page, 'Import').click();
  await expect(heading(page, 'The import has stopped')).toBeVisible();

  await page.unrouteAll();
  await button(page, 'Retry').click();

  await expect(button(page, 'Open group')).toBeEnabled();
  expect(await world.query(groupsOf(anna.userId))).toHaveLength(1);
});

test('a file that is not UTF-8 is rejected with its cause', async ({ world, open }) => {
  const page = await open(await world.person('Anna'), { path: '/import' });
  await pickFile(page, Buffer.from(SPLITWISE_CSV, 'latin1'));
  await expect(page.getByRole('alert')).toContainText('It isn’t UTF-8 text.');
});

test('a free member exports a CSV that a spreadsheet reads as text', async ({ world, open }) => {
  const anna = await world.person('Anna');
  const group = await world.group(anna, { name: 'Été à Nîmes', externals: ['Zoé'] });
  await group.addExpense(anna, { title: '=1+1', date: '2026-05-14' });
  const page = await open(anna, { path: `/groups/${group.id}/settings` });

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, /^Export as CSV/).click(),
  ]);

  const [header, row] = (await readFile(await download.path(), 'utf8')).split('\r\n');
  expect(download.suggestedFilename()).toBe(`Été à Nîmes ${world.today()}.csv`);
  expect(header).toContain('\ufeffDate,Description,Category,Cost,Currency,Anna,Zoé');
  expect(row).toContain("2026-05-14,'=1+1,Shopping,30.00,EUR,15.00,-15.00");
});
