import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { playSuccessHaptic } from '@/components/ui/haptics';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Confetti } from './Confetti';

/** With `shouldCelebrate`, plays confetti and a haptic once, as soon as the screen has the focus. */
export function AllSettledCard({ shouldCelebrate }: { shouldCelebrate: boolean }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [hasCelebrated, setHasCelebrated] = useState(false);
  if (shouldCelebrate && isFocused && !hasCelebrated) setHasCelebrated(true);

  useEffect(() => {
    if (hasCelebrated) playSuccessHaptic();
  }, [hasCelebrated]);

  return (
    <Card className="mb-3 items-center gap-1 px-6 py-8">
      <View className="mb-3 size-18 items-center justify-center rounded-full bg-good-tint">
        <Icon name="checkmark" size={40} ink="good" />
        {hasCelebrated && <Confetti />}
      </View>
      <Text role="heading" variant="title" className="text-center">
        {t('balances.allSettled')}
      </Text>
      <Text ink="muted" className="text-center">
        {t('balances.allSettledHint')}
      </Text>
    </Card>
  );
}
