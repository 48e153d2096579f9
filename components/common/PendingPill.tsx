import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui/Pill';

/** Marks anything that the server hasn't confirmed yet. */
export function PendingPill() {
  const { t } = useTranslation();
  return <Pill tone="warn" icon="time-outline" label={t('common.pending')} />;
}
