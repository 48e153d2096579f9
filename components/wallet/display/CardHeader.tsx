import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCopyText } from '@/components/common/useCopyText';
import { IconButton } from '@/components/ui/IconButton';
import { goBack } from '@/components/ui/navigation';
import { Text } from '@/components/ui/Text';
import { CARD_COLOUR_VALUES, type LoyaltyCard } from '@/core/wallet/card';
import { useSession } from '@/lib/session/hooks';
import { useSharingLabel } from '../useSharingLabel';

/** A compact header in the card's colour, which leaves the rest of the screen to the code. */
export function CardHeader({ card }: { card: LoyaltyCard }) {
  const { t } = useTranslation();
  const { userId } = useSession();
  const { top } = useSafeAreaInsets();
  const copyText = useCopyText();
  const sharingLabel = useSharingLabel(card);

  return (
    <View
      className="flex-row items-center gap-2.5 rounded-b-[26px] px-5 pb-3.5"
      style={{ paddingTop: top + 12, backgroundColor: CARD_COLOUR_VALUES[card.colour] }}
    >
      <IconButton icon="close" label={t('common.close')} onPress={goBack} />
      <View className="flex-1">
        <Text role="heading" variant="figure" ink="white" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {card.storeName}
        </Text>
        {!!sharingLabel && (
          <Text variant="caption" ink="hero-muted" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {sharingLabel}
          </Text>
        )}
      </View>
      <IconButton icon="copy-outline" label={t('wallet.display.copy')} onPress={() => copyText(card.code)} />
      {card.ownerId === userId && (
        <IconButton
          icon="create-outline"
          label={t('wallet.editCard')}
          onPress={() => router.navigate(`/cards/${card.id}/edit`)}
        />
      )}
    </View>
  );
}
