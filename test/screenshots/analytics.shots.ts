import { addDays } from '@/core/days/day';
import { SubscriptionScenario } from '@/dev/scenario/subscriptions';
import { getTotal, stallHistory, tapDonut } from '../e2e/support/analytics';
import { button, heading, scrollToElement, sheet, tab, text } from '../e2e/support/phone';
import { tour } from './capture';

const path = '/analytics';
const scrollToHeading = (page, name: string) => scrollToElement(heading(page, name));

tour('analytics', async ({ world, open, shot, t }) => {
  const giulia = await world.person('Giulia', { pro: true });
  const flat = await world.group(giulia, { name: 'Casa Navigli', externals: ['Marco', 'Léa', 'Pablo'] });
  const family = await world.group(giulia, {
    name: 'London family',
    icon: '🎡',
    currency: 'GBP',
    externals: ['Tom'],
  });
  await flat.fill(giulia, 2000, { days: 1500 });
  await new SubscriptionScenario(world, family).add(giulia);
  const subscriptions = new SubscriptionScenario(world, flat);
  const netflix = await subscriptions.add(giulia, {
    amountMinor: 1299,
    startDate: addDays(world.today(), -70),
  });
  await subscriptions.edit(giulia, netflix.id, { amountMinor: 1500 });
  await flat.addExpense(giulia, { title: 'Concert tickets', category: 'entertainment', amountMinor: 18_000 });
  await giulia.run({ type: 'person.deactivate', groupId: flat.id, participantId: flat.idOf('Pablo') });

  const page = await open(giulia, { path });
  await page.getByTestId('tip-pace').waitFor({ timeout: 60_000 });
  await shot(page, 'thousands');
  await scrollToHeading(page, t('analytics.members.title'));
  await shot(page, 'members');
  await scrollToHeading(page, t('analytics.tips.title'));
  await shot(page, 'tips');
  await page.getByTestId('tip-pace').click();
  await shot(page, 'tip-expenses');
  await button(page, t('common.back')).click();
  await page.getByTestId('tip-duplicateService').click();
  await shot(page, 'tip-subscriptions');
  await button(page, t('common.back')).click();

  await button(page, t('common.previousMonth')).click();
  await tab(page, t('analytics.basis.share')).click();
  await tapDonut(page, 0.1);
  await shot(page, 'category');
  await page.getByTestId('heatmap').getByRole('checkbox').nth(11).click();
  await shot(page, 'day');
  await page.getByRole('button', { name: t('analytics.chooseMonth') }).click();
  await shot(page, 'month-sheet');
});

tour('analytics-states', async ({ world, open, shot, t }) => {
  const anna = await world.person('Anna');
  const group = await world.group(anna, {
    name: 'Summer house on the lake with everyone',
    externals: ['Maximilian Alexander von Hohenberg'],
  });
  const page = await open(anna, { path });
  await text(page, t('analytics.preview.title')).waitFor();
  await shot(page, 'example');
  await scrollToHeading(page, t('analytics.tips.title'));
  await shot(page, 'example-tips');

  await world.patch(`users/${anna.userId}`, { plan: 'pro', proUntil: Date.now() + 86_400_000 });
  await text(page, t('analytics.empty.title')).waitFor();
  await shot(page, 'none');

  await group.addExpense(anna);
  await getTotal(page).waitFor();
  await shot(page, 'one');
  await scrollToHeading(page, t('analytics.tips.title'));
  await shot(page, 'one-tips');

  await group.addExpense(anna, { title: 'Festival', category: 'entertainment', amountMinor: 100_000_000 });
  await group.addExpense(anna, {
    title: 'Deposit',
    category: 'rent',
    refund: true,
    date: `${world.today().slice(0, 8)}01`,
  });
  await group.addExpense(anna, { date: addDays(world.today(), -70), amountMinor: 90_000_000 });
  await button(page, t('analytics.allGroups')).click();
  await sheet(page).getByRole('radio').last().click();
  await button(page, t('common.previousMonth')).click();
  await shot(page, 'empty-month');
  await button(page, t('common.nextMonth')).click();
  await getTotal(page).evaluate((element) => element.scrollIntoView(false));
  await shot(page, 'large-amounts');

  await stallHistory(world, group);
  const loadingPage = await open(anna, { path });
  await getTotal(loadingPage).waitFor();
  await shot(loadingPage, 'incomplete');
});
