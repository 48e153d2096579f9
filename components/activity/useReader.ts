import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/components/ui/useFormat';
import type { Reader } from '@/core/activity/reader';
import type { Ledger } from '@/lib/sync/ledger';

/** Returns the signed-in member of a group as the reader of its activity. */
export function useReader({ group, me }: Pick<Ledger, 'group' | 'me'>): Reader {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const { people, currency } = group;
  return useMemo(
    () => ({ people, currency, participantId: me.id, locale, t }),
    [people, currency, me.id, locale, t],
  );
}
