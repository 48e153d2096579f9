import { useTranslation } from 'react-i18next';
import type { Portrayed } from '@/components/ui/Avatar';

export const SAMPLE_CURRENCY = 'EUR';

/** Returns the four people of the tutorial, the reader first. The ids select four different avatar tones. */
export function useSamplePeople(): Portrayed[] {
  const { t } = useTranslation();
  return [
    { id: '0', name: t('common.you') },
    { id: '1', name: 'Sofia' },
    { id: '2', name: 'Leo' },
    { id: '3', name: 'Nina' },
  ];
}
