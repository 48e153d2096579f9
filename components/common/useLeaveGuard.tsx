import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { goBack } from '@/components/ui/navigation';

/**
 * Asks before a changed form is dropped, by its cross, a swipe or Android's back button. Render `prompt`, and
 * after saving go through `leave`, which doesn't ask.
 */
export function useLeaveGuard(changed: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  const saved = useRef(false);

  usePreventRemove(changed, ({ data }) =>
    saved.current ? navigation.dispatch(data.action) : setHeld(data.action),
  );

  return {
    leave(go: () => void = goBack) {
      saved.current = true;
      go();
    },
    prompt: held && (
      <ConfirmSheet
        icon="create-outline"
        title={t('common.discard.title')}
        body={t('common.discard.body')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.discard.keep')}
        onClose={() => setHeld(null)}
        onConfirm={() => {
          setHeld(null);
          navigation.dispatch(held);
        }}
      />
    ),
  };
}
