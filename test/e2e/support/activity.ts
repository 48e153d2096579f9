import type { Page } from '@playwright/test';

const getVisibleCards =
  (testId: string) =>
  (page: Page, text: string | RegExp = /./) =>
    page.getByTestId(testId).filter({ visible: true, hasText: text });

export const getActivityEntry = getVisibleCards('activity-entry');
export const getSuggestionCard = getVisibleCards('suggestion');
export const getParkedItem = getVisibleCards('parked-item');
