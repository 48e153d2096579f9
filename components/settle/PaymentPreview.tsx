import { useTranslation } from 'react-i18next';
import type { People } from '@/components/common/usePeople';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { balanceTone } from '@/components/ui/tones';
import { useFormat } from '@/components/ui/useFormat';
import type { Transfer } from '@/core/balances/transfers';
import type { Group } from '@/core/model/group';
import { netOf } from '@/core/people/roster';
import { findOverpayment } from '@/core/settlements/payments';

interface Props {
  group: Group;
  people: People;
  payment: Transfer;
}

export function OverpaymentNotice({ group, people, payment }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const overpayment = findOverpayment(group, payment);
  if (!overpayment) return null;

  const { side, participantId, excessMinor } = overpayment;
  const values = { name: people.name(participantId), amount: format.money(excessMinor, group.currency) };
  const subject = people.isMe(participantId) ? 'you' : 'other';
  return <Notice icon="alert-circle-outline" text={t(`settle.record.overpaid.${side}.${subject}`, values)} />;
}

/** Both parties' nets after `payment`. */
export function BalancesPreview({ group, people, payment }: Props) {
  const { t } = useTranslation();
  const format = useFormat();

  function renderRow(participantId: string, changeMinor: number) {
    const net = netOf(group, participantId);
    return (
      <Row
        leading={<Avatar person={people.get(participantId)} />}
        title={people.label(participantId)}
        value={format.signed(net + changeMinor, group.currency)}
        valueInk={balanceTone(net + changeMinor)}
        status={t('settle.record.currentNet', { amount: format.signed(net, group.currency) })}
      />
    );
  }

  return (
    <Section title={t('settle.record.preview')}>
      <Card divided>
        {renderRow(payment.from, payment.amountMinor)}
        {renderRow(payment.to, -payment.amountMinor)}
      </Card>
    </Section>
  );
}
