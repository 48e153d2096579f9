import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { usePeople } from '@/components/common/usePeople';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { getClaims } from '@/core/groups/claims';
import { isCreator } from '@/core/groups/roles';
import type { Ledger } from '@/lib/sync/ledger';

interface Props {
  ledger: Ledger;
  subtitle?: string;
  className?: string;
}

/** Links the creator to the newest open claim of an external person. Renders nothing for other members. */
export function ClaimPrompt({ ledger, subtitle, className }: Props) {
  const { t } = useTranslation();
  const people = usePeople(ledger);
  const claim = getClaims(ledger.suggestions).find(({ status }) => status === 'open');
  if (!claim || !isCreator(ledger.group, ledger.me)) return null;

  return (
    <Card className={className}>
      <Row
        leading={<IconTile name="git-merge-outline" tone="warn" />}
        title={t('people.claim.prompt', {
          member: people.name(claim.createdBy),
          external: people.name(claim.proposal.targetId),
        })}
        subtitle={subtitle}
        trailing={
          <Button
            small
            variant="tinted"
            label={t('people.claim.review')}
            onPress={() => router.push(`/groups/${ledger.group.id}/settings`)}
          />
        }
      />
    </Card>
  );
}
