import { LinearGradient } from 'expo-linear-gradient';
import { createContext, use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { useIsKeyboardVisible } from './keyboard';
import { goBack } from './navigation';
import { usePalette } from './palette';
import { Text } from './Text';

/** What every header shows above its title, such as the offline banner. */
export const HeroBannerContext = createContext<ReactNode>(null);

/** Hidden while the keyboard is visible, when a small phone needs the space for the focused field. */
function HeroBanner() {
  const banner = use(HeroBannerContext);
  return useIsKeyboardVisible() ? null : banner;
}

export interface HeroProps {
  title: string;
  /** A back arrow (the default), a cross for a form, or nothing for a tab. */
  nav?: 'back' | 'close' | 'none';
  /** Before the title, on a tab. */
  leading?: ReactNode;
  /** Icon buttons after the title. */
  actions?: ReactNode;
  /** Charcoal instead of purple. */
  paused?: boolean;
  children?: ReactNode;
}

/** The gradient header, which runs under the status bar. */
export function Hero({ title, nav = 'back', leading, actions, paused, children }: HeroProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { top } = useSafeAreaInsets();
  return (
    <View className="gap-3 px-5 pb-4" style={{ paddingTop: top + 12 }}>
      <LinearGradient
        colors={
          paused
            ? [palette['paused-top'], palette['paused-bottom']]
            : [palette['hero-top'], palette['hero-middle'], palette['hero-bottom']]
        }
        locations={paused ? null : [0, 0.58, 1]}
        start={{ x: 0.35, y: 0 }}
        end={{ x: 0.65, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <HeroBanner />
      <View className="min-h-11 flex-row items-center gap-2.5">
        {nav !== 'none' && (
          <IconButton
            icon={nav === 'back' ? 'chevron-back' : 'close'}
            label={t(`common.${nav}`)}
            onPress={goBack}
          />
        )}
        {leading}
        <Text
          role="heading"
          variant="title"
          ink="white"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          className="flex-1"
        >
          {title}
        </Text>
        {actions}
      </View>
      {children}
    </View>
  );
}

/** Figures side by side on the header. They wrap when the amounts are long. */
export function HeroFigures({ figures }: { figures: readonly { value: string; label: string }[] }) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {figures.map(({ value, label }) => (
        <View key={label} accessible className="min-w-[30%] grow rounded-button bg-hero-tile px-3 py-2.5">
          <Text variant="figure" ink="white" numeric>
            {value}
          </Text>
          <Text variant="caption" ink="hero-muted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
