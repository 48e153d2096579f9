import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useToast } from '@/components/ui/Toast';

export function CameraDeniedNotice() {
  const { t } = useTranslation();
  const showToast = useToast();
  const handleSettingsPress = () =>
    openSettings().catch(() => showToast({ text: t('receipts.camera.settingsError'), failed: true }));
  return (
    <Notice icon="camera-outline" text={t('wallet.scanner.denied')}>
      <Button small variant="outline" label={t('common.openSettings')} onPress={handleSettingsPress} />
    </Notice>
  );
}

export function ConflictNotice({ onRestoreDraft }: { onRestoreDraft(): void }) {
  const { t } = useTranslation();
  return (
    <Notice icon="sync-outline" title={t('refusals.conflict')} text={t('wallet.form.conflict')}>
      <Button small variant="outline" label={t('wallet.form.restoreDraft')} onPress={onRestoreDraft} />
    </Notice>
  );
}
