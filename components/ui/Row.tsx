import type { ReactNode } from 'react';
import { View, type PressableProps } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import type { Ink } from './tones';
import { Touch } from './Touch';

export interface RowProps extends Pick<
  PressableProps,
  'role' | 'aria-label' | 'aria-checked' | 'testID' | 'disabled'
> {
  /** An icon tile or an avatar. */
  leading?: ReactNode;
  title: string;
  titleInk?: Ink;
  /** Pills and small icons after the title. */
  marks?: ReactNode;
  subtitle?: string;
  value?: string;
  valueInk?: Ink;
  /** Under the value. */
  status?: string;
  trailing?: ReactNode;
  chevron?: boolean;
  onPress?(): void;
}

const LAYOUT = 'min-h-14 flex-row items-center gap-3 px-3.5 py-2.75';

export function Row(props: RowProps) {
  const {
    leading,
    title,
    titleInk,
    marks,
    subtitle,
    value,
    valueInk,
    status,
    trailing,
    chevron,
    onPress,
    ...rest
  } = props;
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-0.5">
          <Text variant="row" ink={titleInk} numberOfLines={2} className="max-w-full">
            {title}
          </Text>
          {marks}
        </View>
        {!!subtitle && (
          <Text variant="caption" ink="muted" numberOfLines={3}>
            {subtitle}
          </Text>
        )}
      </View>
      {!!(value || status) && (
        <View className="max-w-[45%] items-end">
          {!!value && (
            <Text variant="strong" ink={valueInk} numeric className="text-right">
              {value}
            </Text>
          )}
          {!!status && (
            <Text variant="caption" ink="muted" className="text-right">
              {status}
            </Text>
          )}
        </View>
      )}
      {trailing}
      {chevron && <Icon name="chevron-forward" size={17} ink="muted" />}
    </>
  );
  return onPress ? (
    <Touch onPress={() => onPress()} className={LAYOUT} {...rest}>
      {content}
    </Touch>
  ) : (
    <View className={LAYOUT} testID={rest.testID}>
      {content}
    </View>
  );
}
