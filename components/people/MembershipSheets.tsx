import { useTranslation } from 'react-i18next';
import { CommandSheet } from '@/components/common/CommandSheet';
import { getDepartureEffects } from '@/core/groups/personActions';
import { isExternal } from '@/core/people/roster';
import { useSession } from '@/lib/session/hooks';
import { usePersonSummary, type PersonSheetProps } from './personSheet';

/** Confirms deactivating or removing `person`. */
export function DepartureSheet({
  ledger,
  person,
  action,
  onClose,
}: PersonSheetProps & { action: 'deactivate' | 'remove' }) {
  const { t } = useTranslation();
  const { dispatch } = useSession();
  const { name, balanceText } = usePersonSummary(ledger, person);
  const isRemoval = action === 'remove';
  const effects = getDepartureEffects(person, ledger.subscriptions).map((effect) =>
    t(`people.effects.${effect}`),
  );

  return (
    <CommandSheet
      icon={isRemoval ? 'person-remove-outline' : 'pause-outline'}
      title={t(`people.${action}.title`, { name })}
      body={balanceText}
      stops={isRemoval ? [...effects, t('people.effects.unlisted')] : effects}
      stays={
        isRemoval
          ? [t('people.effects.historyStays')]
          : [t('people.effects.balanceStays'), t('people.effects.reversible')]
      }
      confirmLabel={t(`people.${action}.action`)}
      successText={t(`people.${action}.done`, { name })}
      onSubmit={() =>
        dispatch({ type: `person.${action}`, groupId: ledger.group.id, participantId: person.id })
      }
      onClose={onClose}
    />
  );
}

export function ReactivateSheet({ ledger, person, onClose }: PersonSheetProps) {
  const { t } = useTranslation();
  const { dispatch } = useSession();
  const { name, balanceText } = usePersonSummary(ledger, person);

  return (
    <CommandSheet
      destructive={false}
      icon="play-outline"
      title={t('people.reactivate.title', { name })}
      body={balanceText}
      stays={[t('people.reactivate.splits'), ...(isExternal(person) ? [] : [t('people.reactivate.access')])]}
      confirmLabel={t('people.reactivate.action')}
      successText={t('people.reactivate.done', { name })}
      onSubmit={() =>
        dispatch({ type: 'person.reactivate', groupId: ledger.group.id, participantId: person.id })
      }
      onClose={onClose}
    />
  );
}
