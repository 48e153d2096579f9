import type { Page } from '@playwright/test';
import { createCard } from '@/dev/demo/cards';
import { SubscriptionScenario } from '@/dev/scenario/subscriptions';
import { TEXTS } from '@/locales';
import { expect, test } from './support/fixtures';
import { button, go, heading, tab, text } from './support/phone';

const listStrings = (node): string[] =>
  typeof node === 'string' ? [node] : Object.values(node).flatMap(listStrings);

const splitWords = (value: string) =>
  value
    .replace(/\{\{.*?\}\}/g, ' ')
    .toLowerCase()
    .match(/\p{L}{4,}/gu) ?? [];

const ITALIAN_WORDS = new Set(listStrings(TEXTS.it).flatMap(splitWords));
const ENGLISH_ONLY_WORDS = new Set(
  listStrings(TEXTS.en)
    .flatMap(splitWords)
    .filter((word) => !ITALIAN_WORDS.has(word)),
);
const ENGLISH_AMOUNT = /\d\.\d\d(?!\d)/;

/** Returns the English words and amounts in the text and accessibility labels of the current screen. */
async function findEnglishText(page: Page): Promise<string[]> {
  const snapshot = await page.locator('body').ariaSnapshot();
  // Removes the snapshot's role names and state attributes, and e-mail addresses.
  const content = snapshot.replace(/^\s*- '?\/?\w+|\[.*?\]|\S+@\S+/gm, '');
  const words = splitWords(content).filter((word) => ENGLISH_ONLY_WORDS.has(word));
  return [...words, ...(content.match(ENGLISH_AMOUNT) ?? [])];
}

async function expectItalianScreen(page: Page, expectedText: RegExp) {
  await expect(text(page, expectedText).first()).toBeVisible();
  expect.soft(await findEnglishText(page), page.url()).toEqual([]);
}

test('check 11: after switching to Italian, every screen is in Italian and amounts read 1.234,50', async ({
  world,
  open,
}) => {
  const giulia = await world.person('Giulia', { pro: true });
  const group = await world.group(giulia, { name: 'Casa Navigli', externals: ['Marco'] });
  const expense = await group.addExpense(giulia, { title: 'Divano', amountMinor: 123_450, among: ['Marco'] });
  const subscription = await new SubscriptionScenario(world, group).add(giulia, {
    name: 'Palestra',
    among: [giulia],
  });
  await createCard(giulia, { storeName: 'Libreria', sharedGroupIds: [group.id] });
  const amount = /1\.234,50/;
  const groupPath = `/groups/${group.id}`;

  const page = await open(giulia);
  await expect(text(page, /1,234\.50/).first()).toBeVisible();
  expect(await findEnglishText(page)).toContain('settings');
  await tab(page, 'Settings').click();
  await button(page, /^Language/).click();
  await page.getByRole('radio', { name: 'Italiano' }).click();
  await expect(heading(page, 'Impostazioni')).toBeVisible();

  async function visitTabs(expectedTexts: Record<string, RegExp>) {
    for (const [name, expectedText] of Object.entries(expectedTexts)) {
      await tab(page, name).click();
      await expect(tab(page, name)).toHaveAttribute('aria-selected', 'true');
      await expectItalianScreen(page, expectedText);
    }
  }

  await test.step('the main tabs', () =>
    visitTabs({
      Impostazioni: /Lingua/,
      Analisi: /Analisi/,
      Carte: /Libreria/,
      Abbonamenti: /15,00/,
      Gruppi: amount,
    }));

  await test.step('the tabs of a group', async () => {
    await go(page, groupPath);
    await visitTabs({ Spese: amount, Saldi: amount, Abbonamenti: /Palestra/, Carte: /Libreria/ });
  });

  await test.step('detail screens and forms', async () => {
    for (const [path, expectedText] of [
      [`${groupPath}/expenses/${expense.id}`, amount],
      [`${groupPath}/people/${group.idOf('Marco')}`, amount],
      [`${groupPath}/settings`, /Marco/],
      [`${groupPath}/expenses/new`, /Marco/],
      [`${groupPath}/subscriptions/${subscription.id}`, /15,00/],
      ['/activity', amount],
      ['/account/support', /Messaggio/],
    ]) {
      await go(page, path);
      await expect(page).toHaveURL(path);
      await expectItalianScreen(page, expectedText);
    }
  });
});
