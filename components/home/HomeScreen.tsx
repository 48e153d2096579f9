import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActivityBell } from '@/components/activity/ActivityBell';
import { NotificationPrimer } from '@/components/notifications/NotificationPrimer';
import { ClaimPrompt } from '@/components/people/ClaimPrompt';
import { WeekStrip } from '@/components/subscriptions/WeekStrip';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Hero } from '@/components/ui/Hero';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useHasGroupList, useLedgers, useOffline, useSession, useUser } from '@/lib/session/hooks';
import { AccessNotices } from './AccessNotices';
import { DebtsCard } from './DebtsCard';
import { GroupRow } from './GroupRow';
import { NoGroups } from './NoGroups';
import { PositionSummary } from './PositionSummary';
import { Shortcuts } from './Shortcuts';

function getDayPeriod(timestamp: number) {
  const hour = new Date(timestamp).getHours();
  if (hour < 5 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

/** The Groups tab. Every balance comes from the group documents, so its cost is independent of the expense count. */
export function HomeScreen() {
  const { t } = useTranslation();
  const session = useSession();
  const user = useUser();
  const ledgers = useLedgers();
  const insets = useSafeAreaInsets();
  const isOffline = useOffline();
  const hasGroupList = useHasGroupList();
  const [isScrolled, setIsScrolled] = useState(false);
  const hasGroups = ledgers.length > 0;
  const [firstName] = user.displayName.split(' ');

  return (
    <Screen>
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
      >
        {/* Extends the header's colour into the overscroll area on iOS. */}
        <View className="absolute inset-x-0 -top-250 h-250 bg-hero-top" />
        <Hero
          nav="none"
          title={t(`home.greeting.${getDayPeriod(session.clock.now())}`, { name: firstName })}
          leading={<Avatar person={{ id: user.id, name: user.displayName }} size={40} />}
          actions={<ActivityBell />}
        >
          <PositionSummary ledgers={ledgers} />
        </Hero>
        <View className="gap-3 px-3.5 pt-3 pb-5">
          {hasGroups && <DebtsCard ledgers={ledgers} />}
          <AccessNotices />
          {ledgers.map((ledger) => (
            <ClaimPrompt key={ledger.group.id} ledger={ledger} subtitle={ledger.group.name} />
          ))}
          {hasGroups && (
            <>
              <Shortcuts ledgers={ledgers} />
              <Section title={t('home.yourGroups')}>
                <Card divided>
                  {ledgers.map((ledger) => (
                    <GroupRow key={ledger.group.id} ledger={ledger} />
                  ))}
                </Card>
              </Section>
              <NotificationPrimer />
              <WeekStrip />
            </>
          )}
          {!hasGroups && (hasGroupList || isOffline ? <NoGroups /> : <SkeletonRows />)}
        </View>
      </ScrollView>
      {/* Keeps the light status bar legible once the header has scrolled away. */}
      {isScrolled && <View className="absolute inset-x-0 top-0 bg-hero-top" style={{ height: insets.top }} />}
    </Screen>
  );
}
