import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, type FieldProps } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { LIMITS } from '@/core/limits';
import { MAX_EMAIL_LENGTH, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@/lib/auth/validation';

interface Props extends Partial<FieldProps> {
  value: string;
  onChangeText(text: string): void;
}

export function NameField(props: Props) {
  const { t } = useTranslation();
  return (
    <Field
      label={t('auth.fields.name')}
      hint={t('auth.fields.nameHint')}
      leading={<Icon name="person-outline" size={18} ink="muted" />}
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      maxLength={LIMITS.personName}
      {...props}
    />
  );
}

/** Trims its value, since keyboard suggestions append a space. */
export function EmailField({ onChangeText, ...props }: Props) {
  const { t } = useTranslation();
  return (
    <Field
      label={t('auth.fields.email')}
      leading={<Icon name="mail-outline" size={18} ink="muted" />}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      textContentType="username"
      autoCorrect={false}
      maxLength={MAX_EMAIL_LENGTH}
      onChangeText={(text) => onChangeText(text.trim())}
      {...props}
    />
  );
}

export function PasswordField(props: Props) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <Field
      label={t('auth.fields.password')}
      leading={<Icon name="lock-closed-outline" size={18} ink="muted" />}
      trailing={
        <IconButton
          variant="plain"
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'auth.fields.hidePassword' : 'auth.fields.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoComplete="current-password"
      autoCorrect={false}
      maxLength={MAX_PASSWORD_LENGTH}
      returnKeyType="go"
      {...props}
    />
  );
}

export function NewPasswordField(props: Props) {
  const { t } = useTranslation();
  return (
    <PasswordField
      label={t('auth.fields.newPassword')}
      hint={t('auth.fields.passwordHint', { min: MIN_PASSWORD_LENGTH })}
      autoComplete="new-password"
      {...props}
    />
  );
}
