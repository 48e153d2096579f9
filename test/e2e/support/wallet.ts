import type { Page } from '@playwright/test';
import { getVisibleByTestId } from './phone';

export const getCardTiles = (page: Page) => getVisibleByTestId(page, 'card-tile');

export const getCardTile = (page: Page, storeName: string) =>
  getCardTiles(page).filter({ hasText: storeName });

export const getCodeSymbol = (page: Page, formatName: string) =>
  page.getByRole('img', { name: `Card code in ${formatName} format` });
