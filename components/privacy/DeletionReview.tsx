import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { GroupTile } from '@/components/common/GroupTile';
import { getBalancesPath } from '@/components/common/routes';
import { ManageSubscriptionRow } from '@/components/plan/ManageSubscriptionRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Body, Footer } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { balanceTone } from '@/components/ui/tones';
import { useFormat } from '@/components/ui/useFormat';
import { getBalanceStatus } from '@/core/groups/positions';
import { isCreator } from '@/core/groups/roles';
import { heirOf } from '@/core/people/membership';
import { netOf } from '@/core/people/roster';
import { useLedgers, usePlan } from '@/lib/session/hooks';
import type { Ledger } from '@/lib/sync/ledger';
import { DownloadDataRow } from './DownloadDataRow';
import { TopicRow } from './TopicRow';

const SECTIONS = [
  {
    name: 'deleted',
    tone: 'bad',
    topics: [
      { name: 'identity', icon: 'person-outline' },
      { name: 'uploads', icon: 'receipt-outline' },
      { name: 'membership', icon: 'repeat-outline' },
    ],
  },
  { name: 'kept', tone: 'good', topics: [{ name: 'entries', icon: 'people-outline' }] },
] as const;

/** The first step of a deletion: its effects, and the balances that are still open. */
export function DeletionReview({ onContinue }: { onContinue(): void }) {
  const { t } = useTranslation();
  const { pro } = usePlan();
  return (
    <>
      <Body>
        {pro && (
          <>
            <StoreSubscriptionNotice />
            <Card>
              <ManageSubscriptionRow />
            </Card>
          </>
        )}
        <GroupsSection />
        {SECTIONS.map((section) => (
          <Section key={section.name} title={t(`privacy.deletion.sections.${section.name}`)}>
            <Card divided>
              {section.topics.map(({ name, icon }) => (
                <TopicRow
                  key={name}
                  icon={icon}
                  tone={section.tone}
                  title={t(`privacy.deletion.${name}.title`)}
                  body={t(`privacy.deletion.${name}.body`)}
                />
              ))}
            </Card>
          </Section>
        ))}
        <Section title={t('privacy.deletion.sections.copy')}>
          <Card>
            <DownloadDataRow />
          </Card>
        </Section>
      </Body>
      <Footer>
        <Button variant="warning" label={t('common.continue')} onPress={onContinue} />
      </Footer>
    </>
  );
}

export function StoreSubscriptionNotice() {
  const { t } = useTranslation();
  return (
    <Notice
      icon="storefront-outline"
      title={t('privacy.deletion.store.title')}
      text={t('privacy.deletion.store.body')}
    />
  );
}

const hasOpenBalance = ({ group, me }: Ledger) => netOf(group, me.id) !== 0;

/** Lists the groups in which the user has a balance or is the creator. */
function GroupsSection() {
  const { t } = useTranslation();
  const ledgers = useLedgers().filter(
    (ledger) => hasOpenBalance(ledger) || isCreator(ledger.group, ledger.me),
  );
  if (ledgers.length === 0) return null;
  return (
    <Section title={t('privacy.deletion.sections.groups')}>
      <Card divided>
        {ledgers.map((ledger) => (
          <AffectedGroupRow key={ledger.group.id} ledger={ledger} />
        ))}
      </Card>
      {ledgers.some(hasOpenBalance) && (
        <Text variant="caption" ink="muted" className="px-1 pt-2">
          {t('privacy.deletion.openBalances')}
        </Text>
      )}
    </Section>
  );
}

function AffectedGroupRow({ ledger: { group, me } }: { ledger: Ledger }) {
  const { t } = useTranslation();
  const format = useFormat();
  const net = netOf(group, me.id);

  function describeEffect() {
    const successor = heirOf(group, me);
    if (!successor) return t('privacy.deletion.groupErased');
    return isCreator(group, me) ? t('privacy.deletion.groupPassed', { name: successor.name }) : undefined;
  }

  return (
    <Row
      testID={`affected-group-${group.name}`}
      leading={<GroupTile group={group} size={38} />}
      title={group.name}
      subtitle={describeEffect()}
      value={net === 0 ? undefined : format.signed(net, group.currency)}
      valueInk={balanceTone(net)}
      status={t(`home.status.${getBalanceStatus(net)}`)}
      onPress={() => router.push(getBalancesPath(group.id))}
    />
  );
}
