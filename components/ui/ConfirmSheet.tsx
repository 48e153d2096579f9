import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from './Button';
import { Icon, IconTile, type IconName } from './Icon';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  icon: IconName;
  /** The question. */
  title: string;
  body?: string;
  /** What ends or changes. */
  stops?: readonly string[];
  /** What is kept. */
  stays?: readonly string[];
  confirmLabel: string;
  cancelLabel?: string;
  /** False for a step that destroys nothing. */
  destructive?: boolean;
  disabled?: boolean;
  onConfirm(): unknown;
  onClose(): void;
  children?: ReactNode;
}

/** Asks before a step, and says what follows from it. */
export function ConfirmSheet(props: Props) {
  const { icon, title, body, stops = [], stays = [], destructive = true, onClose, children } = props;
  const { t } = useTranslation();
  const footer = (
    <>
      <Button
        label={props.confirmLabel}
        variant={destructive ? 'danger' : 'primary'}
        disabled={props.disabled}
        onPress={props.onConfirm}
      />
      <Button label={props.cancelLabel ?? t('common.cancel')} variant="plain" onPress={onClose} />
    </>
  );
  return (
    <Sheet bare title={title} onClose={onClose} footer={footer}>
      <View className="items-center gap-2 px-2 pt-6">
        <IconTile name={icon} tone={destructive ? 'bad' : 'accent'} size={52} />
        <Text role="heading" variant="heading" className="pt-1 text-center">
          {title}
        </Text>
        {!!body && (
          <Text ink="muted" className="text-center">
            {body}
          </Text>
        )}
      </View>
      {stops.length + stays.length > 0 && <Consequences stops={stops} stays={stays} />}
      {children}
    </Sheet>
  );
}

function Consequences({ stops, stays }: { stops: readonly string[]; stays: readonly string[] }) {
  return (
    <View className="gap-2.5 rounded-button bg-inset p-3.5">
      {[...stops, ...stays].map((text, index) => (
        <View key={text} className="flex-row gap-2.5">
          <Icon
            size={18}
            {...(index < stops.length
              ? { name: 'remove-circle-outline', ink: 'bad' }
              : { name: 'checkmark-circle-outline', ink: 'good' })}
          />
          <Text variant="caption" className="flex-1">
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}
