import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, IconTile } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { useFormat } from '@/components/ui/useFormat';
import type { Tip } from '@/core/analytics/tips/types';
import { describeTip } from './describeTip';

const LAYOUT = 'flex-row gap-3 px-3.5 py-3';

interface Props {
  tip: Tip;
  currency: string;
  onPress?(): void;
}

export function TipRow({ tip, currency, onPress }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { icon, tone, title, body, figure } = describeTip(tip, { currency, format, t });
  const content = (
    <>
      <IconTile name={icon} tone={tone} />
      <View className="flex-1 gap-0.5">
        <Text variant="row">{title}</Text>
        <Text variant="strong" ink={tone} numeric>
          {figure}
        </Text>
        <Text variant="caption" ink="muted">
          {body}
        </Text>
      </View>
    </>
  );
  if (!onPress) return <View className={LAYOUT}>{content}</View>;
  return (
    <Touch testID={`tip-${tip.kind}`} onPress={onPress} className={LAYOUT}>
      {content}
      <View className="self-center">
        <Icon name="chevron-forward" size={17} ink="muted" />
      </View>
    </Touch>
  );
}
