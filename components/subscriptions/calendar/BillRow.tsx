import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openExpense, openSubscription } from '@/components/common/routes';
import { ServiceTile } from '@/components/common/ServiceTile';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { useFormat } from '@/components/ui/useFormat';
import type { Bill } from '@/core/subscriptions/bills';
import { describeShare } from '../labels';

/** Renders one cycle. A billed one opens its expense, and a scheduled one its subscription. */
export function BillRow({ bill }: { bill: Bill }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { group, shareMinor, isBilled } = bill;
  return (
    <Row
      testID="bill-row"
      leading={<ServiceTile name={bill.name} />}
      title={bill.name}
      marks={
        isBilled && (
          <View accessible role="img" aria-label={t('subscriptions.calendar.billed')}>
            <Icon name="checkmark-circle" size={16} ink="good" />
          </View>
        )
      }
      subtitle={`${format.nearDay(bill.day)} · ${group.name}`}
      value={format.money(bill.amountMinor, group.currency)}
      status={describeShare(shareMinor, group.currency, format, t)}
      onPress={() =>
        isBilled ? openExpense(group.id, bill.expenseId) : openSubscription(group.id, bill.subscriptionId)
      }
    />
  );
}
