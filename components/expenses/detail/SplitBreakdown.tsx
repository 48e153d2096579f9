import { useTranslation } from 'react-i18next';
import { usePeople } from '@/components/common/usePeople';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useFormat } from '@/components/ui/useFormat';
import type { Expense } from '@/core/model/expense';
import type { Ledger } from '@/lib/sync/ledger';

export function SplitBreakdown({ ledger, expense }: { ledger: Ledger; expense: Expense }) {
  const { t } = useTranslation();
  const format = useFormat();
  const people = usePeople(ledger);
  return (
    <Section
      title={t(`expenses.detail.split.${expense.splitMode}`)}
      aside={t('common.people', { count: expense.shares.length })}
    >
      <Card divided>
        {expense.shares.map(({ participantId, shareUnits, amountMinor }) => (
          <Row
            key={participantId}
            testID={`share-${people.name(participantId)}`}
            leading={<Avatar person={people.get(participantId)} />}
            title={people.label(participantId)}
            subtitle={
              shareUnits === null ? undefined : t('expenses.detail.shareUnits', { count: shareUnits })
            }
            value={format.money(amountMinor, ledger.group.currency)}
          />
        ))}
      </Card>
    </Section>
  );
}
