import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openSettleUp } from '@/components/common/routes';
import { usePeople } from '@/components/common/usePeople';
import { AvatarStack } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/components/ui/useFormat';
import type { Transfer } from '@/core/balances/transfers';
import type { Ledger } from '@/lib/sync/ledger';
import { describeDebt } from './describeDebt';
import { RemindButton } from './RemindButton';

/** One "X owes Y" line. Its buttons wrap below the text when the row is too narrow. */
export function TransferRow({ ledger, transfer }: { ledger: Ledger; transfer: Transfer }) {
  const { t } = useTranslation();
  const format = useFormat();
  const people = usePeople(ledger);
  const debt = describeDebt(transfer, people, t);
  const amount = format.money(transfer.amountMinor, ledger.group.currency);

  return (
    <View className="flex-row flex-wrap items-center justify-end gap-y-1 px-3.5 py-2.5">
      <AvatarStack people={[people.get(transfer.from), people.get(transfer.to)]} size={25} />
      <View accessible className="grow basis-28 pr-1 pl-2.5">
        <Text variant="row" numberOfLines={3}>
          {debt}
        </Text>
        <Text variant="label" ink="muted" numeric>
          {amount}
        </Text>
      </View>
      <View className="flex-row items-center">
        {people.isMe(transfer.to) && <RemindButton ledger={ledger} transfer={transfer} />}
        <Button
          small
          variant="tinted"
          label={t('balances.settle')}
          spokenLabel={t('balances.settleDebt', { debt, amount })}
          onPress={() => openSettleUp(ledger.group.id, transfer)}
        />
      </View>
    </View>
  );
}
