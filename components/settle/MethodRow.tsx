import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Tick } from '@/components/ui/Toggle';
import type { PaymentMethod } from '@/core/model/settlement';
import { MethodTile } from './MethodTile';

interface Props {
  method: PaymentMethod;
  subtitle: string | undefined;
  isSelected: boolean;
  isSelectable: boolean;
  onSelect(): void;
  /** A button beside the radio. */
  action?: ReactNode;
}

/** A radio row. Unlike a disabled `Row`, it keeps the text at full contrast, because the text gives the reason. */
export function MethodRow({ method, subtitle, isSelected, isSelectable, onSelect, action }: Props) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center pr-3.5">
      <Pressable
        role="radio"
        aria-checked={isSelected}
        disabled={!isSelectable}
        onPress={onSelect}
        className="min-h-15 flex-1 flex-row items-center gap-2.5 py-2.5 pr-2 pl-3 active:opacity-60"
      >
        <View className={`flex-row items-center gap-2.5 ${isSelectable ? '' : 'opacity-40'}`}>
          <Tick checked={isSelected} />
          <MethodTile method={method} isMuted={!isSelectable} />
        </View>
        <View className="flex-1">
          <Text variant="row" ink={isSelectable ? 'ink' : 'muted'}>
            {t(`common.method.${method}`)}
          </Text>
          {!!subtitle && (
            <Text variant="caption" ink="muted" numberOfLines={3}>
              {subtitle}
            </Text>
          )}
        </View>
      </Pressable>
      {action}
    </View>
  );
}
