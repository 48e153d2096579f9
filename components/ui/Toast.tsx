import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Icon } from './Icon';
import { KeyboardSafeView, useBottomInset } from './keyboard';
import { Rise } from './Rise';
import { Text } from './Text';
import { Touch } from './Touch';
import { TAPS } from './taps';

const SHOWN_MS = 3000;
/** Long enough to read a reason or reach for Undo. */
const SHOWN_LONGER_MS = 6000;
/** Clears the tab bar, a pinned button and the floating button. */
const LIFT = 84;

export interface Toast {
  text: string;
  failed?: boolean;
  action?: { label: string; onPress(): void };
}

const ToastContext = createContext<(toast: Toast) => void>(() => undefined);

export const useToast = () => use(ToastContext);

/** An open sheet covers the toast, so a sheet shows its own errors. */
export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(() => setToast(null), toast.action || toast.failed ? SHOWN_LONGER_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      <KeyboardSafeView className="absolute inset-0 justify-end" style={TAPS.childrenOnly}>
        {toast && <ToastBar key={toast.text} toast={toast} onDone={() => setToast(null)} />}
      </KeyboardSafeView>
    </ToastContext>
  );
}

function ToastBar({ toast: { text, failed, action }, onDone }: { toast: Toast; onDone(): void }) {
  const bottom = useBottomInset();
  return (
    <Rise style={{ marginBottom: bottom + LIFT, marginHorizontal: 14 }}>
      <View
        role="status"
        testID="toast"
        className="min-h-12 flex-row items-center gap-2.5 rounded-button bg-toast px-3.5 shadow-lg"
      >
        <Icon name={failed ? 'alert-circle' : 'checkmark-circle'} ink={failed ? 'hero-bad' : 'hero-good'} />
        <Text variant="caption" ink="white" className="flex-1 py-3">
          {text}
        </Text>
        {action && (
          <Touch
            className="min-h-11 min-w-11 items-center justify-center"
            onPress={() => {
              onDone();
              action.onPress();
            }}
          >
            <Text variant="label" ink="hero-good">
              {action.label}
            </Text>
          </Touch>
        )}
      </View>
    </Rise>
  );
}
