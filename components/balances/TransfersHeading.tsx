import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePeople } from '@/components/common/usePeople';
import { useShareText } from '@/components/common/useShareText';
import { Section } from '@/components/ui/Section';
import { useFormat } from '@/components/ui/useFormat';
import type { Ledger } from '@/lib/sync/ledger';

export function TransfersHeading({ ledger }: { ledger: Ledger }) {
  const { t } = useTranslation();
  const format = useFormat();
  const people = usePeople(ledger);
  const shareText = useShareText();
  const { group } = ledger;

  // Other people read the text, so it uses the sender's name instead of "you".
  function shareTransfers() {
    const title = t('balances.sharedTitle', { group: group.name, date: format.day(format.today, 'medium') });
    const lines = group.transfers.map(({ from, to, amountMinor }) =>
      t('balances.sharedLine', {
        debtor: people.name(from),
        creditor: people.name(to),
        amount: format.money(amountMinor, group.currency),
      }),
    );
    return shareText([title, ...lines].join('\n'));
  }

  return (
    <View className="pt-3">
      <Section title={t('balances.whoOwesWhom')} aside={t('common.share')} onPress={shareTransfers} />
    </View>
  );
}
