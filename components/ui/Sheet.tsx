import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { KeyboardSafeView, useBottomInset } from './keyboard';
import { Rise } from './Rise';
import { Text } from './Text';

/** While true, a newly mounted sheet is not presented. Android would stack it above the app lock's dialog. */
export const SheetsDeferredContext = createContext(false);

export interface SheetProps {
  title: string;
  onClose(): void;
  /** The content draws its own heading. */
  bare?: boolean;
  /** A fixed, tall sheet for a child that scrolls by itself, such as a FlashList. */
  tall?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet. It is open for as long as it is rendered, and Android's back button closes it. */
export function Sheet({ title, onClose, bare, tall, footer, children }: SheetProps) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const bottom = useBottomInset();
  const isDeferred = use(SheetsDeferredContext);
  // A presented sheet stays presented, because hiding a Modal unmounts its content.
  const [isPresented, setIsPresented] = useState(false);
  // Otherwise the input behind the sheet keeps its focus, and its keyboard covers the sheet or reopens afterwards.
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    if (isDeferred) return;
    // iOS drops a Modal that is presented in the frame in which another one is dismissed.
    const frameId = requestAnimationFrame(() => setIsPresented(true));
    return () => cancelAnimationFrame(frameId);
  }, [isDeferred]);

  return (
    <Modal
      visible={isPresented}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardSafeView
        // A flattened view would not receive VoiceOver's escape gesture.
        collapsable={false}
        onAccessibilityEscape={onClose}
        className="flex-1 items-center justify-end bg-scrim"
        style={{ paddingTop: top + 24 }}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0" />
        <Rise style={{ width: '100%', maxWidth: 480, flexShrink: 1, flexGrow: tall ? 0.9 : 0 }}>
          <View
            className="shrink grow rounded-t-[26px] bg-card shadow-xl"
            style={{ paddingBottom: Math.max(bottom, 14) }}
          >
            {!bare && (
              <View className="flex-row items-center pt-3 pr-2.5 pb-1 pl-5">
                <Text role="heading" variant="heading" className="flex-1">
                  {title}
                </Text>
                <IconButton icon="close" variant="plain" label={t('common.close')} onPress={onClose} />
              </View>
            )}
            {tall ? (
              <View className="flex-1 gap-2 px-3.5">{children}</View>
            ) : (
              <FormScrollView alwaysBounceVertical={false} contentContainerClassName="gap-3 px-3.5 pb-1">
                {children}
              </FormScrollView>
            )}
            {!!footer && <View className="gap-1 px-3.5 pt-3">{footer}</View>}
          </View>
        </Rise>
      </KeyboardSafeView>
    </Modal>
  );
}
