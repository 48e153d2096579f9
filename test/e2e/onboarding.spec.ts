import { expect, test } from './support/fixtures';
import { button, heading, restartApp, text } from './support/phone';

test('the first launch shows four interactive cards in the device language, once', async ({ open }) => {
  const page = await open(null, { locale: 'it-IT', reducedMotion: 'no-preference' });

  await test.step('groups', async () => {
    await page.getByRole('checkbox', { name: 'Vacanza' }).click();
    await expect(text(page, /\+132,00/)).toBeInViewport();
  });

  await test.step('a horizontal scroll opens expenses', async () => {
    await page.mouse.wheel(390, 0);
    await expect(heading(page, 'Dividi al centesimo')).toBeInViewport({ ratio: 1 });
    await page.getByRole('checkbox', { name: /Leo/ }).click();
    await expect(text(page, /16,67/)).toHaveCount(2);
    await expect(text(page, /16,66/)).toHaveCount(1);
  });

  await test.step('subscriptions', async () => {
    await button(page, 'Avanti').click();
    await expect(heading(page, 'Abbonamenti in automatico')).toBeInViewport({ ratio: 1 });
    await button(page, 'Mese successivo').click();
    await expect(text(page, /Ti devono 24,00/)).toBeVisible();
  });

  await test.step('cards', async () => {
    await button(page, 'Avanti').click();
    await expect(heading(page, 'Carte fedeltà in comune')).toBeInViewport({ ratio: 1 });
    await button(page, 'Mostra il codice della carta').click();
    await expect(page.getByTestId('sample-barcode')).toHaveCSS('opacity', '1');
  });

  await button(page, 'Inizia').click();
  await expect(button(page, 'Accedi')).toBeVisible();
  await restartApp(page, '/');
  await expect(button(page, 'Accedi')).toBeVisible();
});

test('the tutorial replays from Settings and returns there', async ({ world, open }) => {
  const page = await open(await world.person('Anna'), { path: '/settings' });
  await button(page, 'Replay tutorial').click();
  await expect(heading(page, 'A group for every plan')).toBeInViewport();
  await button(page, 'Skip').click();
  await expect(heading(page, 'Settings')).toBeVisible();
});
