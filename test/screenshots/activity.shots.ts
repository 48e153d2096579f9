import { addDays } from '@/core/days/day';
import { SubscriptionScenario } from '@/dev/scenario/subscriptions';
import { getActivityEntry, getSuggestionCard } from '../e2e/support/activity';
import { getPrimer } from '../e2e/support/notifications';
import { button, go, heading, scrollToElement, toast } from '../e2e/support/phone';
import {
  buildEditProposal,
  buildProposal,
  deleteAsOwner,
  editAsOwner,
  sendSuggestion,
} from '../support/suggestions';
import { tour } from './capture';

async function createHistory(world) {
  const [giulia, marco, lea] = await Promise.all(
    ['Giulia', 'Marco', 'Léa Marie de la Fontaine'].map((name) => world.person(name, { pro: true })),
  );
  world.travelTo(addDays(world.today(), -1));
  const flat = await world.group(giulia, {
    name: 'Casa Navigli',
    members: [marco, lea],
    externals: ['Pablo'],
  });
  const trip = await world.group(marco, { name: 'Lisbon weekend', icon: '✈️', members: [giulia] });
  const dinner = await flat.addExpense(giulia, { title: 'Dinner', amountMinor: 8640, category: 'food' });
  const rent = await flat.addExpense(marco, { title: 'Rent', amountMinor: 146_000, category: 'rent' });
  await deleteAsOwner(marco, await trip.addExpense(marco, { title: 'Tram tickets', category: 'transport' }));
  world.travelTo(null);
  await new SubscriptionScenario(world, flat).add(giulia);
  await sendSuggestion(giulia, flat, buildEditProposal(rent, { title: 'January rent' }));
  await editAsOwner(marco, rent, {
    amountMinor: 99_999_999,
    note: 'With the service charge for the last quarter',
  });
  await trip.addExpense(marco, { title: 'Airport taxi', amountMinor: 2800, category: 'transport' });
  await flat.pay(lea, lea, giulia, 2160);
  return { giulia, marco, lea, flat, dinner, rent };
}

tour('activity', async ({ world, open, shot, t }) => {
  const { giulia, marco, lea, flat, dinner, rent } = await createHistory(world);
  const page = await open(giulia);
  await scrollToElement(getPrimer(page));
  await button(page, new RegExp(`^${t('activity.title')}, `)).waitFor({ state: 'attached' });
  await shot(page, 'primer');

  await go(page, '/activity');
  await getActivityEntry(page).first().waitFor();
  await shot(page, 'feed');

  await page.getByRole('checkbox', { name: t('activity.filter.people') }).click();
  await shot(page, 'people');

  await page.getByRole('checkbox', { name: t('activity.filter.all'), exact: true }).click();
  await sendSuggestion(marco, flat, buildEditProposal(dinner, { amountMinor: 7200, title: 'Pizza night' }));
  await getSuggestionCard(page).waitFor();
  await shot(page, 'waiting');

  await button(page, t('common.chooseGroup')).click();
  await page.getByRole('radio', { name: 'Lisbon weekend' }).click();
  await page.getByRole('checkbox', { name: t('activity.filter.settlements') }).click();
  await shot(page, 'no-matches');

  await sendSuggestion(lea, flat, buildProposal('removeExpense', dinner));
  await go(page, `/groups/${flat.id}/expenses/${dinner.id}`);
  await button(getSuggestionCard(page, lea.name).first(), t('suggestions.decline')).click();
  await toast(page).waitFor();
  await toast(page).waitFor({ state: 'hidden' });
  await shot(page, 'declined');

  await go(page, `/groups/${flat.id}/expenses/${rent.id}`);
  await getActivityEntry(page).nth(2).waitFor();
  await shot(page, 'outdated');
  await scrollToElement(heading(page, t('activity.history')));
  await shot(page, 'history');

  await go(page, '/settings');
  await scrollToElement(heading(page, t('push.title')));
  await shot(page, 'notifications-off');
  await page.evaluate(() => window.quotino.notifier.setPromptAnswer('denied'));
  await button(page, t('push.enable')).click();
  await shot(page, 'notifications-denied');
});
