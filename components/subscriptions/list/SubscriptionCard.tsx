import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PendingPill } from '@/components/common/PendingPill';
import { isQuestioned } from '@/components/common/QuestionedPill';
import { openSubscription } from '@/components/common/routes';
import { ServiceTile } from '@/components/common/ServiceTile';
import { usePeople } from '@/components/common/usePeople';
import { AvatarStack } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { TINT } from '@/components/ui/tones';
import { Touch } from '@/components/ui/Touch';
import { useFormat } from '@/components/ui/useFormat';
import type { Subscription } from '@/core/model/subscription';
import { getAnnouncedPriceChange, type PriceChange } from '@/core/subscriptions/prices';
import { getCycleProgress } from '@/core/subscriptions/state';
import type { Ledger } from '@/lib/sync/ledger';
import { describePayer, describePriceChange, describeStatus } from '../labels';

export function SubscriptionCard({ ledger, subscription }: { ledger: Ledger; subscription: Subscription }) {
  const { t } = useTranslation();
  const format = useFormat();
  const people = usePeople(ledger);
  const { currency } = ledger.group;
  const { id, name, amountMinor, cycle, participantIds } = subscription;
  const priceChange = getAnnouncedPriceChange(subscription, format.today);
  const hasLeaveRequest = isQuestioned(ledger, id);
  const isEvenSplit = amountMinor % participantIds.length === 0;

  return (
    <Touch testID="subscription-card" onPress={() => openSubscription(ledger.group.id, id)}>
      <Card>
        {priceChange && <PriceBanner change={priceChange} currency={currency} />}
        <View className="gap-3 p-3.5">
          <View className="flex-row items-center gap-2.5">
            <ServiceTile name={name} size={40} />
            <View className="flex-1">
              <View className="flex-row items-center gap-2.5">
                <Text variant="strong" numberOfLines={2} className="flex-1">
                  {name}
                </Text>
                <Text variant="heading" numeric>
                  {format.money(amountMinor, currency)}
                </Text>
              </View>
              <View className="flex-row flex-wrap justify-between gap-x-2.5">
                <Text variant="caption" ink="muted" numberOfLines={1} className="max-w-full">
                  {t(`subscriptions.cycle.${cycle}`)} · {describePayer(subscription, people, t)}
                </Text>
                {participantIds.length > 1 && (
                  <Text variant="caption" ink="muted">
                    {t(isEvenSplit ? 'subscriptions.card.each' : 'subscriptions.card.aboutEach', {
                      amount: format.money(Math.round(amountMinor / participantIds.length), currency),
                    })}
                  </Text>
                )}
              </View>
            </View>
          </View>
          <View className="flex-row items-center gap-2">
            <AvatarStack
              people={ledger.group.people.filter((person) => participantIds.includes(person.id))}
            />
            <View className="flex-1 flex-row flex-wrap justify-end gap-1.5">
              {ledger.pendingIds.has(id) ? (
                <PendingPill />
              ) : (
                hasLeaveRequest && <Pill tone="blue" label={t('suggestions.status.request')} />
              )}
              <Pill {...describeStatus(subscription, format, t)} />
            </View>
          </View>
          {subscription.active && (
            <View aria-hidden>
              <ProgressBar
                label={t('subscriptions.card.cycleProgress')}
                fraction={getCycleProgress(subscription, format.today)}
              />
            </View>
          )}
        </View>
      </Card>
    </Touch>
  );
}

function PriceBanner({ change, currency }: { change: PriceChange; currency: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { tone, icon, oldAmount } = describePriceChange(change.previous, change.latest, currency, format, t);
  return (
    <View className={`flex-row items-center gap-2 px-3.5 py-2 ${TINT[tone]}`}>
      <Icon name={icon} size={16} ink={tone} />
      <Text variant="caption" ink={tone} className="flex-1">
        {t('subscriptions.card.priceChange', {
          amount: oldAmount,
          day: format.day(change.latest.from),
        })}
      </Text>
    </View>
  );
}
