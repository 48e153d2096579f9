import { useTranslation } from 'react-i18next';
import { CURRENCIES } from '@/core/money/currency';
import { OptionSheet } from './OptionSheet';

const COMMON = ['EUR', 'GBP', 'USD', 'CHF'];
const rank = (code: string) => (COMMON.includes(code) ? COMMON.indexOf(code) : COMMON.length);

const OPTIONS = [...CURRENCIES]
  .sort((a, b) => rank(a.code) - rank(b.code))
  .map(({ code, name }) => ({ id: code, title: code, subtitle: name }));

interface Props {
  selected: string | null;
  onSelect(code: string): void;
  onClose(): void;
}

export function CurrencySheet(props: Props) {
  const { t } = useTranslation();
  return <OptionSheet title={t('common.currency')} options={OPTIONS} {...props} />;
}
