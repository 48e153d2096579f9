import { useTranslation } from 'react-i18next';
import { Icon, IconTile } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { useToast } from '@/components/ui/Toast';
import { useServices } from '@/lib/app/hooks';
import { APP_STORE } from './appStore';

/** Opens the store's subscriptions page, where Pro is changed or cancelled. */
export function ManageSubscriptionRow() {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useToast();

  function handlePress() {
    services
      .openUrl(APP_STORE.subscriptionsUrl)
      .catch(() => showToast({ text: t('paywall.manage.failed'), failed: true }));
  }

  return (
    <Row
      leading={<IconTile name="storefront-outline" tone="blue" />}
      title={t('paywall.manage.title')}
      subtitle={t('paywall.manage.hint', { store: APP_STORE.name })}
      trailing={<Icon name="open-outline" size={17} ink="muted" />}
      onPress={handlePress}
    />
  );
}
