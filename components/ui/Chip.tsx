import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

interface Props {
  label: string;
  onPress(): void;
  selected?: boolean;
  icon?: IconName;
  /** It opens a sheet, and shows a chevron. */
  opens?: boolean;
  onHero?: boolean;
}

/** A filter or a quick choice. */
export function Chip({ label, onPress, selected, icon, opens, onHero }: Props) {
  const box = onHero
    ? selected
      ? 'bg-white'
      : 'bg-hero-tile'
    : selected
      ? 'bg-fill'
      : 'border border-line bg-card';
  const ink = onHero ? (selected ? 'hero-middle' : 'white') : selected ? 'white' : 'ink';
  const toggles = selected !== undefined && !opens;
  return (
    <Touch
      role={toggles ? 'checkbox' : 'button'}
      aria-checked={toggles ? selected : undefined}
      onPress={() => onPress()}
      className="min-h-11 max-w-full justify-center"
    >
      <View className={`min-h-9 flex-row items-center gap-1.5 rounded-full px-3.5 ${box}`}>
        {icon && <Icon name={icon} size={15} ink={ink} />}
        <Text variant="label" ink={ink} numberOfLines={1} className="shrink">
          {label}
        </Text>
        {opens && <Icon name="chevron-down" size={14} ink={ink} />}
      </View>
    </Touch>
  );
}

/** Chips in a header, scrolling out to the screen's edges. */
export function ChipRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-5 grow-0"
      contentContainerClassName="gap-2 px-5"
    >
      {children}
    </ScrollView>
  );
}
