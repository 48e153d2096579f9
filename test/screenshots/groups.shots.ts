import { addDays } from '@/core/days/day';
import { newId } from '@/dev/scenario/person';
import { SubscriptionScenario } from '@/dev/scenario/subscriptions';
import { getGroupRow, getPersonRow } from '../e2e/support/groups';
import { setAirplaneMode } from '../e2e/support/network';
import { button, field, go, heading, sheet } from '../e2e/support/phone';
import { tour } from './capture';

tour('groups', async ({ world, open, shot, t }) => {
  const giulia = await world.person('Giulia', { pro: true });
  const [marco, lea] = await Promise.all([world.person('Marco'), world.person('Léa')]);
  const flat = await world.group(giulia, {
    name: 'Casa Navigli',
    members: [marco, lea],
    externals: ['Pablo'],
  });
  const trip = await world.group(giulia, { name: 'Lisbon weekend', icon: '✈️', externals: ['Tiago'] });
  await trip.addExpense(giulia, { amountMinor: 7300, payer: 'Tiago' });
  await flat.addExpense(giulia, { amountMinor: 11_228 });
  await new SubscriptionScenario(world, flat).add(giulia, { startDate: addDays(world.today(), 2) });
  const page = await open(giulia);
  const clickButton = (key: string) =>
    page
      .getByRole('button', { name: t(key) })
      .last()
      .click();

  await getGroupRow(page, 'Casa Navigli').waitFor();
  await page.getByText(t('home.saved')).waitFor();
  await shot(page, 'home');
  await getGroupRow(page, 'Casa Navigli').click();
  await shot(page, 'detail');
  await clickButton('groups.detail.settings');
  await shot(page, 'settings');
  await clickButton('groups.invite.title');
  await shot(page, 'invite');
  await clickButton('common.back');

  await getPersonRow(page, 'Pablo').click();
  await shot(page, 'person-menu');
  await clickButton('people.claim.action');
  await shot(page, 'claim');
  await clickButton('common.cancel');
  await getPersonRow(page, 'Marco').click();
  await clickButton('people.deactivate.action');
  await shot(page, 'deactivate');
  await clickButton('common.cancel');
  await clickButton('groups.leave.action');
  await shot(page, 'leave');
  await clickButton('common.cancel');
  await clickButton('groups.delete.action');
  await shot(page, 'delete-unsettled');
  await clickButton('common.cancel');

  const longName = 'Maximiliane von Hohenzollern-Sigmaringen';
  const chalet = await world.group(giulia, {
    name: 'Rénovation du chalet de nos grand-mères',
    icon: '🏔️',
    currency: 'CHF',
    externals: [longName],
  });
  await chalet.addExpense(giulia, { amountMinor: 100_000_000, payer: longName, among: [giulia] });
  const proposal = { kind: 'claimPerson', targetId: flat.idOf('Pablo') };
  await marco.run({ type: 'suggestion.send', groupId: flat.id, suggestionId: newId(), proposal });
  await clickButton('common.back');
  await clickButton('people.claim.review');
  await shot(page, 'claim-review');
  await clickButton('common.back');
  await clickButton('common.back');
  await page.getByRole('checkbox', { name: 'CHF' }).click();
  await shot(page, 'home-long');
  await go(page, `/groups/${chalet.id}`);
  await shot(page, 'detail-long');
});

tour('groups-start', async ({ world, open, shot, t }) => {
  const [giulia, pablo] = await Promise.all([world.person('Giulia', { pro: true }), world.person('Pablo')]);
  const oldFlat = await world.group(giulia, { name: 'Via Roma', members: [pablo] });
  await oldFlat.addExpense(giulia, { amountMinor: 1000 });
  await pablo.run({ type: 'person.leave', groupId: oldFlat.id });
  const trip = await world.group(giulia, {
    name: 'Lisbon weekend',
    icon: '✈️',
    externals: ['Pablo', 'Tiago'],
  });
  const page = await open(pablo);

  await button(page, t('home.notice.dismiss')).waitFor();
  await shot(page, 'empty');
  await button(page, t('home.join')).click();
  await field(page, t('groups.join.code')).fill('ABC');
  await button(page, t('common.continue')).click();
  await shot(page, 'join');
  await field(page, t('groups.join.code')).fill((await trip.read()).inviteCode);
  await button(page, t('common.continue')).click();
  await heading(page, 'Lisbon weekend').waitFor();
  await shot(page, 'preview');
  await button(page, t('common.close')).click();

  await button(page, t('home.newGroup')).click();
  await shot(page, 'new');
  await field(page, t('groups.form.name')).fill('Casa Navigli');
  for (const name of ['Marco', 'Léa', 'lea']) {
    await field(page, t('groups.form.people')).fill(name);
    await button(page, t('groups.form.addName')).click();
  }
  await button(page, t('groups.form.icon')).click();
  await shot(page, 'icons');
  await sheet(page).getByRole('radio', { name: '🍝' }).click();
  await shot(page, 'new-people');
  await field(page, t('groups.form.people')).fill('');
  for (const name of ['Marco', 'Léa']) await button(page, t('groups.form.removeName', { name })).click();

  await setAirplaneMode(page, true);
  await button(page, t('groups.form.create')).click();
  await shot(page, 'alone-offline');
  await button(page, t('groups.detail.invite')).click();
  await shot(page, 'invite-offline');
});
