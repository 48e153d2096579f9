import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FormScrollView } from '@/components/ui/FormScrollView';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/components/ui/tones';
import { BrandEmblem, IconEmblem } from './Emblem';

interface Props {
  title: string;
  subtitle?: string;
  /** Replaces the app icon above the title. */
  icon?: IconName;
  tone?: Tone;
  onBack?(): void;
  /** A control at the end of the top bar. */
  action?: ReactNode;
  /** Secondary actions, aligned to the bottom of the screen. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** The layout of every authentication screen. */
export function AuthScreen({ title, subtitle, icon, tone, onBack, action, footer, children }: Props) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Screen statusBar="auto">
      <View className="min-h-11 flex-row items-center px-3.5" style={{ marginTop: top + 8 }}>
        {onBack && (
          <IconButton icon="chevron-back" variant="plain" label={t('common.back')} onPress={onBack} />
        )}
        <View className="flex-1 items-end">{action}</View>
      </View>
      <FormScrollView
        alwaysBounceVertical={false}
        className="flex-1"
        contentContainerClassName="grow gap-6 px-6 pt-1"
        contentContainerStyle={{ paddingBottom: bottom + 16 }}
      >
        <View className="grow items-center justify-end gap-2">
          {icon ? <IconEmblem icon={icon} tone={tone} /> : <BrandEmblem />}
          <Text role="heading" variant="title" className="pt-1.5 text-center">
            {title}
          </Text>
          {!!subtitle && (
            <Text ink="muted" className="px-2 text-center">
              {subtitle}
            </Text>
          )}
        </View>
        <View className="grow-2 gap-3.5">{children}</View>
        {!!footer && <View className="gap-1">{footer}</View>}
      </FormScrollView>
    </Screen>
  );
}

/** An `AuthScreen` for a request in progress. */
export function ProgressScreen({ title, footer }: Pick<Props, 'title' | 'footer'>) {
  return (
    <AuthScreen title={title} footer={footer}>
      <Spinner size="large" />
    </AuthScreen>
  );
}
