import { CATEGORY_LOOK } from '@/components/common/category';
import { IconTile, type IconName } from '@/components/ui/Icon';
import type { Tone } from '@/components/ui/tones';
import type { ActivityEvent } from '@/core/model/activity';

const EVENT_ICONS: Record<Exclude<ActivityEvent['type'], 'expense.added'>, { name: IconName; tone: Tone }> = {
  'group.created': { name: 'sparkles-outline', tone: 'accent' },
  'group.edited': { name: 'create-outline', tone: 'blue' },
  'group.codeRenewed': { name: 'key-outline', tone: 'warn' },
  'group.imported': { name: 'download-outline', tone: 'accent' },
  'person.added': { name: 'person-add-outline', tone: 'accent' },
  'person.joined': { name: 'person-add-outline', tone: 'accent' },
  'person.reactivated': { name: 'person-add-outline', tone: 'accent' },
  'person.renamed': { name: 'create-outline', tone: 'blue' },
  'person.left': { name: 'exit-outline', tone: 'muted' },
  'person.removed': { name: 'person-remove-outline', tone: 'muted' },
  'person.deactivated': { name: 'person-remove-outline', tone: 'muted' },
  'person.merged': { name: 'people-outline', tone: 'accent' },
  'expense.edited': { name: 'create-outline', tone: 'blue' },
  'expense.deleted': { name: 'trash-outline', tone: 'bad' },
  'expense.restored': { name: 'arrow-undo-outline', tone: 'olive' },
  'settlement.added': { name: 'swap-horizontal-outline', tone: 'good' },
  'settlement.deleted': { name: 'arrow-undo-outline', tone: 'bad' },
  'reminder.sent': { name: 'notifications-outline', tone: 'warn' },
  'suggestion.sent': { name: 'chatbubble-ellipses-outline', tone: 'blue' },
  'suggestion.accepted': { name: 'checkmark-circle-outline', tone: 'good' },
  'suggestion.declined': { name: 'close-circle-outline', tone: 'bad' },
  'suggestion.withdrawn': { name: 'chatbubble-outline', tone: 'muted' },
  'subscription.added': { name: 'repeat-outline', tone: 'accent' },
  'subscription.billed': { name: 'repeat-outline', tone: 'good' },
  'subscription.edited': { name: 'create-outline', tone: 'blue' },
  'subscription.paused': { name: 'pause-outline', tone: 'muted' },
  'subscription.resumed': { name: 'play-outline', tone: 'olive' },
  'subscription.skipped': { name: 'play-skip-forward-outline', tone: 'muted' },
  'subscription.unskipped': { name: 'arrow-undo-outline', tone: 'olive' },
  'subscription.deleted': { name: 'trash-outline', tone: 'bad' },
};

export function EventTile({ event }: { event: ActivityEvent }) {
  if (event.type === 'expense.added') return <IconTile {...CATEGORY_LOOK[event.after.category]} />;
  return <IconTile {...EVENT_ICONS[event.type]} />;
}
