import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Tick } from '@/components/ui/Toggle';
import { useFormat } from '@/components/ui/useFormat';
import type { FormValues } from '@/core/subscriptions/form';

interface Props {
  values: FormValues;
  expenseCount: number;
  /** The amount of one cycle, or undefined while the typed amount is invalid. */
  amountMinor: number | undefined;
  currency: string;
  onChange(patch: Partial<FormValues>): void;
}

/** For a start date in the past: states how many expenses it creates, and offers to begin with the next cycle. */
export function BackfillChoice({ values, expenseCount, amountMinor, currency, onChange }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const getOptionProps = (backfill: boolean) =>
    ({
      role: 'radio',
      'aria-checked': values.backfill === backfill,
      leading: <Tick checked={values.backfill === backfill} />,
      onPress: () => onChange({ backfill }),
    }) as const;

  return (
    <Section title={t('subscriptions.backfill.title')}>
      <Card divided role="radiogroup">
        <Row
          {...getOptionProps(true)}
          title={t('subscriptions.backfill.add', { count: expenseCount })}
          subtitle={t('subscriptions.backfill.addHint', { day: format.day(values.startDate) })}
          value={amountMinor === undefined ? undefined : format.money(amountMinor * expenseCount, currency)}
        />
        <Row
          {...getOptionProps(false)}
          title={t('subscriptions.backfill.next')}
          subtitle={t('subscriptions.backfill.nextHint')}
        />
      </Card>
    </Section>
  );
}
