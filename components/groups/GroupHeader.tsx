import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PendingPill } from '@/components/common/PendingPill';
import { AvatarStack } from '@/components/ui/Avatar';
import { Hero } from '@/components/ui/Hero';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { heroBalanceInk } from '@/components/ui/tones';
import { Touch } from '@/components/ui/Touch';
import { useFormat } from '@/components/ui/useFormat';
import { getBalanceStatus } from '@/core/groups/positions';
import { activePeople, netOf } from '@/core/people/roster';
import type { Ledger } from '@/lib/sync/ledger';
import { FittedAmount } from '@/components/ui/FittedAmount';

/** The group's name, the user's net balance and the links to search, receipts and settings. */
export function GroupHeader({ ledger, children }: { ledger: Ledger; children: ReactNode }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { group, me, pendingIds } = ledger;
  const net = netOf(group, me.id);
  const amount = format.money(Math.abs(net), group.currency);
  const people = activePeople(group);
  const openRoute = (segment: string) => router.push(`/groups/${group.id}/${segment}`);

  return (
    <Hero
      title={group.name}
      actions={
        <>
          <IconButton icon="search-outline" label={t('common.search')} onPress={() => openRoute('search')} />
          <IconButton
            icon="settings-outline"
            label={t('groups.detail.settings')}
            onPress={() => openRoute('settings')}
          />
        </>
      }
    >
      <View className="flex-row items-center gap-2.5">
        <View accessible testID="group-balance" className="min-h-15 flex-1 justify-center">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="caption" ink="hero-muted">
              {t(`groups.detail.${getBalanceStatus(net)}`)}
            </Text>
            {pendingIds.has(group.id) && <PendingPill />}
          </View>
          <FittedAmount amount={amount} ink={heroBalanceInk(net)} />
        </View>
        <Touch
          aria-label={t('common.people', { count: people.length })}
          onPress={() => openRoute('settings')}
          className="min-h-11 min-w-11 items-end justify-center"
        >
          <AvatarStack people={people} max={3} />
        </Touch>
        <IconButton
          icon="receipt-outline"
          label={t('groups.detail.receipts')}
          onPress={() => openRoute('receipts')}
        />
      </View>
      {children}
    </Hero>
  );
}
