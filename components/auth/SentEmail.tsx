import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

const RESEND_COOLDOWN_SECONDS = 30;

/** Returns the seconds left of the cooldown that started at `sentAt`, or 0 if `sentAt` is null. */
function useCooldown(sentAt: number | null): number {
  const [now, setNow] = useState(Date.now);
  const elapsedSeconds = sentAt === null ? Infinity : Math.max(0, Math.floor((now - sentAt) / 1000));
  const remainingSeconds = Math.max(0, RESEND_COOLDOWN_SECONDS - elapsedSeconds);
  const isActive = remainingSeconds > 0;
  useEffect(() => {
    if (!isActive) return;
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isActive]);
  return remainingSeconds;
}

interface Props {
  email: string;
  sentAt: number | null;
  onResend(): Promise<unknown>;
}

/** The recipient of an e-mail and a rate-limited resend button. */
export function SentEmail({ email, sentAt, onResend }: Props) {
  const { t } = useTranslation();
  const seconds = useCooldown(sentAt);
  return (
    <>
      <Card className="gap-1 p-4">
        <Text variant="strong" className="text-center">
          {email}
        </Text>
        <Text variant="caption" ink="muted" className="text-center">
          {t('auth.inbox.spamHint')}
        </Text>
      </Card>
      <Button
        pill
        variant="outline"
        icon="refresh-outline"
        label={seconds > 0 ? t('auth.inbox.resendIn', { seconds }) : t('auth.inbox.resend')}
        disabled={seconds > 0}
        onPress={onResend}
      />
    </>
  );
}
