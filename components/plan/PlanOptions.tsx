import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Tick } from '@/components/ui/Toggle';
import { Touch } from '@/components/ui/Touch';
import { useFormat } from '@/components/ui/useFormat';
import type { StorePlan } from '@/lib/billing/billing';
import { getMonthlyEquivalent, getSavingPercent } from '@/lib/billing/pricing';

interface OptionProps {
  plan: StorePlan;
  savingPercent: number;
  isSelected: boolean;
  disabled: boolean;
  onPress(): void;
}

function PlanOption({ plan, savingPercent, isSelected, disabled, onPress }: OptionProps) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Touch
      role="radio"
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      className={`flex-row items-center gap-3 rounded-card border-2 bg-card px-3.5 py-2.5 ${isSelected ? 'border-fill' : 'border-line'}`}
    >
      <Tick checked={isSelected} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="strong">{t(`paywall.periods.${plan.period}`)}</Text>
          {savingPercent > 0 && <Pill tone="good" label={t('paywall.saving', { percent: savingPercent })} />}
        </View>
        <Text variant="caption" ink="muted">
          {plan.period === 'yearly'
            ? t('paywall.perMonth', { price: format.money(getMonthlyEquivalent(plan), plan.currency) })
            : t('paywall.billedMonthly')}
        </Text>
      </View>
      <Text variant="figure" numeric>
        {format.money(plan.priceMinor, plan.currency)}
      </Text>
    </Touch>
  );
}

interface Props {
  plans: readonly StorePlan[];
  selectedId: string | undefined;
  disabled: boolean;
  onSelect(planId: string): void;
}

export function PlanOptions({ plans, selectedId, disabled, onSelect }: Props) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('paywall.choosePlan')} className="gap-2">
      {plans.map((plan) => (
        <PlanOption
          key={plan.id}
          plan={plan}
          savingPercent={getSavingPercent(plan, plans)}
          isSelected={plan.id === selectedId}
          disabled={disabled}
          onPress={() => onSelect(plan.id)}
        />
      ))}
    </View>
  );
}
