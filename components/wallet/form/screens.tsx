import { useLocalSearchParams } from 'expo-router';
import { Missing } from '@/components/common/Missing';
import { useFirstDefined } from '@/components/common/useFirstDefined';
import { useRefusedItem } from '@/components/common/useRefusedItem';
import { pickCardFields, suggestColour, type CardFields } from '@/core/wallet/card';
import { isCardCommand } from '@/core/wallet/commands';
import { suggestFormat } from '@/core/wallet/formats';
import { useLedger, useSession } from '@/lib/session/hooks';
import { useWallet } from '@/lib/wallet/hooks';
import { CardForm } from './CardForm';

/** Returns the id and payload of the refused `card.add` or `card.edit` item that `?fix=` names. */
function useRefusedCard(): { id: string; cardId: string; fields: CardFields } | undefined {
  const item = useRefusedItem();
  if (!item || !isCardCommand(item.command) || item.command.type === 'card.delete') return undefined;
  return { id: item.id, cardId: item.command.cardId, fields: item.command.fields };
}

export function NewCardScreen({ initialStep }: { initialStep?: 'scan' }) {
  const { groupId } = useLocalSearchParams<{ groupId?: string }>();
  const ledger = useLedger(groupId);
  const { cards } = useWallet();
  const refusedItem = useRefusedCard();
  const blankFields: CardFields = {
    storeName: '',
    code: '',
    format: suggestFormat(''),
    colour: suggestColour(cards),
    sharedGroupIds: ledger ? [ledger.group.id] : [],
  };
  return (
    <CardForm
      initialFields={refusedItem?.fields ?? blankFields}
      initialStep={initialStep}
      refusedItem={refusedItem}
    />
  );
}

export const ScanCardScreen = () => <NewCardScreen initialStep="scan" />;

export function EditCardScreen() {
  const { cardId } = useLocalSearchParams<{ cardId: string }>();
  const { userId } = useSession();
  const { cards, isLoaded } = useWallet();
  const refusedItem = useRefusedCard();

  // Retained once found, so that the form stays mounted if the card is deleted while it is open.
  const card = useFirstDefined(cards.find(({ id, ownerId }) => id === cardId && ownerId === userId));

  // A refused edit of a card that no longer exists can still be saved as a new card.
  if (!card) return refusedItem ? <NewCardScreen /> : <Missing loading={!isLoaded} />;
  return (
    <CardForm
      card={card}
      initialFields={refusedItem?.fields ?? pickCardFields(card)}
      refusedItem={refusedItem}
    />
  );
}
