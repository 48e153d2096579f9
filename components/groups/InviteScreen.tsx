import { createURL } from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CommandSheet } from '@/components/common/CommandSheet';
import { GroupTile } from '@/components/common/GroupTile';
import { useCopyText } from '@/components/common/useCopyText';
import { useShareText } from '@/components/common/useShareText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Hero } from '@/components/ui/Hero';
import { IconTile } from '@/components/ui/Icon';
import { QrCard } from '@/components/ui/QrCard';
import { Row } from '@/components/ui/Row';
import { Body, Footer, Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { formatInviteCode } from '@/core/groups/inviteCode';
import { isCreator } from '@/core/groups/roles';
import type { Group } from '@/core/model/group';
import { useSession } from '@/lib/session/hooks';
import type { Ledger } from '@/lib/sync/ledger';
import { CreatorOnlyScreen } from './CreatorOnlyScreen';

const buildInviteLink = (group: Group) => createURL(`invite/${group.inviteCode}`);

export function InviteScreen({ ledger: { group, me } }: { ledger: Ledger }) {
  const { t } = useTranslation();
  const { dispatch } = useSession();
  const shareText = useShareText();
  const [isRenewing, setIsRenewing] = useState(false);
  const hasCode = group.inviteCode !== '';

  async function shareInvite() {
    const message = t('groups.invite.message', {
      group: group.name,
      link: buildInviteLink(group),
      code: formatInviteCode(group.inviteCode),
    });
    await shareText(message);
  }

  if (!isCreator(group, me)) return <CreatorOnlyScreen group={group} />;
  return (
    <Screen>
      <Hero title={t('groups.invite.title')} />
      <Body>
        {hasCode ? (
          <>
            <InviteCard group={group} />
            <Card>
              <Row
                chevron
                leading={<IconTile name="refresh-outline" tone="warn" />}
                title={t('groups.invite.renew')}
                onPress={() => setIsRenewing(true)}
              />
            </Card>
            <Text variant="caption" ink="muted" className="-mt-1.5 px-1">
              {t('groups.invite.warning')}
            </Text>
          </>
        ) : (
          <Card>
            <EmptyState
              icon="time-outline"
              tone="warn"
              title={t('groups.invite.pendingTitle')}
              hint={t('groups.invite.pendingHint')}
            />
          </Card>
        )}
      </Body>
      <Footer>
        <Button
          icon="share-outline"
          label={t('groups.invite.share')}
          disabled={!hasCode}
          onPress={shareInvite}
        />
      </Footer>
      {isRenewing && (
        <CommandSheet
          icon="refresh-outline"
          title={t('groups.invite.renewTitle')}
          stops={[t('groups.invite.renewStops')]}
          stays={[t('groups.invite.renewStays')]}
          confirmLabel={t('groups.invite.renew')}
          onSubmit={() => dispatch({ type: 'group.renewCode', groupId: group.id })}
          onClose={() => setIsRenewing(false)}
        />
      )}
    </Screen>
  );
}

function InviteCard({ group }: { group: Group }) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const link = buildInviteLink(group);

  return (
    <Card className="items-center gap-3 p-4">
      <View className="flex-row items-center gap-2.5">
        <GroupTile group={group} size={34} />
        <Text variant="heading" className="shrink">
          {group.name}
        </Text>
      </View>
      <QrCard value={link} label={t('groups.invite.qr')} size={168} quietZone={24} />
      <View className="items-center">
        <Text selectable testID="invite-code" variant="display" maxFontSizeMultiplier={1.2}>
          {formatInviteCode(group.inviteCode)}
        </Text>
        <Text variant="caption" ink="muted" className="text-center">
          {t('groups.invite.hint')}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-2 self-stretch">
        <Button
          small
          variant="tinted"
          icon="copy-outline"
          className="grow"
          label={t('groups.invite.copyCode')}
          onPress={() => copyText(group.inviteCode)}
        />
        <Button
          small
          variant="tinted"
          icon="link-outline"
          className="grow"
          label={t('groups.invite.copyLink')}
          onPress={() => copyText(link)}
        />
      </View>
    </Card>
  );
}
