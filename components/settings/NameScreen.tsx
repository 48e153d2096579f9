import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NameField } from '@/components/auth/fields';
import { useAuthForm } from '@/components/auth/useAuthForm';
import { useLeaveGuard } from '@/components/common/useLeaveGuard';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Hero } from '@/components/ui/Hero';
import { Body, Footer, Screen } from '@/components/ui/Screen';
import { ok } from '@/core/result';
import { useUser } from '@/lib/session/hooks';
import { useProfileUpdate } from './useProfileUpdate';

export function NameScreen() {
  const { t } = useTranslation();
  const user = useUser();
  const saveProfile = useProfileUpdate();
  const form = useAuthForm({ name: user.displayName });
  const displayName = form.values.name.trim();
  const guard = useLeaveGuard(displayName !== user.displayName);

  const handleSave = () =>
    form.submitForm(
      async () => ok(await saveProfile({ displayName })),
      (isSaved) => isSaved && guard.leave(),
    );

  return (
    <Screen>
      <Hero nav="close" title={t('settings.editName')} />
      <Body>
        <View className="my-3 self-center rounded-full border border-line bg-card p-1.5">
          <Avatar person={{ id: user.id, name: displayName }} size={80} />
        </View>
        <NameField
          {...form.getFieldProps('name')}
          autoFocus
          returnKeyType="done"
          onSubmitEditing={handleSave}
        />
      </Body>
      <Footer>
        <Button label={t('common.save')} onPress={handleSave} />
      </Footer>
      {guard.prompt}
    </Screen>
  );
}
