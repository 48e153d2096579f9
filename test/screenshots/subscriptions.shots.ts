import { addDays, addMonths, dayInMonth, monthOf } from '@/core/days/day';
import { seedSubscriptions } from '@/dev/demo/subscriptions';
import { SubscriptionScenario } from '@/dev/scenario/subscriptions';
import { button, field, go, heading, scrollToElement, tab, text } from '../e2e/support/phone';
import { confirmSubscriptionAction, getSubscriptionCard, selectDay } from '../e2e/support/subscriptions';
import { tour } from './capture';

tour('subscriptions', async ({ world, open, shot, t }) => {
  const [giulia, marco, lea] = await Promise.all(
    ['Giulia', 'Marco', 'Léa'].map((name) => world.person(name, { pro: true })),
  );
  const flat = await world.group(giulia, {
    name: 'Casa Navigli',
    members: [marco, lea],
    externals: ['Pablo'],
  });
  const trip = await world.group(marco, { name: 'Lisbon weekend', members: [giulia], externals: ['Tom'] });
  await seedSubscriptions({ world, giulia, marco, lea, flat, trip });

  const page = await open(giulia);
  await page.getByTestId('week-strip').scrollIntoViewIfNeeded();
  await shot(page, 'week-strip');
  await tab(page, t('common.tabs.subscriptions')).click();
  await getSubscriptionCard(page, 'Spotify').waitFor();
  await shot(page, 'tab');
  await button(page, t('subscriptions.calendar.title')).click();
  await shot(page, 'calendar');
  await button(page, t('common.back')).click();

  await getSubscriptionCard(page, 'Spotify').click();
  await shot(page, 'detail');
  await scrollToElement(heading(page, t('subscriptions.detail.history')));
  await shot(page, 'detail-history');
  await button(page, t('subscriptions.actions.leave.label')).click();
  await shot(page, 'leave');
  await button(page, t('common.cancel')).click();
  await button(page, t('common.back')).click();

  await tab(page, t('subscriptions.filter.paused', { total: 1 })).click();
  await getSubscriptionCard(page, 'DAZN').click();
  await shot(page, 'paused');
  await scrollToElement(heading(page, t('subscriptions.prices.title')));
  await shot(page, 'manage');
  await button(page, t('subscriptions.actions.delete.label')).click();
  await shot(page, 'delete');
  await button(page, t('common.cancel')).click();

  await go(page, `/groups/${flat.id}?tab=subscriptions`);
  await getSubscriptionCard(page, 'Spotify').waitFor();
  await shot(page, 'group');
  await scrollToElement(heading(page, t('subscriptions.perPerson')));
  await shot(page, 'group-people');

  await getSubscriptionCard(page, 'Netflix').click();
  await confirmSubscriptionAction(
    page,
    t('subscriptions.actions.skip.label'),
    t('subscriptions.actions.skip.confirm'),
  );
  await button(page, t('subscriptions.notices.undoSkip')).scrollIntoViewIfNeeded();
  await shot(page, 'skipped');
  await button(page, t('common.edit')).click();
  await field(page, t('common.amount')).fill('150');
  await tab(page, t('subscriptions.cycle.yearly')).click();
  await scrollToElement(heading(page, t('subscriptions.dueDays.title')));
  await shot(page, 'edit');
  await button(page, t('subscriptions.form.save')).click();

  const club = await world.group(giulia, {
    name: 'Wednesday evening five-a-side football',
    currency: 'GBP',
    externals: ['Ada', 'Bo', 'Cy', 'Di', 'Ed', 'Maximiliana Featherstonehaugh'],
  });
  const clubSubscriptions = new SubscriptionScenario(world, club);
  await clubSubscriptions.add(giulia, { name: 'Sky', endDate: world.today() });
  await clubSubscriptions.add(giulia, {
    name: 'Pitch hire, floodlights and changing rooms for the winter',
    amountMinor: 100_000_000,
    cycle: 'weekly',
    payer: 'Maximiliana Featherstonehaugh',
    startDate: addDays(world.today(), 1),
  });
  await go(page, '/subscriptions');
  await tab(page, t('subscriptions.filter.active', { total: 5 })).click();
  await page.getByRole('checkbox', { name: 'GBP' }).click();
  await scrollToElement(heading(page, 'Wednesday evening five-a-side football'));
  await shot(page, 'long-values');
  await getSubscriptionCard(page, 'Pitch hire').click();
  await shot(page, 'long-detail');
});

tour('subscription-form', async ({ world, open, shot, t, locale }) => {
  const [giulia, marco] = await Promise.all([world.person('Giulia'), world.person('Marco')]);
  await world.group(giulia, { name: 'Casa Navigli', members: [marco], externals: ['Pablo'] });
  const page = await open(giulia, { path: '/subscriptions' });
  await button(page, t('subscriptions.add')).waitFor();
  await shot(page, 'empty');
  await button(page, t('subscriptions.add')).click();
  await shot(page, 'catalogue');
  await field(page, t('subscriptions.catalogue.search')).fill('Apple');
  await shot(page, 'search');
  await button(page, 'Apple Music').click();
  await field(page, t('common.amount')).fill('16,99');
  await shot(page, 'form');

  const lastMonthEnd = dayInMonth(addMonths(monthOf(world.today()), -1), 31);
  await text(page, t('subscriptions.form.startDate')).click();
  await button(page, t('common.previousMonth')).click();
  await selectDay(page, lastMonthEnd, locale);
  await scrollToElement(heading(page, t('subscriptions.backfill.title')));
  await shot(page, 'past-start');

  await button(page, t('subscriptions.form.nobody')).click();
  await field(page, t('subscriptions.form.name')).fill('');
  await field(page, t('common.amount')).fill('0');
  await button(page, t('subscriptions.form.save')).click();
  await shot(page, 'errors');
});
