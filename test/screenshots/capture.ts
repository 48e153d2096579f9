import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { chunk } from '@/core/collections';
import { ROOT } from '@/dev/run/environment';
import { createTranslator } from '@/locales';
import { expect, test } from '../e2e/support/fixtures';

const LOOKS = [
  { locale: 'en', theme: 'light', width: 390 },
  { locale: 'fr', theme: 'dark', width: 360 },
  { locale: 'it', theme: 'dark', width: 430 },
  { locale: 'es', theme: 'light', width: 360, textScale: 1.3 },
] as const;
const HEIGHT = 800;
const PER_BOARD = 4;
const GAP = 12;

/** Stands in for a phone's text size setting: words grow, and icons and boxes don't. */
const scaleText = (page: Page, scale: number) =>
  page.evaluate((factor) => {
    const fresh = [...document.querySelectorAll('[class*="text-["]:not([data-scaled])')].filter(
      (element) => !element.style.fontSize,
    );
    const sizes = fresh.map((element) =>
      ['fontSize', 'lineHeight'].map((name) => [name, parseFloat(getComputedStyle(element)[name])]),
    );
    fresh.forEach((element, index) => {
      element.dataset.scaled = '';
      for (const [name, size] of sizes[index]) element.style[name] = `${size * factor}px`;
    });
  }, scale);

async function writeBoards(prefix: string, pictures: Buffer[], width: number) {
  for (const [index, row] of chunk(pictures, PER_BOARD).entries()) {
    await sharp({
      create: { width: row.length * (width + GAP), height: HEIGHT, channels: 3, background: 'grey' },
    })
      .composite(row.map((input, column) => ({ input, top: 0, left: column * (width + GAP) })))
      .toFile(`${prefix}-${index + 1}.png`);
  }
}

/**
 * Walks through a feature once in each look. `shot` saves the screen and fails on anything serious that axe finds.
 * The pictures land in dist/screenshots, singly and side by side on boards.
 */
export function tour(name: string, walk) {
  for (const look of LOOKS) {
    const label = `${look.locale}-${look.theme}`;
    test(`${name} ${label}`, async ({ world, open }) => {
      const folder = path.join(ROOT, 'dist/screenshots');
      const pictures: Buffer[] = [];
      mkdirSync(path.join(folder, label), { recursive: true });

      async function shot(page: Page, state: string) {
        await page.waitForTimeout(250);
        if ('textScale' in look) await scaleText(page, look.textScale);
        pictures.push(await page.screenshot());
        writeFileSync(path.join(folder, label, `${name}-${state}.png`), pictures.at(-1));
        if (process.env.SKIP_AXE) return;
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
        const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
        expect
          .soft(
            serious.flatMap(({ id, nodes }) =>
              nodes.map(({ html }) => `${state}: ${id}: ${html.slice(0, 200)}`),
            ),
          )
          .toEqual([]);
      }

      try {
        await walk({
          world,
          shot,
          locale: look.locale,
          t: createTranslator(look.locale).t,
          async open(person, options) {
            if (person) await world.patch(`users/${person.userId}`, { locale: look.locale });
            return open(person, {
              viewport: { width: look.width, height: HEIGHT },
              colorScheme: look.theme,
              locale: look.locale === 'en' ? 'en-GB' : look.locale,
              ...options,
            });
          },
        });
      } finally {
        await writeBoards(path.join(folder, `${name}-${label}`), pictures, look.width);
      }
    });
  }
}
