import { expect } from '../e2e/support/fixtures';
import { interceptEndpoint, pickFile } from '../e2e/support/imports';
import { tolerate } from '../e2e/support/network';
import { button, heading, sheet, text } from '../e2e/support/phone';
import {
  generateSplitwiseCsv,
  rewriteDates,
  SPLITWISE_CSV,
  TWO_CURRENCY_CSV,
} from '../support/importFixtures';
import { tour } from './capture';

tour('imports', async ({ world, open, shot, t }) => {
  const anna = await world.person('Anna');
  const page = await open(anna, { path: '/import' });
  const pickAnotherFile = (csv) => pickFile(page, csv, { buttonLabel: t('imports.pick.another') });
  await shot(page, 'pick');

  await pickFile(page, SPLITWISE_CSV.slice(0, 240), { buttonLabel: t('imports.pick.action') });
  await page.getByRole('alert').waitFor();
  await shot(page, 'error');

  await pickAnotherFile(SPLITWISE_CSV);
  await text(page, t('imports.preview.totalsMatch')).waitFor();
  await shot(page, 'preview');

  await pickAnotherFile(generateSplitwiseCsv(450));
  await text(page, t('imports.plan.title')).waitFor();
  await shot(page, 'over-limit');

  await world.patch(`users/${anna.userId}`, { plan: 'pro', proUntil: 4e12 });
  let secondChunkRoute;
  await interceptEndpoint(page, 'imports.stage', (route) =>
    route.request().postDataJSON().data.input.chunkIndex === 0
      ? route.fallback()
      : (secondChunkRoute = route),
  );
  await button(page, t('imports.preview.action', { count: 1 })).click();
  await expect.poll(() => secondChunkRoute !== undefined, { timeout: 30_000 }).toBe(true);
  await shot(page, 'progress');

  tolerate(page, /Failed to load resource/);
  await secondChunkRoute.abort();
  await button(page, t('common.retry')).waitFor();
  await shot(page, 'interrupted');

  await page.unrouteAll();
  await button(page, t('common.cancel')).click();
  await pickAnotherFile(
    rewriteDates(TWO_CURRENCY_CSV, '$3/$2/$1').replace('Carla', 'Carla Fernández de Córdoba y Montenegro'),
  );
  await page.getByRole('radio', { name: t('imports.preview.dayFirst') }).click();
  await shot(page, 'questions');

  await text(page, t('imports.preview.totalsMatch')).scrollIntoViewIfNeeded();
  await shot(page, 'two-currencies');
  await text(page, t('imports.skipped.hint')).click();
  await shot(page, 'skipped-rows');

  await sheet(page)
    .getByRole('button', { name: t('common.close') })
    .click();
  await button(page, t('imports.preview.action', { count: 2 })).click();
  await heading(page, t('imports.done.title')).waitFor();
  await button(page, /\(GBP\)/).click({ trial: true });
  await shot(page, 'done');
});
