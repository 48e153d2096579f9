import { memo } from 'react';
import { View } from 'react-native';
import { PendingPill } from '@/components/common/PendingPill';
import { FittedAmount } from '@/components/ui/FittedAmount';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { useFormat } from '@/components/ui/useFormat';
import type { ExpenseWithReceipt } from '@/core/receipts/grid';
import { describeReceipt } from './describeReceipt';
import { PhotoPreview } from './PhotoImage';
import { usePhoto } from './usePhoto';

interface Props {
  expense: ExpenseWithReceipt;
  currency: string;
  isPending: boolean;
  onPress(expenseId: string): void;
}

export const ReceiptTile = memo(function ReceiptTile({ expense, currency, isPending, onPress }: Props) {
  const format = useFormat();
  const photo = usePhoto(expense.receiptKey, 'thumbnail');
  const { title, subtitle } = describeReceipt(expense, currency, format);
  return (
    <Touch
      testID="receipt-tile"
      aria-label={`${title}, ${subtitle}`}
      onPress={() => onPress(expense.id)}
      className="overflow-hidden rounded-button border border-line bg-card"
    >
      <PhotoPreview photo={photo} className="aspect-[5/6] w-full" />
      <View className="px-2 py-1.5">
        <Text variant="small" ink="muted" numberOfLines={1}>
          {title}
        </Text>
        <FittedAmount amount={format.money(expense.amountMinor, currency)} preferredSize={13} ink="ink" />
      </View>
      {isPending && (
        <View className="absolute top-1.5 left-1.5 max-w-[90%]">
          <PendingPill />
        </View>
      )}
    </Touch>
  );
});
