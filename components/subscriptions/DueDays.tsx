import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/components/ui/useFormat';
import { dayOfMonth } from '@/core/days/day';
import type { BillingState } from '@/core/model/subscription';
import { listUpcomingDays } from '@/core/subscriptions/state';

const DUE_DAY_COUNT = 3;

/** Renders the next due days of an active `state`, with notes on short months and the end date. */
export function DueDays({ state }: { state: BillingState }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { cycle, startDate, endDate } = state;

  const notes: string[] = [];
  if (cycle === 'monthly' && dayOfMonth(startDate) > 28)
    notes.push(t('subscriptions.dueDays.shortMonths', { date: dayOfMonth(startDate) }));
  if (cycle === 'yearly' && startDate.endsWith('-02-29')) notes.push(t('subscriptions.dueDays.leapDay'));
  if (endDate !== null) notes.push(t('subscriptions.dueDays.ends', { day: format.day(endDate, 'long') }));

  return (
    <Section title={t('subscriptions.dueDays.title')}>
      <Card className="gap-2.5 p-2.5">
        <View className="flex-row gap-2">
          {listUpcomingDays(state, DUE_DAY_COUNT).map((day, index) => (
            <View
              key={day}
              accessible
              testID="due-day"
              className={`flex-1 items-center rounded-field px-1 py-2.5 ${index === 0 ? 'bg-accent-tint' : 'bg-inset'}`}
            >
              <Text variant="strong" ink={index === 0 ? 'accent' : 'ink'} className="text-center">
                {format.day(day, 'short')}
              </Text>
              <Text variant="small" ink={index === 0 ? 'accent' : 'muted'}>
                {cycle === 'weekly' ? format.day(day, 'weekday') : day.slice(0, 4)}
              </Text>
            </View>
          ))}
        </View>
        {notes.map((note) => (
          <View key={note} className="flex-row gap-2 px-1">
            <Icon name="information-circle-outline" size={17} ink="muted" />
            <Text variant="caption" ink="muted" className="flex-1">
              {note}
            </Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}
