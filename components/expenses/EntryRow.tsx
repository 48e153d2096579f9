import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PendingPill } from '@/components/common/PendingPill';
import { isQuestioned, QuestionedPill } from '@/components/common/QuestionedPill';
import { usePeople, type People } from '@/components/common/usePeople';
import { Icon, IconTile, type IconName } from '@/components/ui/Icon';
import { useFormat } from '@/components/ui/useFormat';
import { isExpense, type Entry } from '@/core/model/rows';
import type { Ledger } from '@/lib/sync/ledger';
import { describeEntry, type RowTexts } from './describeEntry';
import { EntryRowLayout } from './EntryRowLayout';
import { ExpenseTile } from './ExpenseTile';

/** Each text that is given replaces the row's default. */
interface DisplayOptions extends Omit<RowTexts, 'title'> {
  /** For a row under a heading that already shows the year. */
  isYearHidden?: boolean;
}

interface EntryRowProps extends DisplayOptions {
  ledger: Ledger;
  entry: Entry;
}

/** One expense or settlement, which opens its detail screen. Changes to other entries do not re-render its content. */
export function EntryRow({ ledger, entry, ...options }: EntryRowProps) {
  const people = usePeople(ledger);
  return (
    <EntryRowContent
      entry={entry}
      people={people}
      currency={ledger.group.currency}
      isPending={ledger.pendingIds.has(entry.id)}
      hasSuggestion={isQuestioned(ledger, entry.id)}
      {...options}
    />
  );
}

interface ContentProps extends DisplayOptions {
  entry: Entry;
  people: People;
  currency: string;
  isPending: boolean;
  hasSuggestion: boolean;
}

const EntryRowContent = memo(function EntryRowContent(props: ContentProps) {
  const { entry, people, currency, isPending, hasSuggestion, isYearHidden, ...overrides } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const expense = isExpense(entry) ? entry : null;
  return (
    <EntryRowLayout
      tile={expense ? <ExpenseTile expense={expense} /> : <IconTile name="swap-horizontal" tone="good" />}
      marks={
        <>
          {!!expense?.subscriptionId && <Mark icon="repeat" label={t('expenses.marks.subscription')} />}
          {!!expense?.receiptKey && <Mark icon="attach" label={t('expenses.marks.receipt')} />}
        </>
      }
      pill={isPending ? <PendingPill /> : hasSuggestion && <QuestionedPill />}
      {...describeEntry(entry, { people, currency, format, t, isYearHidden })}
      {...overrides}
      onPress={() => router.push(`/groups/${entry.groupId}/${expense ? 'expenses' : 'payments'}/${entry.id}`)}
    />
  );
});

function Mark({ icon, label }: { icon: IconName; label: string }) {
  return (
    <View accessible role="img" aria-label={label}>
      <Icon name={icon} size={16} ink="muted" />
    </View>
  );
}
