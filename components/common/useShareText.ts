import { useTranslation } from 'react-i18next';
import { useToast } from '@/components/ui/Toast';
import { useServices } from '@/lib/app/hooks';

/** Returns a function that opens the share sheet with `text`, and shows a toast if it was copied instead. */
export function useShareText() {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const showToast = useToast();
  return async function shareText(text: string) {
    if ((await sharing.shareText(text)) === 'copied') showToast({ text: t('common.copied') });
  };
}
