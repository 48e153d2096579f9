import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Missing } from '@/components/common/Missing';
import { Screen } from '@/components/ui/Screen';
import type { LoyaltyCard } from '@/core/wallet/card';
import { useSession } from '@/lib/session/hooks';
import { useWallet } from '@/lib/wallet/hooks';
import { MeasuredArea } from '../MeasuredArea';
import { CardHeader } from './CardHeader';
import { CheckoutCode } from './CheckoutCode';
import { useCheckoutMode } from './useCheckoutMode';

/** Recording a use reorders the wallet, so it waits until the code is drawn and the transition has ended. */
const RECORD_USE_DELAY_MS = 600;

export function CardDisplayScreen() {
  const { cardId } = useLocalSearchParams<{ cardId: string }>();
  const { cards, isLoaded } = useWallet();
  const card = cards.find(({ id }) => id === cardId);
  return card ? <CardDisplay card={card} /> : <Missing loading={!isLoaded} />;
}

function CardDisplay({ card }: { card: LoyaltyCard }) {
  const { wallet } = useSession();
  const { bottom } = useSafeAreaInsets();
  useCheckoutMode();

  // The keyboard of the wallet's search field would cover the code.
  useEffect(() => Keyboard.dismiss(), []);

  useEffect(() => {
    const timer = setTimeout(() => wallet.recordUse(card.id), RECORD_USE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [wallet, card.id]);

  return (
    <Screen>
      <View accessibilityIgnoresInvertColors className="flex-1 bg-white" style={{ paddingBottom: bottom }}>
        <CardHeader card={card} />
        <MeasuredArea className="flex-1">
          {(viewport) => <CheckoutCode cardCode={card} viewport={viewport} />}
        </MeasuredArea>
      </View>
    </Screen>
  );
}
