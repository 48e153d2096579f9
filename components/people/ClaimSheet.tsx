import { useTranslation } from 'react-i18next';
import { CommandSheet } from '@/components/common/CommandSheet';
import { getCreatorName, isCreator } from '@/core/groups/roles';
import { claimPerson } from '@/lib/groups/claimPerson';
import { useSession } from '@/lib/session/hooks';
import { usePersonSummary, type PersonSheetProps } from './personSheet';

/** Confirms that the user is the external `person`. */
export function ClaimSheet({ ledger, person, onClose }: PersonSheetProps) {
  const { t } = useTranslation();
  const session = useSession();
  const { name, balanceText } = usePersonSummary(ledger, person);
  const needsApproval = !isCreator(ledger.group, ledger.me);
  const creator = { name: getCreatorName(ledger.group) };

  return (
    <CommandSheet
      destructive={false}
      icon="git-merge-outline"
      title={t('people.claim.title', { name })}
      body={balanceText}
      stops={[t('people.claim.permanent')]}
      stays={[t('people.claim.merges'), ...(needsApproval ? [t('people.claim.needsApproval', creator)] : [])]}
      confirmLabel={needsApproval ? t('people.claim.send') : t('people.claim.action')}
      successText={needsApproval ? t('people.claim.sent', creator) : t('people.claim.done', { name })}
      onSubmit={() => claimPerson(session, ledger.group.id, person.id)}
      onClose={onClose}
    />
  );
}
