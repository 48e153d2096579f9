import { useTranslation } from 'react-i18next';
import { unique } from '@/core/collections';
import { CURRENCIES } from '@/core/money/currency';
import { OptionSheet } from './OptionSheet';

const PINNED_CODES = ['EUR', 'GBP', 'USD', 'CHF'];
const ORDERED_CODES = unique([...PINNED_CODES, ...CURRENCIES.map(({ code }) => code)]);

interface Props {
  selected: string | null;
  onSelect(code: string): void;
  onClose(): void;
}

export function CurrencySheet(props: Props) {
  const { t } = useTranslation();
  const namesByCode: Record<string, string> = t('currencies', { returnObjects: true });
  const options = ORDERED_CODES.map((code) => ({ id: code, title: code, subtitle: namesByCode[code] }));
  return <OptionSheet title={t('common.currency')} options={options} {...props} />;
}
