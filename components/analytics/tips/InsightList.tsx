import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import type { Insights } from '@/core/analytics/tips/insights';
import type { Tip } from '@/core/analytics/tips/types';
import { TipRow } from './TipRow';

const STATUS_ICONS = {
  waiting: 'hourglass-outline',
  noBaseline: 'leaf-outline',
  none: 'checkmark-circle-outline',
} as const;

interface Props {
  /** Undefined while history is still loading. */
  insights: Insights | undefined;
  currency: string;
  onTipPress(tip: Tip): void;
}

/** Returns the reason why some or all tips are absent, or undefined if there is nothing to explain. */
function getStatus(insights: Insights | undefined): keyof typeof STATUS_ICONS | undefined {
  if (!insights) return 'waiting';
  if (!insights.hasBaseline) return 'noBaseline';
  return insights.tips.length === 0 ? 'none' : undefined;
}

export function InsightList({ insights, currency, onTipPress }: Props) {
  const { t } = useTranslation();
  const status = getStatus(insights);
  return (
    <Section title={t('analytics.tips.title')}>
      <Card divided>
        {insights?.tips.map((tip) => (
          <TipRow key={tip.id} tip={tip} currency={currency} onPress={() => onTipPress(tip)} />
        ))}
        {status && (
          <Row
            leading={<IconTile name={STATUS_ICONS[status]} tone="muted" />}
            title={t(`analytics.tips.${status}.title`)}
            subtitle={t(`analytics.tips.${status}.hint`)}
          />
        )}
      </Card>
    </Section>
  );
}
