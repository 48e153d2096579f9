import { useTranslation } from 'react-i18next';
import { PendingPill } from '@/components/common/PendingPill';
import { openPayoutForm } from '@/components/common/routes';
import { MethodTile } from '@/components/settle/MethodTile';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { saveOwnPayouts } from '@/core/payouts/api';
import { HANDLE_FIELDS } from '@/core/payouts/details';
import { maskIban } from '@/core/payouts/iban';
import { PAYMENT_APPS } from '@/core/settlements/methods';
import { usePayoutDetails } from '@/lib/payouts/hooks';
import { useOutbox } from '@/lib/session/hooks';

/** The Settings section that summarises the account's payout details. */
export function PayoutSettings() {
  const { t } = useTranslation();
  const details = usePayoutDetails();
  const isPending = useOutbox().some(
    ({ command, refusal }) => command.type === saveOwnPayouts.type && !refusal,
  );
  const savedApps = PAYMENT_APPS.filter((app) => details?.[HANDLE_FIELDS[app]]);
  const appNames = savedApps.map((app) => t(`common.method.${app}`)).join(', ');
  const rowProps = { chevron: true, marks: isPending && <PendingPill />, onPress: openPayoutForm };

  return (
    <Section title={t('settle.payouts.title')}>
      <Card divided>
        <Row
          {...rowProps}
          leading={<IconTile name="phone-portrait-outline" tone="blue" />}
          title={t('settle.payouts.apps')}
          subtitle={details && (appNames || t('settle.payouts.noApps'))}
        />
        <Row
          {...rowProps}
          leading={<MethodTile method="iban" />}
          title={t('common.method.iban')}
          subtitle={details && (details.iban ? maskIban(details.iban) : t('settle.payouts.noIban'))}
        />
      </Card>
    </Section>
  );
}
