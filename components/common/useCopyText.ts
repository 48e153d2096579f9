import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/components/ui/Toast';

/** Returns a function that copies `text` to the clipboard and confirms it in a toast. */
export function useCopyText() {
  const { t } = useTranslation();
  const showToast = useToast();
  return async function copyText(text: string) {
    if (await setStringAsync(text)) showToast({ text: t('common.copied') });
  };
}
