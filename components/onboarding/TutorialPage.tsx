import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { BrandGradient } from '@/components/ui/Brand';
import { Icon } from '@/components/ui/Icon';
import { useEntrance } from '@/components/ui/Rise';
import { Text } from '@/components/ui/Text';
import { CardsDemo } from './CardsDemo';
import { ExpensesDemo } from './ExpensesDemo';
import { GroupsDemo } from './GroupsDemo';
import { SubscriptionsDemo } from './SubscriptionsDemo';

export const TUTORIAL_TOPICS = ['groups', 'expenses', 'subscriptions', 'cards'] as const;

const DEMOS = {
  groups: GroupsDemo,
  expenses: ExpensesDemo,
  subscriptions: SubscriptionsDemo,
  cards: CardsDemo,
};

interface Props {
  topic: (typeof TUTORIAL_TOPICS)[number];
  index: number;
  width: number;
  /** The pager's scroll offset, in pages. */
  position: SharedValue<number>;
}

export function TutorialPage({ topic, index, width, position }: Props) {
  const { t } = useTranslation();
  const Demo = DEMOS[topic];
  const entrance = useEntrance(600);
  const parallaxStyle = useAnimatedStyle(() => {
    const distance = clamp(index - position.get(), -1, 1);
    return {
      transform: [
        { translateX: 90 * distance },
        { translateY: 40 * (1 - entrance.get()) },
        { rotate: `${7 * distance}deg` },
        { scale: 1 - 0.15 * Math.abs(distance) },
      ],
    };
  });

  return (
    <ScrollView style={{ width }} alwaysBounceVertical={false} contentContainerClassName="grow px-3.5">
      <View className="grow justify-center gap-3.5 overflow-hidden rounded-[28px] bg-hero-middle px-5 py-4">
        <BrandGradient />
        <View className="absolute -top-24 -right-20 size-64 rounded-full border-[36px] border-hero-tile opacity-50" />
        <View className="absolute -bottom-28 -left-20 size-64 rounded-full border-[36px] border-hero-tile opacity-50" />
        <View className="flex-row items-center justify-center gap-2">
          <Icon name="hand-left-outline" size={17} ink="hero-good" />
          <Text variant="label" ink="white" className="shrink">
            {t(`onboarding.${topic}.hint`)}
          </Text>
        </View>
        <Animated.View style={parallaxStyle}>
          <Demo />
        </Animated.View>
      </View>
      <View className="min-h-36 gap-2 px-2.5 pt-6 pb-2">
        <Text role="heading" variant="title" className="text-center">
          {t(`onboarding.${topic}.title`)}
        </Text>
        <Text ink="muted" className="text-center">
          {t(`onboarding.${topic}.body`)}
        </Text>
      </View>
    </ScrollView>
  );
}
