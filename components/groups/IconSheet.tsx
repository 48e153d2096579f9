import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { Sheet } from '@/components/ui/Sheet';
import { Touch } from '@/components/ui/Touch';

export const DEFAULT_GROUP_ICON = '🏠';

const ICON_ROWS = [
  [DEFAULT_GROUP_ICON, '🏡', '🏢', '🛋️', '🛒', '🪴'],
  ['✈️', '🏖️', '🏔️', '🏕️', '🚗', '⛵'],
  ['🍕', '🍝', '🍣', '☕', '🍷', '🍻'],
  ['🎉', '🎂', '🎁', '💍', '🎄', '🎓'],
  ['⚽', '🎿', '🚲', '🎸', '🎬', '🎮'],
  ['❤️', '👶', '🐶', '🐱', '💼', '🌍'],
];

interface Props {
  selected: string;
  onSelect(icon: string): void;
  onClose(): void;
}

export function IconSheet({ selected, onSelect, onClose }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('groups.form.icon')} onClose={onClose}>
      {ICON_ROWS.map((icons) => (
        <View key={icons.join()} className="flex-row gap-2">
          {icons.map((icon) => (
            <Touch
              key={icon}
              role="radio"
              aria-label={icon}
              aria-checked={icon === selected}
              className={`h-13 flex-1 items-center justify-center rounded-button border-2 ${icon === selected ? 'border-accent bg-accent-tint' : 'border-inset bg-inset'}`}
              onPress={() => {
                onSelect(icon);
                onClose();
              }}
            >
              <Text allowFontScaling={false} className="text-2xl text-ink">
                {icon}
              </Text>
            </Touch>
          ))}
        </View>
      ))}
    </Sheet>
  );
}
