import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';

const TABS = [
  { route: 'index', text: 'groups', icon: 'people' },
  { route: 'subscriptions', text: 'subscriptions', icon: 'time' },
  { route: 'wallet', text: 'wallet', icon: 'wallet' },
  { route: 'analytics', text: 'analytics', icon: 'pie-chart' },
  { route: 'settings', text: 'settings', icon: 'person' },
] as const;

/** Each tab is as wide as its label needs, so that the longest fits a small phone in every language. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const current = state.routes[state.index]?.name;
  return (
    <View
      role="tablist"
      className="flex-row border-t border-line bg-card px-1"
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.map(({ route, text, icon }) => {
        const selected = route === current;
        const ink = selected ? 'accent' : 'muted';
        return (
          <Touch
            key={route}
            role="tab"
            aria-selected={selected}
            onPress={() => navigation.navigate(route)}
            className="min-h-14 min-w-12 shrink grow items-center justify-center gap-0.5"
          >
            <Icon name={selected ? icon : `${icon}-outline`} size={23} ink={ink} />
            <Text variant="tiny" ink={ink} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {t(`common.tabs.${text}`)}
            </Text>
          </Touch>
        );
      })}
    </View>
  );
}
