import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EntryHistory } from '@/components/activity/EntryHistory';
import { PendingPill } from '@/components/common/PendingPill';
import { ServiceTile } from '@/components/common/ServiceTile';
import { Suggestions } from '@/components/suggestions/Suggestions';
import { FittedAmount } from '@/components/ui/FittedAmount';
import { Hero } from '@/components/ui/Hero';
import { IconButton } from '@/components/ui/IconButton';
import { Pill } from '@/components/ui/Pill';
import { Body, Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/components/ui/useFormat';
import type { SubscriptionProps } from '../createSubscriptionRoute';
import { DueDays } from '../DueDays';
import { describeStatus } from '../labels';
import { openEditForm } from '../navigation';
import { ActionList } from './ActionList';
import { ActionSheet } from './ActionSheet';
import { BillingHistory } from './BillingHistory';
import { PriceHistory, PriceNotice } from './Prices';
import { ShareList } from './ShareList';
import { StatusNotice } from './StatusNotice';
import { useSubscriptionActions } from './useSubscriptionActions';

export function SubscriptionScreen(props: SubscriptionProps) {
  const { ledger, subscription } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const actions = useSubscriptionActions(props);
  const { group } = ledger;
  const { id, name, active } = subscription;
  const editButton = actions.isOwner && (
    <IconButton icon="create-outline" label={t('common.edit')} onPress={() => openEditForm(group.id, id)} />
  );

  return (
    <Screen>
      <Hero title={name} paused={!active} actions={editButton}>
        <View className="flex-row items-center gap-3.5">
          <ServiceTile name={name} size={60} />
          <View className="flex-1">
            <FittedAmount amount={format.money(subscription.amountMinor, group.currency)} ink="white" />
            <Text variant="caption" ink="hero-muted" numberOfLines={2}>
              {t(`subscriptions.perCycle.${subscription.cycle}`)} · {group.name}
            </Text>
          </View>
        </View>
        <View className="flex-row flex-wrap gap-2">
          <Pill icon={active ? 'calendar-outline' : undefined} {...describeStatus(subscription, format, t)} />
          {ledger.pendingIds.has(id) && <PendingPill />}
        </View>
      </Hero>
      <Body>
        <Suggestions ledger={ledger} targetId={id} />
        <StatusNotice {...props} actions={actions} />
        <PriceNotice {...props} />
        <ShareList {...props} />
        {active && <DueDays state={subscription} />}
        <BillingHistory {...props} />
        <PriceHistory {...props} />
        <ActionList actions={actions} />
        <EntryHistory ledger={ledger} subjectId={id} />
      </Body>
      <ActionSheet {...props} actions={actions} />
    </Screen>
  );
}
