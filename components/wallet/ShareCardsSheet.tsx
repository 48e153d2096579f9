import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/Field';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { ToggleRow } from '@/components/ui/Toggle';
import type { Group } from '@/core/model/group';
import { initialOf } from '@/core/text';
import { CARD_COLOUR_VALUES, type LoyaltyCard } from '@/core/wallet/card';
import { useSession } from '@/lib/session/hooks';
import { useAddCard } from './useAddCard';

interface Props {
  group: Group;
  ownCards: readonly LoyaltyCard[];
  onClose(): void;
}

/** Lists `ownCards`, each with a toggle that shares it with `group` immediately. */
export function ShareCardsSheet({ group, ownCards, onClose }: Props) {
  const { t } = useTranslation();
  const { wallet } = useSession();
  const { openScanner } = useAddCard(group.id);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function handleToggle(cardId: string, isShared: boolean) {
    const result = await wallet.setCardShared(cardId, group.id, isShared);
    setErrorMessage(result.ok ? null : t(`refusals.${result.error.code}`));
  }

  function handleAddPress() {
    onClose();
    openScanner();
  }

  const footer = (
    <>
      <FieldError text={errorMessage} />
      <Button variant="tinted" icon="add" label={t('wallet.addCard')} onPress={handleAddPress} />
    </>
  );
  return (
    <Sheet title={t('wallet.group.shareCard')} onClose={onClose} footer={footer}>
      <Text variant="caption" ink="muted" className="px-1.5">
        {t('wallet.group.shareHint', { group: group.name })}
      </Text>
      <View className="-mx-2">
        {ownCards.map((card) => (
          <ToggleRow
            key={card.id}
            leading={<CardThumbnail card={card} />}
            title={card.storeName}
            on={card.sharedGroupIds.includes(group.id)}
            onChange={(isShared) => handleToggle(card.id, isShared)}
          />
        ))}
      </View>
    </Sheet>
  );
}

function CardThumbnail({ card }: { card: LoyaltyCard }) {
  return (
    <View
      aria-hidden
      className="h-8.5 w-12 items-center justify-center rounded-pill"
      style={{ backgroundColor: CARD_COLOUR_VALUES[card.colour] }}
    >
      <Text variant="strong" ink="white" allowFontScaling={false}>
        {initialOf(card.storeName)}
      </Text>
    </View>
  );
}
