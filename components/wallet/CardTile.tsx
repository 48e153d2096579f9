import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { PendingPill } from '@/components/common/PendingPill';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { CARD_COLOUR_VALUES, type LoyaltyCard } from '@/core/wallet/card';
import { useSession } from '@/lib/session/hooks';
import { StoreWatermark } from './StoreWatermark';
import { useAddCard } from './useAddCard';
import { useSharingLabel } from './useSharingLabel';

const TILE_CLASSES = 'min-h-29 grow rounded-card p-3.5';
const VISIBLE_SUFFIX_LENGTH = 4;

export const CardTile = memo(function CardTile({ card }: { card: LoyaltyCard }) {
  const { t } = useTranslation();
  const isPending = useStore(useSession().wallet.store, ({ pendingIds }) => pendingIds.has(card.id));
  const sharingLabel = useSharingLabel(card);
  const suffix = [...card.code.trimEnd()].slice(-VISIBLE_SUFFIX_LENGTH).join('');
  const formatIcon = card.format === 'qr' ? 'qr-code-outline' : 'barcode-outline';
  const labelParts = [
    card.storeName,
    t('wallet.endingIn', { suffix }),
    sharingLabel,
    isPending && t('common.pending'),
  ];

  return (
    <Touch
      testID="card-tile"
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => router.navigate(`/cards/${card.id}`)}
      className={`justify-between gap-2 overflow-hidden ${TILE_CLASSES}`}
      style={{ backgroundColor: CARD_COLOUR_VALUES[card.colour] }}
    >
      <StoreWatermark storeName={card.storeName} />
      <View className="gap-0.5">
        {/* A single word shrinks to fit instead of breaking across lines. */}
        <Text
          variant="heading"
          ink="white"
          numberOfLines={card.storeName.includes(' ') ? 2 : 1}
          adjustsFontSizeToFit
          minimumFontScale={0.75}
          className="-mr-2"
        >
          {card.storeName}
        </Text>
        {!!sharingLabel && (
          <Text variant="small" ink="white" numberOfLines={2}>
            {sharingLabel}
          </Text>
        )}
        {isPending && (
          <View className="flex-row pt-1">
            <PendingPill />
          </View>
        )}
      </View>
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="caption" ink="white" numeric numberOfLines={1} className="shrink">
          •• {suffix}
        </Text>
        <Icon name={sharingLabel ? 'people-outline' : formatIcon} size={19} ink="white" />
      </View>
    </Touch>
  );
});

export function AddCardTile() {
  const { t } = useTranslation();
  const { openScanner } = useAddCard();
  return (
    <Touch
      aria-label={t('wallet.addCard')}
      onPress={openScanner}
      className={`items-center justify-center gap-1.5 border border-dashed border-accent ${TILE_CLASSES}`}
    >
      <Icon name="add" size={28} ink="accent" />
      <Text variant="row" ink="accent" className="text-center">
        {t('wallet.addCard')}
      </Text>
    </Touch>
  );
}
