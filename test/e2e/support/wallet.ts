import type { Page } from '@playwright/test';

export const getCardTiles = (page: Page) => page.getByTestId('card-tile').filter({ visible: true });

export const getCardTile = (page: Page, storeName: string) =>
  getCardTiles(page).filter({ hasText: storeName });

export const getCodeSymbol = (page: Page, formatName: string) =>
  page.getByRole('img', { name: `Card code in ${formatName} format` });
