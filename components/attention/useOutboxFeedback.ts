import { useTranslation } from 'react-i18next';
import { useToast } from '@/components/ui/Toast';

/** Returns a function that awaits an outbox `write` and shows `successText`, or the storage error if it rejects. */
export function useOutboxFeedback() {
  const { t } = useTranslation();
  const showToast = useToast();
  return (write: Promise<unknown>, successText: string): Promise<void> =>
    write.then(
      () => showToast({ text: successText }),
      () => showToast({ text: t('refusals.storageFailed'), failed: true }),
    );
}
