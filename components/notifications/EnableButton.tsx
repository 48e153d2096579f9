import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useToast } from '@/components/ui/Toast';
import { useSession } from '@/lib/session/hooks';

/** Opens the system prompt for notification permission. */
export function EnableButton({ className }: { className?: string }) {
  const { t } = useTranslation();
  const { notifications } = useSession();
  const showToast = useToast();

  async function handlePress() {
    if (await notifications.requestPermission()) showToast({ text: t('push.enabled') });
  }

  return <Button small className={className} label={t('push.enable')} onPress={handlePress} />;
}
