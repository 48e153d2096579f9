import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Hero } from '@/components/ui/Hero';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/components/ui/useFormat';
import { addMonths, dayInMonth, monthOf } from '@/core/days/day';
import { FREE_LIMITS, isQuota, type Gate } from '@/core/plans/plan';
import { FEATURE_ICONS } from './features';
import { usePaidUntilText } from './usePaidUntilText';

function Headline({ icon, title, hint }: { icon: IconName; title: string; hint: string }) {
  return (
    <View className="flex-row items-center gap-3.5">
      <View className="size-13 items-center justify-center rounded-button bg-hero-tile">
        <Icon name={icon} size={26} ink="white" />
      </View>
      <View className="flex-1 gap-0.5">
        <Text role="heading" variant="heading" ink="white" maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        <Text variant="caption" ink="hero-muted" maxFontSizeMultiplier={1.3}>
          {hint}
        </Text>
      </View>
    </View>
  );
}

function GateHeadline({ gate }: { gate: Gate | undefined }) {
  const { t } = useTranslation();
  const format = useFormat();
  const reason = gate ?? 'general';
  const values = {
    limit: isQuota(reason) ? FREE_LIMITS[reason] : undefined,
    resetDay: format.day(dayInMonth(addMonths(monthOf(format.today), 1), 1)),
  };
  return (
    <Headline
      icon={gate ? FEATURE_ICONS[gate] : 'sparkles-outline'}
      title={t(`paywall.reasons.${reason}.title`, values)}
      hint={t(`paywall.reasons.${reason}.hint`, values)}
    />
  );
}

/** Says which `gate` opened the Paywall, or that the account already has Pro. */
export function PaywallHeader({ gate }: { gate: Gate | undefined }) {
  const { t } = useTranslation();
  const paidUntilText = usePaidUntilText();
  return (
    <Hero nav="close" title={t('paywall.title')}>
      {paidUntilText ? (
        <Headline icon="sparkles" title={t('paywall.active.title')} hint={paidUntilText} />
      ) : (
        <GateHeadline gate={gate} />
      )}
    </Hero>
  );
}
