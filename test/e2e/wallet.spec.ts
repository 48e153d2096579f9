import { createCard, DEFAULT_CARD_FIELDS } from '@/dev/demo/cards';
import { buildOwnedCardsQuery } from '@/functions/src/wallet/documents';
import { expect, test } from './support/fixtures';
import { setAirplaneMode } from './support/network';
import {
  button,
  field,
  go,
  heading,
  rawStorage,
  restartApp,
  setSwitches,
  sheet,
  tab,
  text,
} from './support/phone';
import { getCardTile, getCardTiles, getCodeSymbol } from './support/wallet';

const DEFAULT_CODE = DEFAULT_CARD_FIELDS.code;

async function createFlat(world) {
  const [owner, member] = await Promise.all([world.person('Ada'), world.person('Ben')]);
  return { owner, member, group: await world.group(owner, { members: [member] }) };
}

async function renameCardRemotely(world, owner, cardId, storeName) {
  const { updatedAt: baseUpdatedAt } = await world.require(`loyaltyCards/${cardId}`);
  await owner.run({
    type: 'card.edit',
    cardId,
    baseUpdatedAt,
    fields: { ...DEFAULT_CARD_FIELDS, storeName },
  });
}

test('each kind of invalid code gets its own message', async ({ world, open }) => {
  const owner = await world.person('Ada', { pro: true });
  await createCard(owner);
  const page = await open(owner, { path: '/cards/new' });
  await field(page, 'Store').fill('Bookshop');

  for (const [formatName, code, expectedMessage] of [
    ['EAN-13', '4006381333932', 'The last digit doesn’t match the others for EAN-13.'],
    ['EAN-13', '036000291452', 'EAN-13 has 13 digits, and this code has 12.'],
    ['EAN-13', '4 006381 333931', 'EAN-13 can’t hold spaces.'],
    ['Code 39', 'bk-20937', 'Code 39 can’t hold “b”.'],
    ['QR', 'x'.repeat(1001), 'This code is too long'],
    ['EAN-13', DEFAULT_CODE, 'You already saved this code as “Supermarket”.'],
  ]) {
    await page.getByRole('checkbox', { name: formatName }).click();
    await field(page, 'Code').fill(code);
    await field(page, 'Code').blur();
    await expect(page.getByRole('alert')).toContainText(expectedMessage);
    await button(page, 'Save card').click();
    await expect(field(page, 'Code')).toHaveValue(code);
  }
});

test('a card is added and edited offline, syncs, and is deleted', async ({ world, open }) => {
  const { owner, group } = await createFlat(world);
  const page = await open(owner, { path: '/wallet' });
  const queryCards = () => world.query(buildOwnedCardsQuery(owner.userId));
  await button(page, 'Type code').click();
  await page.getByRole('switch', { name: 'Flat' }).click();
  await setSwitches(page, { offline: true });

  await test.step('add', async () => {
    await field(page, 'Store').fill('Gym');
    await field(page, 'Code').fill('000 417');
    await button(page, 'Remove spaces').click();
    await expect(getCodeSymbol(page, 'Code 128')).toBeVisible();
    await button(page, 'Save card').click();
    await expect(getCardTile(page, 'Gym')).toContainText('Pending');
  });

  await test.step('edit', async () => {
    await getCardTile(page, 'Gym').click();
    await button(page, 'Edit card').click();
    await page.getByRole('radio', { name: 'Green' }).click();
    await button(page, 'Save card').click();
    await expect(text(page, '000417')).toBeVisible();
  });

  await test.step('sync', async () => {
    await setSwitches(page, { offline: false });
    await expect
      .poll(queryCards)
      .toMatchObject([{ format: 'code128', colour: 'green', sharedGroupIds: [group.id] }]);
  });

  await test.step('delete', async () => {
    await button(page, 'Edit card').click();
    await button(page, 'Delete card').click();
    await button(page, 'Delete').click();
    await expect(heading(page, 'No cards yet')).toBeVisible();
    await expect.poll(queryCards).toEqual([]);
  });
});

test('a card appears on a member’s phone while it is shared', async ({ world, open }) => {
  const { owner, member, group } = await createFlat(world);
  await createCard(owner);
  const path = `/groups/${group.id}?tab=cards`;
  const [ownerPage, memberPage] = await Promise.all([open(owner, { path }), open(member, { path })]);
  const shareSwitch = sheet(ownerPage).getByRole('switch', { name: 'Supermarket' });

  await button(ownerPage, 'Share a card').click();
  await shareSwitch.click();
  await expect(getCardTile(memberPage, 'Supermarket')).toContainText('Shared by Ada');
  await shareSwitch.click();
  await expect(heading(memberPage, 'No shared cards yet')).toBeVisible();
});

test('a shared card that was never opened shows offline, two taps from a cold start', async ({
  world,
  open,
}) => {
  const { owner, member, group } = await createFlat(world);
  await createCard(owner, { sharedGroupIds: [group.id] });
  const page = await open(member);
  await expect(text(page, 'Flat')).toBeVisible();
  await expect.poll(() => rawStorage(page)).toContain('wallet/cards');

  await setAirplaneMode(page, true);
  await restartApp(page);
  await tab(page, 'Wallet').click();
  await getCardTile(page, 'Supermarket').click();
  await expect(getCodeSymbol(page, 'EAN-13')).toBeVisible();
  await expect(text(page, DEFAULT_CODE)).toBeVisible();
  await expect(button(page, 'Edit card')).toBeHidden();
});

test('a plain code never reaches device storage or the console', async ({ world, open }) => {
  const page = await open(await world.person('Ada'), { path: '/wallet' });
  const consoleMessages = [];
  page.on('console', (message) => consoleMessages.push(message.text()));
  await button(page, 'Type code').click();
  await setSwitches(page, { offline: true });
  await field(page, 'Store').fill('Gym');
  await field(page, 'Code').fill(DEFAULT_CODE);
  await button(page, 'Save card').click();

  await expect(getCardTile(page, 'Gym')).toContainText('Pending');
  const storageWhileQueued = await rawStorage(page);
  await setSwitches(page, { offline: false });
  await expect(getCardTile(page, 'Gym')).not.toContainText('Pending');
  expect([storageWhileQueued, await rawStorage(page), ...consoleMessages].join()).not.toContain(DEFAULT_CODE);
});

test('search results list the most used card first', async ({ world, open }) => {
  const owner = await world.person('Ada', { pro: true });
  for (const storeName of ['Bookshop', 'Pet shop', 'Pharmacy']) await createCard(owner, { storeName });
  const page = await open(owner, { path: '/wallet' });
  await field(page, 'Search cards').fill('shop');
  await expect(getCardTiles(page)).toContainText(['Bookshop', 'Pet shop']);
  await getCardTile(page, 'Pet shop').click();
  await expect.poll(() => rawStorage(page)).toContain('wallet/usage');
  await button(page, 'Close').click();
  await expect(getCardTiles(page)).toHaveText([/Pet shop/, /Bookshop/]);
});

test('a second card on the free plan opens the Paywall', async ({ world, open }) => {
  const owner = await world.person('Ada');
  await createCard(owner);
  const page = await open(owner, { path: '/wallet' });
  await button(page, 'Add card').click();
  await expect(page).toHaveURL(/\/paywall\?gate=cards/);
});

test('an edit conflict reloads the card and keeps the draft one tap away', async ({ world, open }) => {
  const owner = await world.person('Ada');
  const cardId = await createCard(owner);
  const page = await open(owner, { path: `/cards/${cardId}` });
  await button(page, 'Edit card').click();
  await field(page, 'Store').fill('Typed here');
  await renameCardRemotely(world, owner, cardId, 'Renamed elsewhere');
  await page.getByText('Renamed elsewhere').waitFor({ state: 'attached' });

  await button(page, 'Save card').click();
  await expect(text(page, 'Updated by someone else')).toBeVisible();
  await expect(field(page, 'Store')).toHaveValue('Renamed elsewhere');
  await button(page, 'Bring back what I typed').click();
  await button(page, 'Save card').click();
  await expect.poll(() => world.get(`loyaltyCards/${cardId}`)).toMatchObject({ storeName: 'Typed here' });
});

test('the form prefills a refused card from ?fix= and replaces it', async ({ world, open }) => {
  const owner = await world.person('Ada');
  const cardId = await createCard(owner);
  const page = await open(owner, { path: `/cards/${cardId}/edit` });
  await field(page, 'Store').fill('Typed offline');
  await setSwitches(page, { offline: true });
  await button(page, 'Save card').click();
  await renameCardRemotely(world, owner, cardId, 'Renamed elsewhere');

  const editRequest = page.waitForRequest((request) => !!request.postData()?.includes('card.edit'));
  const refetchResponse = page.waitForResponse(
    (response) => !!response.request().postData()?.includes('getCards'),
  );
  await setSwitches(page, { offline: false });
  await refetchResponse;
  await expect(text(page, '1 change needs attention')).toBeVisible();

  await go(page, `/cards/${cardId}/edit?fix=${(await editRequest).postDataJSON().data.input.id}`);
  await button(page, 'Save card').click();
  await expect.poll(() => world.get(`loyaltyCards/${cardId}`)).toMatchObject({ storeName: 'Typed offline' });
  await expect(text(page, '1 change needs attention')).toBeHidden();
});
