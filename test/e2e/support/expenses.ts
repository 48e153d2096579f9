import { expect, type Page } from '@playwright/test';
import type { World } from '@/dev/scenario/world';
import { button, field, getVisibleByTestId, sheet, tab } from './phone';

export interface ExpenseInput {
  amount?: string;
  title?: string;
  /** As the form lists people: "You" for the signed-in person. */
  payer?: string;
  /** The people to untick, as the form lists them. */
  excluded?: string[];
  /** Share units by name (the signed-in person's own name too). Selects the Shares mode. */
  shares?: Record<string, number>;
  /** Amounts by name (the signed-in person's own name too). Selects the Amounts mode. */
  amounts?: Record<string, string>;
  /** The currency paid in, with `rate`, `charged`, or neither for the remembered rate. */
  currency?: string;
  rate?: string;
  charged?: string;
  note?: string;
  refund?: boolean;
}

export const getEntryRow = (page: Page, title: string | RegExp = /./) =>
  page.getByTestId('entry-row').filter({ visible: true, hasText: title });

/** Locates a person's share in the form's preview or on the detail screen. */
export const getShare = (page: Page, name: string) => getVisibleByTestId(page, `share-${name}`);

export const getPersonCheckbox = (page: Page, label: string) =>
  page.getByRole('checkbox', { name: new RegExp(`^${label}`) });

export const getSaveButton = (page: Page) => button(page, /^Save (expense|refund)$/);

export async function fillExpenseForm(page: Page, input: ExpenseInput) {
  if (input.amount !== undefined) await field(page, 'Amount').fill(input.amount);
  if (input.title !== undefined) await field(page, 'Title').fill(input.title);
  if (input.note !== undefined) await field(page, 'Note').fill(input.note);
  if (input.refund) await page.getByRole('switch', { name: 'This is a refund' }).check();
  if (input.payer) {
    await button(page, /^(Paid|Received) by:/).click();
    await sheet(page).getByRole('radio', { name: input.payer }).click();
  }
  if (input.currency) {
    await button(page, 'Paid in another currency').click();
    await sheet(page).getByRole('textbox').fill(input.currency);
    await sheet(page)
      .getByRole('radio', { name: new RegExp(`^${input.currency}`) })
      .click();
  }
  if (input.rate) await field(page, 'Rate').fill(input.rate);
  if (input.charged) {
    await tab(page, 'Sum charged').click();
    await field(page, /^Charged to the card/).fill(input.charged);
  }
  for (const label of input.excluded ?? []) await getPersonCheckbox(page, label).click();
  if (input.shares) await tab(page, 'Shares').click();
  for (const [name, units] of Object.entries(input.shares ?? {}))
    await field(page, `Shares for ${name}`).fill(String(units));
  if (input.amounts) await tab(page, 'Amounts').click();
  for (const [name, amount] of Object.entries(input.amounts ?? {}))
    await field(page, `Amount for ${name}`).fill(amount);
}

/** Presses Save and waits until the form has closed. */
export async function saveExpenseForm(page: Page) {
  const formUrl = page.url();
  await getSaveButton(page).click();
  await expect(page).not.toHaveURL(formUrl);
  await expect(getSaveButton(page)).toBeHidden();
}

/** Starts and ends on a group's Expenses tab. */
export async function addExpense(page: Page, input: ExpenseInput) {
  await button(page, 'Add expense').click();
  await fillExpenseForm(page, input);
  await saveExpenseForm(page);
}

/** Starts and ends on a group's Expenses tab. */
export async function editExpense(page: Page, title: string, input: ExpenseInput) {
  await getEntryRow(page, title).click();
  await button(page, 'Edit').click();
  await fillExpenseForm(page, input);
  await saveExpenseForm(page);
}

/** Creates a group of three members, in list order Anna, Ben and Chloé. */
export async function createTrio(world: World) {
  const [anna, ben, chloe] = await Promise.all(['Anna', 'Ben', 'Chloé'].map((name) => world.person(name)));
  const group = await world.group(anna, { members: [ben, chloe] });
  return { anna, ben, chloe, group, path: `/groups/${group.id}` };
}
