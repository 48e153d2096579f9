import type { TFunction } from 'i18next';
import { useState } from 'react';
import { View } from 'react-native';
import { EventTile } from '@/components/activity/EventTile';
import { PersonNameSheet } from '@/components/people/PersonNameSheet';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { Reader } from '@/core/activity/reader';
import { isGroupCommand } from '@/core/ledger/commands';
import type { Refusal } from '@/core/refusal';
import { isCardCommand } from '@/core/wallet/commands';
import { listDependents } from '@/lib/attention/dependents';
import { describeItem } from '@/lib/attention/description';
import { listSuspectedPayments } from '@/lib/attention/duplicates';
import { listRemedies, type ParkedItem } from '@/lib/attention/remedies';
import { useLedger, useOutbox, usePlan } from '@/lib/session/hooks';
import { DependentList } from './DependentList';
import { DiscardButton } from './DiscardButton';
import { DuplicateQuestion } from './DuplicateQuestion';
import { RemedyButton } from './RemedyButton';
import { useItemReader } from './useItemReader';

function getReason({ code, gate }: Refusal, t: TFunction): string {
  return gate && gate !== 'analytics' ? t(`attention.planLimit.${gate}`) : t(`refusals.${code}`);
}

function ItemHeader({ item, reader }: { item: ParkedItem; reader: Reader }) {
  const { label, lines } = describeItem(item, reader);
  const [title, ...details] = lines;
  const groupName = item.command.type === 'group.create' ? undefined : item.about?.groupName;
  const caption = [title && label, groupName].filter(Boolean).join(' · ');
  return (
    <View className="flex-row gap-3">
      {item.about?.event ? (
        <EventTile event={item.about.event} />
      ) : (
        <IconTile name={isCardCommand(item.command) ? 'card-outline' : 'settings-outline'} />
      )}
      <View className="flex-1 justify-center gap-0.5">
        {caption !== '' && (
          <Text variant="small" ink="muted">
            {caption}
          </Text>
        )}
        <Text variant="strong">{title ?? label}</Text>
        {details.length > 0 && (
          <Text variant="caption" numeric selectable>
            {details.join('\n')}
          </Text>
        )}
      </View>
    </View>
  );
}

/** The reason for the refusal, the changes that wait for the item, and the buttons that resolve it. */
function ItemResolution({ item, reader }: { item: ParkedItem; reader: Reader }) {
  const { command, refusal } = item;
  const ledger = useLedger(item.groupId ?? undefined);
  const dependents = listDependents(useOutbox(), item);
  const isPro = usePlan().pro;
  const [isRenaming, setIsRenaming] = useState(false);

  if (refusal.code === 'possibleDuplicate' && isGroupCommand(command) && command.type === 'settlement.add') {
    const suspected = listSuspectedPayments(command, ledger);
    if (suspected.length > 0)
      return <DuplicateQuestion itemId={item.id} command={command} suspected={suspected} reader={reader} />;
  }

  const isLimitLifted = isPro && refusal.code === 'planLimit';
  const remedies = isLimitLifted ? [{ kind: 'retry' } as const] : listRemedies(item, ledger !== undefined);
  return (
    <>
      {isLimitLifted ? (
        <Notice tone="good" icon="checkmark-circle-outline" text={reader.t('attention.limitLifted')} />
      ) : (
        <Notice icon="alert-circle-outline" text={getReason(refusal, reader.t)} />
      )}
      <DependentList dependents={dependents} />
      <View className="flex-row flex-wrap gap-2">
        {remedies.map((remedy, index) => (
          <RemedyButton
            key={remedy.kind}
            item={item}
            remedy={remedy}
            isPrimary={index === 0}
            onRename={() => setIsRenaming(true)}
          />
        ))}
        <DiscardButton item={item} dependentCount={dependents.length} />
      </View>
      {isRenaming && isGroupCommand(command) && 'name' in command && (
        <PersonNameSheet replaces={item.id} command={command} onClose={() => setIsRenaming(false)} />
      )}
    </>
  );
}

export function ParkedItemCard({ item }: { item: ParkedItem }) {
  const reader = useItemReader(item);
  return (
    <Card testID="parked-item" className="mb-3 gap-3 p-3.5">
      <ItemHeader item={item} reader={reader} />
      {/* The key resets open sheets when the list recycles this card for another item. */}
      <ItemResolution key={item.id} item={item} reader={reader} />
    </Card>
  );
}
