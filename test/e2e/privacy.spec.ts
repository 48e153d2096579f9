import { readFileSync } from 'node:fs';
import { skipOnboarding } from './support/auth';
import { expect, test } from './support/fixtures';
import { button, heading, text } from './support/phone';

test('sign-up links to the privacy notice, which names the configured operator', async ({ open }) => {
  const page = await open(null);
  await skipOnboarding(page);
  await button(page, 'Create an account').click();
  await button(page, 'Privacy notice').click();

  await expect(heading(page, 'Privacy notice')).toBeVisible();
  const operator = await page.evaluate(() => window.quotino.services.operator);
  for (const value of [operator.name, operator.address, operator.email])
    await expect(text(page, value)).toBeVisible();
});

test('"Download my data" saves a JSON file with the profile and the entries', async ({ world, open }) => {
  const anna = await world.person('Anna');
  const group = await world.group(anna, { name: 'Été à Nîmes', externals: ['Pia'] });
  await group.addExpense(anna, { title: 'Crêpes', amountMinor: 1250 });
  const page = await open(anna, { path: '/settings' });

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, /^Download my data/).click(),
  ]);
  expect(download.suggestedFilename()).toBe(`quotino-${world.today()}.json`);
  expect(JSON.parse(readFileSync(await download.path(), 'utf8'))).toMatchObject({
    profile: { email: anna.email },
    groups: [{ name: 'Été à Nîmes', netMinor: 625, expenses: [{ title: 'Crêpes', amountMinor: 1250 }] }],
  });
});
