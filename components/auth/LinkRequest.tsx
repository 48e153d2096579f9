import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import type { AuthResult } from '@/lib/auth/errors';
import { AuthScreen, ProgressScreen } from './AuthScreen';
import { useCloseScreen } from './navigation';

interface Props<T> {
  /** Runs on mount and on each retry. */
  sendRequest(): Promise<AuthResult<T>>;
  renderSuccess(value: T): ReactNode;
  /** Replaces the error screen for `linkMismatch`. */
  mismatchFallback?: ReactNode;
}

/** Runs the request that an e-mail link triggers, and renders its progress and error states. */
export function LinkRequest<T>({ sendRequest, renderSuccess, mismatchFallback }: Props<T>) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const [result, setResult] = useState<AuthResult<T>>();

  const runRequest = () => sendRequest().then(setResult);
  const handleMount = useEffectEvent(runRequest);
  useEffect(() => void handleMount(), []);

  if (!result) return <ProgressScreen title={t('auth.link.checking')} />;
  if (result.ok) return renderSuccess(result.value);
  if (result.error === 'linkMismatch' && mismatchFallback) return mismatchFallback;

  const isRetryable = result.error === 'network' || result.error === 'unknown';
  return (
    <AuthScreen
      icon="unlink-outline"
      tone="warn"
      title={t('auth.link.failed')}
      subtitle={t(`auth.errors.${result.error}`)}
    >
      {isRetryable && <Button pill label={t('common.retry')} onPress={runRequest} />}
      <Button
        pill
        variant={isRetryable ? 'outline' : 'primary'}
        label={t('common.close')}
        onPress={closeScreen}
      />
    </AuthScreen>
  );
}
