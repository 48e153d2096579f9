import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TINT } from '@/components/ui/tones';
import { Touch } from '@/components/ui/Touch';
import { useFormat } from '@/components/ui/useFormat';
import type { SplitEvaluation } from '@/core/expenses/form/evaluate';
import { distributeRemainder } from '@/core/expenses/form/split';
import type { FormSectionProps } from './types';

const STATUS_ICONS = {
  good: 'checkmark',
  warn: 'ellipsis-horizontal-circle-outline',
  bad: 'alert-circle-outline',
  muted: 'calculator-outline',
} satisfies Record<string, IconName>;

function useSplitStatus(split: SplitEvaluation): { tone: keyof typeof STATUS_ICONS; text: string } {
  const { t } = useTranslation();
  const format = useFormat();
  const { targetMinor, remainderMinor, currency } = split;
  const amount = format.money(Math.abs(remainderMinor), currency);

  if (split.portions.length === 0) return { tone: 'bad', text: t('expenseForm.errors.nobodySelected') };
  if (split.errors.size > 0) return { tone: 'bad', text: t('expenseForm.errors.splitInvalid') };
  if (targetMinor === null) return { tone: 'muted', text: t('expenseForm.remainder.noTotal') };
  if (remainderMinor > 0) return { tone: 'warn', text: t('expenseForm.remainder.left', { amount }) };
  if (remainderMinor < 0) return { tone: 'bad', text: t('expenseForm.remainder.over', { amount }) };
  return {
    tone: 'good',
    text: t('expenseForm.remainder.assigned', { amount: format.money(targetMinor, currency) }),
  };
}

/** Says whether the split adds up to the total, and offers to distribute what is left. */
export function RemainderBar({
  form,
  evaluation,
  className = '',
}: FormSectionProps & { className?: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { split } = evaluation;
  const { tone, text } = useSplitStatus(split);

  function handleDistributePress() {
    for (const { participantId, value } of distributeRemainder(split.portions, split.remainderMinor))
      form.patchPortions([participantId], { amountText: format.plain(value, split.currency) });
  }

  return (
    <View
      testID="remainder"
      className={`min-h-11 flex-row items-center gap-2 px-3.5 ${tone === 'muted' ? 'bg-card' : TINT[tone]} ${className}`}
    >
      <Icon name={STATUS_ICONS[tone]} size={17} ink={tone} />
      <Text aria-live="polite" variant="label" ink={tone} numeric className="flex-1 py-1">
        {text}
      </Text>
      {tone === 'good' && (
        <Text variant="label" ink={tone} numeric>
          {t('expenseForm.remainder.left', { amount: format.money(0, split.currency) })}
        </Text>
      )}
      {tone === 'warn' && (
        <Touch onPress={handleDistributePress} className="min-h-11 justify-center">
          <Text variant="label" ink={tone} className="underline">
            {t('expenseForm.remainder.distribute')}
          </Text>
        </Touch>
      )}
    </View>
  );
}
