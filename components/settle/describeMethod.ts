import type { TFunction } from 'i18next';
import { isOpeningBalance } from '@/core/imports/types';
import type { Settlement } from '@/core/model/settlement';

export const describeMethod = (settlement: Settlement, t: TFunction): string =>
  isOpeningBalance(settlement) ? t('imports.openingBalance') : t(`common.method.${settlement.method}`);
