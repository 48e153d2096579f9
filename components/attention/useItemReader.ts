import { useTranslation } from 'react-i18next';
import { useFormat } from '@/components/ui/useFormat';
import type { Reader } from '@/core/activity/reader';
import type { OutboxItem } from '@/lib/outbox/item';
import { useLedger } from '@/lib/session/hooks';

/** Returns a reader with the currency in which `item` was entered, and no people if its group is not on the device. */
export function useItemReader(item: OutboxItem): Reader {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const ledger = useLedger(item.groupId ?? undefined);
  return {
    t,
    locale,
    currency: item.currency ?? '',
    people: ledger?.group.people ?? [],
    participantId: ledger?.me.id ?? '',
  };
}
