import { getStringAsync } from 'expo-clipboard';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Hero } from '@/components/ui/Hero';
import { IconTile } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Body, Footer, Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { formatInviteCode, INVITE_CODE_LENGTH, parseInviteCode } from '@/core/groups/inviteCode';
import { useInvitePreview } from '@/lib/groups/useInvitePreview';
import { InviteScanner } from './InviteScanner';
import { JoinPreview } from './JoinPreview';

/** Takes a typed, pasted or scanned invitation, or the `code` search parameter, and shows the group's preview. */
export function JoinScreen() {
  const { t } = useTranslation();
  const { code: linkedCode } = useLocalSearchParams<{ code?: string }>();
  const [text, setText] = useState(linkedCode ?? '');
  const [isScanning, setIsScanning] = useState(false);
  const { state, loadPreview, clearPreview } = useInvitePreview(linkedCode);
  const isLoading = state.status === 'loading';

  function handleChangeText(value: string) {
    setText(value);
    clearPreview();
  }

  function submitText(value: string) {
    const code = parseInviteCode(value);
    setText(code ? formatInviteCode(code) : value);
    loadPreview(value);
  }

  async function pasteText() {
    const clipboardText = await getStringAsync();
    if (clipboardText !== '') submitText(clipboardText);
  }

  function openScanner() {
    Keyboard.dismiss();
    setIsScanning(true);
  }

  function getErrorText() {
    if (state.status === 'malformed') return t('groups.join.malformed', { length: INVITE_CODE_LENGTH });
    return state.status === 'refused' ? t(`refusals.${state.refusal.code}`) : null;
  }

  if (state.status === 'loaded') {
    return (
      <JoinPreview code={state.code} preview={state.preview} onChangeCode={() => handleChangeText('')} />
    );
  }

  return (
    <Screen>
      <Hero nav="close" title={t('groups.join.title')} />
      <Body>
        <Field
          autoFocus={linkedCode === undefined}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="go"
          label={t('groups.join.code')}
          hint={t('groups.join.codeHint')}
          error={getErrorText()}
          value={text}
          onChangeText={handleChangeText}
          onSubmitEditing={() => submitText(text)}
          trailing={<Button small variant="plain" label={t('groups.join.paste')} onPress={pasteText} />}
        />
        {isLoading ? (
          <SkeletonRows count={2} />
        ) : (
          <Card>
            <Row
              chevron
              leading={<IconTile name="scan-outline" />}
              title={t('groups.join.scan')}
              subtitle={t('groups.join.scanSubtitle')}
              onPress={openScanner}
            />
          </Card>
        )}
      </Body>
      <Footer>
        <Button label={t('common.continue')} disabled={isLoading} onPress={() => submitText(text)} />
      </Footer>
      {isScanning && <InviteScanner onScan={submitText} onClose={() => setIsScanning(false)} />}
    </Screen>
  );
}
