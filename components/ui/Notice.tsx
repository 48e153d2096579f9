import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from './announcements';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TINT, type Tone } from './tones';

interface Props {
  text: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** Small buttons under the text. */
  children?: ReactNode;
}

/** A tinted message in the page. A `bad` one is announced as it appears. */
export function Notice({ text, title, tone = 'warn', icon = 'information-circle-outline', children }: Props) {
  useAnnouncement(tone === 'bad' ? text : null);
  return (
    <View role={tone === 'bad' ? 'alert' : undefined} className={`gap-2.5 rounded-button p-3 ${TINT[tone]}`}>
      <View className="flex-row gap-2.5">
        <Icon name={icon} size={18} ink={tone} />
        <View className="flex-1 gap-0.5">
          {!!title && (
            <Text variant="label" ink={tone}>
              {title}
            </Text>
          )}
          <Text variant="caption" ink={tone}>
            {text}
          </Text>
        </View>
      </View>
      {!!children && <View className="flex-row flex-wrap justify-end gap-2">{children}</View>}
    </View>
  );
}
