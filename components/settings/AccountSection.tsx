import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useToast } from '@/components/ui/Toast';
import { ToggleRow } from '@/components/ui/Toggle';
import { usePreference, useRuntime } from '@/lib/app/hooks';
import { useUser } from '@/lib/session/hooks';

function AppLockRow() {
  const { t } = useTranslation();
  const { preferences, services } = useRuntime();
  const showToast = useToast();

  async function handleChange(appLockEnabled: boolean) {
    if (!(await services.biometrics.isAvailable())) {
      preferences.setState({ appLockEnabled: false });
      if (appLockEnabled) showToast({ text: t('settings.lock.unavailable'), failed: true });
    } else if (await services.biometrics.authenticate(t('auth.reauthenticate.title'))) {
      preferences.setState({ appLockEnabled });
    }
  }

  return (
    <ToggleRow
      leading={<IconTile name="finger-print-outline" tone="good" />}
      title={t('settings.lock.title')}
      subtitle={t('settings.lock.hint')}
      on={usePreference('appLockEnabled')}
      onChange={handleChange}
    />
  );
}

export function AccountSection() {
  const { t } = useTranslation();
  const { displayName } = useUser();
  return (
    <Section title={t('settings.account')}>
      <Card divided>
        <Row
          leading={<IconTile name="person-outline" />}
          title={t('auth.fields.name')}
          subtitle={displayName}
          chevron
          onPress={() => router.navigate('/account/name')}
        />
        <Row
          leading={<IconTile name="key-outline" tone="warn" />}
          title={t('settings.password.title')}
          chevron
          onPress={() => router.navigate('/account/password')}
        />
        <AppLockRow />
      </Card>
    </Section>
  );
}
