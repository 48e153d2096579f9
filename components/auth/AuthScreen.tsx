import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconTile, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { usePalette } from '@/components/ui/palette';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/components/ui/tones';
import { BrandTile } from './Brand';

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
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        className="flex-1"
        contentContainerClassName="grow gap-6 px-6 pt-1"
        contentContainerStyle={{ paddingBottom: bottom + 16 }}
      >
        <View className="items-center gap-2">
          {icon ? (
            <View className="rounded-[28px] border border-line bg-card p-2">
              <IconTile name={icon} tone={tone} size={66} />
            </View>
          ) : (
            <BrandTile size={68} />
          )}
          <Text role="heading" variant="title" className="pt-2.5 text-center">
            {title}
          </Text>
          {!!subtitle && (
            <Text ink="muted" className="text-center">
              {subtitle}
            </Text>
          )}
        </View>
        <View className="grow gap-3.5">{children}</View>
        {!!footer && <View className="gap-1">{footer}</View>}
      </ScrollView>
    </Screen>
  );
}

/** An `AuthScreen` for a request in progress. */
export function ProgressScreen({ title, footer }: Pick<Props, 'title' | 'footer'>) {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <AuthScreen title={title} footer={footer}>
      <ActivityIndicator size="large" color={palette.accent} aria-label={t('common.loading')} />
    </AuthScreen>
  );
}
