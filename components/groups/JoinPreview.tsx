import { router, useNavigation } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupTile } from '@/components/common/GroupTile';
import { useOutcome, usePlanGate } from '@/components/common/useOutcome';
import { AvatarStack } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Hero } from '@/components/ui/Hero';
import { Body, Footer, Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/components/ui/Toast';
import { findExternalByName, type InvitePreview } from '@/core/groups/invites';
import { redeemInvite } from '@/lib/groups/redeemInvite';
import { useSession, useUser } from '@/lib/session/hooks';
import { ClaimOptions, toAvatarPerson } from './ClaimOptions';

interface Props {
  code: string;
  preview: InvitePreview;
  onChangeCode(): void;
}

export function JoinPreview({ code, preview, onChangeCode }: Props) {
  const { t } = useTranslation();
  const session = useSession();
  const navigation = useNavigation();
  const { displayName } = useUser();
  const checkPlan = usePlanGate();
  const checkOutcome = useOutcome();
  const showToast = useToast();
  const { groupId, creatorName, people, isMember } = preview;
  const externals = people.filter(({ isExternal }) => isExternal);
  const [claimedId, setClaimedId] = useState(findExternalByName(people, displayName)?.id ?? null);

  const openGroup = () => router.replace(`/groups/${groupId}`);

  async function handleJoinPress() {
    // After a timeout the account can already be a member, and its retry must not count as a second group.
    if (!session.ledgers.get(groupId) && !checkPlan('groups')) return;
    if (!checkOutcome(await redeemInvite(session, { code, claimedId }))) return;
    if (claimedId !== null) showToast({ text: t('people.claim.sent', { name: creatorName }) });
    if (navigation.isFocused()) openGroup();
  }

  return (
    <Screen>
      <Hero nav="close" title={t('groups.join.title')} />
      <Body>
        <Card className="items-center gap-1 px-4 py-5">
          <GroupTile group={{ id: groupId, icon: preview.icon }} size={68} />
          <Text ink="muted" className="pt-2 text-center">
            {isMember ? t('groups.join.alreadyMember') : t('groups.join.invitedBy', { name: creatorName })}
          </Text>
          <Text role="heading" variant="title" className="pb-2 text-center">
            {preview.name}
          </Text>
          <AvatarStack people={people.map(toAvatarPerson)} size={32} max={5} />
          <Text variant="caption" ink="muted">
            {`${t('common.people', { count: people.length })} · ${preview.currency}`}
          </Text>
        </Card>
        {!isMember && externals.length > 0 && (
          <ClaimOptions
            externals={externals}
            creatorName={creatorName}
            selectedId={claimedId}
            onSelect={setClaimedId}
          />
        )}
        <Button small variant="plain" label={t('groups.join.otherCode')} onPress={onChangeCode} />
      </Body>
      <Footer>
        {isMember ? (
          <Button label={t('groups.join.open')} onPress={openGroup} />
        ) : (
          <Button label={t('groups.join.confirm')} onPress={handleJoinPress} />
        )}
      </Footer>
    </Screen>
  );
}
