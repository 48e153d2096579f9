import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Missing } from '@/components/common/Missing';
import { usePeople } from '@/components/common/usePeople';
import { Avatar } from '@/components/ui/Avatar';
import { CardSlice } from '@/components/ui/Card';
import { Hero } from '@/components/ui/Hero';
import { List } from '@/components/ui/List';
import { Screen, useScrollProps } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { heroBalanceInk } from '@/components/ui/tones';
import { useFormat } from '@/components/ui/useFormat';
import type { Participant } from '@/core/model/group';
import { netOf, personOf } from '@/core/people/roster';
import { buildStatement } from '@/core/statements/statement';
import type { Ledger } from '@/lib/sync/ledger';
import { FittedAmount } from '@/components/ui/FittedAmount';
import { StatementHeader } from './StatementHeader';
import { StatementRow } from './StatementRow';

interface Props {
  ledger: Ledger;
  person: Participant;
}

export function StatementScreen({ ledger }: { ledger: Ledger }) {
  const { participantId } = useLocalSearchParams<{ participantId: string }>();
  const person = personOf(ledger.group, participantId);
  if (!person) return <Missing />;
  return (
    <Screen>
      <StatementHero ledger={ledger} person={person} />
      <StatementList ledger={ledger} person={person} />
    </Screen>
  );
}

function StatementHero({ ledger, person }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const people = usePeople(ledger);
  const isOwnStatement = people.isMe(person.id);
  const net = netOf(ledger.group, person.id);
  const position = net > 0 ? 'credit' : net < 0 ? 'debt' : 'zero';
  return (
    <Hero title={isOwnStatement ? t('balances.statement.titleMine') : people.name(person.id)}>
      <View className="flex-row items-center gap-3">
        <View accessible className="flex-1">
          <Text variant="caption" ink="hero-muted">
            {t(`balances.statement.${isOwnStatement ? 'mine' : 'theirs'}.${position}`)}
          </Text>
          <FittedAmount
            amount={format.money(Math.abs(net), ledger.group.currency)}
            ink={heroBalanceInk(net)}
          />
        </View>
        <Avatar person={person} size={48} />
      </View>
    </Hero>
  );
}

function StatementList({ ledger, person }: Props) {
  const { expenses, settlements } = ledger;
  const statement = useMemo(
    () => buildStatement(person.id, expenses, settlements),
    [person.id, expenses, settlements],
  );
  return (
    <List
      {...useScrollProps()}
      data={statement.lines}
      keyExtractor={({ entry }) => entry.id}
      ListHeaderComponent={
        <StatementHeader ledger={ledger} participantId={person.id} statement={statement} />
      }
      renderItem={({ item, index }) => (
        <CardSlice first={index === 0} last={index === statement.lines.length - 1}>
          <StatementRow ledger={ledger} line={item} />
        </CardSlice>
      )}
    />
  );
}
