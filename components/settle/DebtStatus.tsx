import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { TINT } from '@/components/ui/tones';
import { useFormat } from '@/components/ui/useFormat';

/** The strip under the two parties that says whether the amount clears the debt. */
export function RemainderStrip({ remainderMinor, currency }: { remainderMinor: number; currency: string }) {
  const { t } = useTranslation();
  const amount = useFormat().money(Math.abs(remainderMinor), currency);
  const state = remainderMinor === 0 ? 'full' : remainderMinor > 0 ? 'partial' : 'excess';
  const tone = state === 'full' ? 'good' : 'warn';
  return (
    <View className={`flex-row items-center justify-center gap-2 px-3.5 py-2.5 ${TINT[tone]}`}>
      <Icon name={state === 'full' ? 'checkmark' : 'pie-chart-outline'} size={16} ink={tone} />
      <Text aria-live="polite" variant="label" ink={tone} className="shrink">
        {t(`settle.remainder.${state}`, { amount })}
      </Text>
    </View>
  );
}

interface NoticeProps {
  /** 0 if the debt is no longer listed. */
  debtMinor: number;
  currency: string;
  onUseAmount(): void;
}

/** Shown when the debt changes while the form is open. The typed amount is never changed automatically. */
export function DebtChangedNotice({ debtMinor, currency, onUseAmount }: NoticeProps) {
  const { t } = useTranslation();
  const amount = useFormat().money(debtMinor, currency);
  if (debtMinor === 0) return <Notice text={t('settle.debtCleared')} />;
  return (
    <Notice text={t('settle.debtChanged', { amount })}>
      <Button small variant="outline" label={t('settle.useAmount', { amount })} onPress={onUseAmount} />
    </Notice>
  );
}
