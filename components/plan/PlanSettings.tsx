import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openPaywall } from '@/components/common/useOutcome';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { FREE_LIMITS, QUOTAS, type Quota } from '@/core/plans/plan';
import { usePlan } from '@/lib/session/hooks';
import { ManageSubscriptionRow } from './ManageSubscriptionRow';
import { usePaidUntilText } from './usePaidUntilText';

function UsageMeter({ quota }: { quota: Quota }) {
  const { t } = useTranslation();
  const { pro, [quota]: used } = usePlan();
  const limit = FREE_LIMITS[quota];
  const label = t(`paywall.settings.quotas.${quota}`);
  return (
    <View testID={`usage-${quota}`} className="w-1/2 justify-between gap-1.5 p-2">
      <View accessible>
        <Text variant="strong" numeric>
          {pro ? used : t('paywall.settings.usage', { used, limit })}
        </Text>
        <Text variant="caption" ink="muted">
          {label}
        </Text>
      </View>
      {!pro && <ProgressBar fraction={used / limit} label={label} />}
    </View>
  );
}

export function PlanSettings() {
  const { t } = useTranslation();
  const { pro } = usePlan();
  const paidUntilText = usePaidUntilText();
  return (
    <Section title={t('paywall.settings.title')} aside={pro ? t('paywall.comparison.unlimited') : undefined}>
      <Card divided>
        <View className="flex-row flex-wrap p-1.5">
          {QUOTAS.map((quota) => (
            <UsageMeter key={quota} quota={quota} />
          ))}
        </View>
        <Row
          leading={<IconTile name="sparkles-outline" tone="warn" />}
          title={t(pro ? 'paywall.title' : 'paywall.getPro')}
          subtitle={paidUntilText ?? t('paywall.settings.upgradeHint')}
          chevron
          onPress={openPaywall}
        />
        <ManageSubscriptionRow />
      </Card>
    </Section>
  );
}
