import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { usePreference, useRuntime } from '@/lib/app/hooks';
import { sendSignInLink } from '@/lib/auth/emails';
import { reauthenticateWithPassword } from '@/lib/auth/reauthenticate';
import { useUser } from '@/lib/session/hooks';
import { PasswordField } from './fields';
import { SubmitButton } from './SubmitButton';
import { useAuthForm } from './useAuthForm';

/**
 * Re-authenticates by password or by an e-mailed link, then calls `onConfirmed`, which must unmount the form.
 * Both methods are offered because Firebase does not reveal whether an account has a password.
 */
export function ReauthenticationForm({ onConfirmed }: { onConfirmed(): void }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { email } = useUser();
  const form = useAuthForm({ password: '' });
  const [isLinkSent, setIsLinkSent] = useState(false);

  const authenticatedAt = usePreference('authenticatedAt');
  const [initialAuthenticatedAt] = useState(authenticatedAt);
  // A link is handled by a screen above this one, which must close before the caller navigates.
  const isConfirmed =
    useIsFocused() && authenticatedAt !== null && authenticatedAt !== initialAuthenticatedAt;
  const handleConfirmed = useEffectEvent(onConfirmed);
  useEffect(() => {
    if (isConfirmed) handleConfirmed();
  }, [isConfirmed]);

  const handleSubmit = () => form.submitForm(() => reauthenticateWithPassword(runtime, form.values.password));
  const handleLinkPress = () =>
    form.runRequest(
      () => sendSignInLink(runtime, email),
      () => setIsLinkSent(true),
    );

  return (
    <View className="gap-3">
      <View className="gap-1 px-1">
        <Text role="heading" variant="heading">
          {t('auth.reauthenticate.title')}
        </Text>
        <Text variant="caption" ink="muted">
          {t('auth.reauthenticate.body')}
        </Text>
      </View>
      <PasswordField
        {...form.getFieldProps('password')}
        label={t('auth.fields.currentPassword')}
        onSubmitEditing={handleSubmit}
      />
      <SubmitButton
        form={form}
        pill={false}
        label={t('auth.reauthenticate.confirm')}
        onPress={handleSubmit}
      />
      {isLinkSent && (
        <Notice tone="good" icon="mail-unread-outline" text={t('auth.reauthenticate.linkSent', { email })} />
      )}
      <Button
        variant="tinted"
        icon="sparkles-outline"
        label={t(isLinkSent ? 'auth.inbox.resend' : 'auth.reauthenticate.sendLink')}
        onPress={handleLinkPress}
      />
    </View>
  );
}
