import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { FREE_LIMITS, isQuota, type Gate } from '@/core/plans/plan';
import { FEATURE_ICONS, PRO_FEATURES, type ProFeature } from './features';

interface ColumnsProps extends ViewProps {
  freeCell: ReactNode;
  proCell: ReactNode;
}

function Columns({ freeCell, proCell, children, className = '', ...viewProps }: ColumnsProps) {
  return (
    <View className={`min-h-9 flex-row ${className}`} {...viewProps}>
      <View className="flex-1 flex-row items-center gap-2.5 py-1.5 pl-3.5">{children}</View>
      <View className="w-[19%] items-center justify-center">{freeCell}</View>
      <View className="w-[25%] flex-row items-center justify-center gap-1 bg-accent-tint px-1">
        {proCell}
      </View>
    </View>
  );
}

function FeatureRow({ feature, isHighlighted }: { feature: ProFeature; isHighlighted: boolean }) {
  const { t } = useTranslation();
  const label = t(`paywall.features.${feature}`);
  const hasLimit = isQuota(feature);
  const freeText = hasLimit ? String(FREE_LIMITS[feature]) : t('paywall.comparison.notIncluded');
  const proText = t(hasLimit ? 'paywall.comparison.unlimited' : 'paywall.comparison.included');
  return (
    <Columns
      accessible
      role="listitem"
      aria-label={t('paywall.comparison.row', { feature: label, free: freeText, pro: proText })}
      className="border-t border-line"
      freeCell={
        hasLimit ? (
          <Text variant="caption" ink="muted" numeric>
            {freeText}
          </Text>
        ) : (
          <Icon name="remove" size={16} ink="muted" />
        )
      }
      proCell={
        hasLimit ? (
          <Text variant="small" ink="accent" className="shrink text-center">
            {proText}
          </Text>
        ) : (
          <Icon name="checkmark-circle" size={19} ink="accent" />
        )
      }
    >
      <Icon name={FEATURE_ICONS[feature]} size={17} ink={isHighlighted ? 'accent' : 'muted'} />
      <Text
        variant={isHighlighted ? 'label' : 'caption'}
        ink={isHighlighted ? 'accent' : 'ink'}
        className="flex-1"
      >
        {label}
      </Text>
    </Columns>
  );
}

/** The free plan against Pro, with the row of `gate` highlighted. */
export function Comparison({ gate }: { gate?: Gate }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Columns
        freeCell={
          <Text variant="label" ink="muted" maxFontSizeMultiplier={1.3}>
            {t('paywall.comparison.free')}
          </Text>
        }
        proCell={
          <>
            <Icon name="sparkles" size={13} ink="accent" />
            <Text variant="label" ink="accent" maxFontSizeMultiplier={1.3}>
              {t('common.pro')}
            </Text>
          </>
        }
      >
        <Text role="heading" variant="section" ink="muted" className="flex-1">
          {t('paywall.comparison.title')}
        </Text>
      </Columns>
      <View role="list">
        {PRO_FEATURES.map((feature) => (
          <FeatureRow key={feature} feature={feature} isHighlighted={feature === gate} />
        ))}
      </View>
    </Card>
  );
}
