import { useTranslation } from 'react-i18next';
import { usePeople } from '@/components/common/usePeople';
import { Avatar } from '@/components/ui/Avatar';
import { PagedCard } from '@/components/ui/PagedCard';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useFormat } from '@/components/ui/useFormat';
import { getParticipantCosts } from '@/core/subscriptions/costs';
import type { Ledger } from '@/lib/sync/ledger';

/** Renders each person's monthly cost over the group's active subscriptions. */
export function ParticipantCosts({ ledger }: { ledger: Ledger }) {
  const { t } = useTranslation();
  const format = useFormat();
  const people = usePeople(ledger);
  const costs = getParticipantCosts(ledger.group, ledger.subscriptions);
  if (costs.length === 0) return null;
  return (
    <Section title={t('subscriptions.perPerson')}>
      <PagedCard
        items={costs}
        renderItem={({ participantId, monthlyMinor, subscriptionNames }) => (
          <Row
            key={participantId}
            testID="participant-cost"
            leading={<Avatar person={people.get(participantId)} />}
            title={people.label(participantId)}
            subtitle={subscriptionNames.join(', ')}
            value={format.money(monthlyMinor, ledger.group.currency)}
          />
        )}
      />
    </Section>
  );
}
