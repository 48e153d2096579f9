import type { ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

interface Props {
  label: string;
  onClose(): void;
  children: ReactNode;
}

/** Covers the current screen without unmounting it, so that a form underneath keeps its state. */
export function FullScreenModal({ label, onClose, children }: Props) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <View collapsable={false} onAccessibilityEscape={onClose} className="flex-1 items-center bg-black">
          <View className="w-full max-w-[600px] flex-1">{children}</View>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}
