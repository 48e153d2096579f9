import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

const VARIANTS = {
  hero: { box: 'bg-hero-tile', ink: 'white' },
  heroPlain: { box: '', ink: 'white' },
  tinted: { box: 'bg-accent-tint', ink: 'accent' },
  plain: { box: '', ink: 'muted' },
} as const;

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  /** A count on its corner. Say it in the label too. */
  badge?: number;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, variant = 'hero', badge = 0, disabled }: Props) {
  const { box, ink } = VARIANTS[variant];
  return (
    <Touch
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`size-11 items-center justify-center rounded-full ${box}`}
    >
      <Icon name={icon} size={22} ink={ink} />
      {badge > 0 && (
        <View className="absolute -top-0.5 -right-0.5 min-w-5 items-center rounded-full bg-danger px-1 py-0.75">
          <Text variant="tiny" ink="white" maxFontSizeMultiplier={1}>
            {badge > 99 ? '99+' : badge}
          </Text>
        </View>
      )}
    </Touch>
  );
}
