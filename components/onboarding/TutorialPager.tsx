import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedScrollHandler,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Screen';
import { PageIndicator } from './PageIndicator';
import { TUTORIAL_TOPICS, TutorialPage } from './TutorialPage';

const LAST_INDEX = TUTORIAL_TOPICS.length - 1;

export function TutorialPager({ finishLabel, onFinish }: { finishLabel: string; onFinish(): void }) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const scrollView = useRef<Animated.ScrollView>(null);
  const position = useSharedValue(0);
  const [pageWidth, setPageWidth] = useState(useWindowDimensions().width);
  const [pageIndex, setPageIndex] = useState(0);

  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    const previousIndex = Math.round(position.get());
    position.set(clamp(contentOffset.x / Math.max(pageWidth, 1), 0, LAST_INDEX));
    const index = Math.round(position.get());
    if (index !== previousIndex) scheduleOnRN(setPageIndex, index);
  });

  function showNextPage() {
    scrollView.current?.scrollTo({ x: (pageIndex + 1) * pageWidth, animated: !isMotionReduced });
  }

  const isLastPage = pageIndex === LAST_INDEX;
  return (
    <>
      <Animated.ScrollView
        ref={scrollView}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        style={{ flex: 1 }}
        onLayout={({ nativeEvent }) => setPageWidth(nativeEvent.layout.width)}
        onScroll={handleScroll}
      >
        {pageWidth > 0 &&
          TUTORIAL_TOPICS.map((topic, index) => (
            <TutorialPage key={topic} topic={topic} index={index} width={pageWidth} position={position} />
          ))}
      </Animated.ScrollView>
      <Footer>
        <View className="gap-5 px-2.5 pb-2">
          <PageIndicator pageIndex={pageIndex} pageCount={TUTORIAL_TOPICS.length} position={position} />
          <Button
            pill
            label={isLastPage ? finishLabel : t('onboarding.next')}
            onPress={isLastPage ? onFinish : showNextPage}
          />
        </View>
      </Footer>
    </>
  );
}
