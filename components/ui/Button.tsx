import { useRef, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from './Icon';
import { usePalette } from './palette';
import { Text } from './Text';
import { Touch } from './Touch';

const VARIANTS = {
  primary: { box: 'bg-fill', ink: 'white' },
  danger: { box: 'bg-danger', ink: 'white' },
  tinted: { box: 'bg-accent-tint', ink: 'accent' },
  warning: { box: 'bg-bad-tint', ink: 'bad' },
  outline: { box: 'border border-line bg-card', ink: 'ink' },
  plain: { box: '', ink: 'accent' },
  hero: { box: 'bg-hero-tile', ink: 'white' },
} as const;

export interface ButtonProps {
  label: string;
  /** While a promise that it returns is open, the button is busy and takes no second tap. */
  onPress(): unknown;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  small?: boolean;
  /** Fully rounded, for sign-in and onboarding. */
  pill?: boolean;
  disabled?: boolean;
  /** For screen readers, where the label alone is ambiguous. */
  spokenLabel?: string;
  className?: string;
}

export function Button(props: ButtonProps) {
  const {
    label,
    onPress,
    variant = 'primary',
    icon,
    small,
    pill,
    disabled,
    spokenLabel,
    className = '',
  } = props;
  const palette = usePalette();
  const [busy, setBusy] = useState(false);
  const running = useRef(false);
  const { box, ink } = VARIANTS[variant];

  async function press() {
    if (running.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    running.current = true;
    // Most actions end sooner than this, and a spinner would only flash.
    const timer = setTimeout(() => setBusy(true), 150);
    await result.finally(() => {
      clearTimeout(timer);
      running.current = false;
      setBusy(false);
    });
  }

  const size = small ? 'min-h-11 px-3.5 py-1.5' : 'min-h-13 px-5 py-2';
  return (
    <Touch
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled}
      onPress={press}
      className={`flex-row items-center justify-center gap-2 ${size} ${pill ? 'rounded-full' : 'rounded-button'} ${box} ${className}`}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[ink]} />
      ) : (
        icon && <Icon name={icon} size={small ? 17 : 20} ink={ink} />
      )}
      <Text variant={small ? 'label' : 'strong'} ink={ink} className="shrink text-center">
        {label}
      </Text>
    </Touch>
  );
}

/** A screen's main action, floating over a list that ends in a `FLOATING_CLEARANCE` of space. */
export function FloatingButton(props: Pick<ButtonProps, 'label' | 'onPress' | 'icon'>) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View className="absolute right-4 rounded-full shadow-lg" style={{ bottom: bottom + 18 }}>
      <Button pill icon="add" {...props} />
    </View>
  );
}

export const FLOATING_CLEARANCE = 92;
