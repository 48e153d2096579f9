import { Redirect, router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { Button } from '@/components/ui/Button';
import { PromptLink, TextLink } from '@/components/ui/TextLink';
import { usePreference, useRuntime } from '@/lib/app/hooks';
import { signInWithPassword } from '@/lib/auth/signIn';
import { useAuthFlow } from './AuthNavigator';
import { AuthScreen } from './AuthScreen';
import { ExpiredNotice } from './ExpiredNotice';
import { EmailField, PasswordField } from './fields';
import { InviteNotice } from './InviteNotice';
import { LanguageChip } from './LanguageChip';
import { SubmitButton } from './SubmitButton';
import { useAuthForm } from './useAuthForm';

export function SignInScreen() {
  return usePreference('onboardingDone') ? <SignInForm /> : <Redirect href="/onboarding" />;
}

function SignInForm() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const flow = useAuthFlow();
  const expiredAccount = usePreference('expiredAccount');
  const form = useAuthForm({ email: expiredAccount?.email ?? '', password: '' });
  const passwordInput = useRef<TextInput>(null);
  const { email, password } = form.values;

  useFocusEffect(
    useCallback(() => {
      if (flow.getState().restartName !== null) router.navigate('/sign-up');
    }, [flow]),
  );

  const handleSubmit = () => form.submitForm(() => signInWithPassword(runtime, email, password));

  function openRoute(route: '/sign-up' | '/magic-link' | '/forgot-password') {
    flow.setState({ email });
    router.navigate(route);
  }

  return (
    <AuthScreen
      title={t('auth.signIn.title')}
      subtitle={t('auth.signIn.subtitle')}
      action={<LanguageChip />}
      footer={
        <PromptLink
          prompt={t('auth.signIn.newHere')}
          label={t('auth.signIn.signUp')}
          onPress={() => openRoute('/sign-up')}
        />
      }
    >
      <InviteNotice />
      {expiredAccount && <ExpiredNotice account={expiredAccount} />}
      <EmailField
        {...form.getFieldProps('email')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <PasswordField {...form.getFieldProps('password')} ref={passwordInput} onSubmitEditing={handleSubmit} />
      <View className="-my-3 items-end">
        <TextLink label={t('auth.signIn.forgot')} onPress={() => openRoute('/forgot-password')} />
      </View>
      <SubmitButton form={form} label={t('auth.signIn.action')} onPress={handleSubmit} />
      <Button
        pill
        variant="outline"
        icon="sparkles-outline"
        label={t('auth.signIn.magicLink')}
        onPress={() => openRoute('/magic-link')}
      />
    </AuthScreen>
  );
}
