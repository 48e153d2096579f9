import { router } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';
import { useLeaveGuard } from '@/components/common/useLeaveGuard';
import { useOutcome } from '@/components/common/useOutcome';
import { Button } from '@/components/ui/Button';
import { Hero } from '@/components/ui/Hero';
import { goBack } from '@/components/ui/navigation';
import { Body, Footer, Screen } from '@/components/ui/Screen';
import { useToast } from '@/components/ui/Toast';
import { pickCardFields, type CardFields, type LoyaltyCard } from '@/core/wallet/card';
import type { CardCode } from '@/core/wallet/formats';
import { useSession } from '@/lib/session/hooks';
import { CardFormFields } from './CardFormFields';
import { CardScanner } from './CardScanner';
import { DeleteCardButton } from './DeleteCardButton';
import { CameraDeniedNotice, ConflictNotice } from './notices';
import { useCardForm } from './useCardForm';

/** The scanner is a step of the form and not a route, so that a code never appears in a URL. */
type Step = 'scan' | 'rescan' | 'form' | 'formWithoutCamera';

interface Props {
  /** The card to edit. Omit it to add one. */
  card?: LoyaltyCard;
  initialFields: CardFields;
  initialStep?: 'scan' | 'form';
  /** The refused outbox item that saving replaces. Later commands may still refer to its `cardId`. */
  refusedItem?: { id: string; cardId: string };
}

export function CardForm({ card, initialFields, initialStep = 'form', refusedItem }: Props) {
  const { t } = useTranslation();
  const { wallet, newId } = useSession();
  const checkOutcome = useOutcome();
  const showToast = useToast();
  const scrollView = useRef<ScrollView>(null);
  const [cardId] = useState(() => card?.id ?? refusedItem?.cardId ?? newId());
  const [baseCard, setBaseCard] = useState(card);
  const [conflictingDraft, setConflictingDraft] = useState<CardFields | null>(null);
  const [step, setStep] = useState<Step>(initialStep);
  const form = useCardForm(cardId, initialFields);

  const { leave, prompt } = useLeaveGuard(form.isDirty && step !== 'rescan');
  usePreventRemove(step === 'rescan', () => setStep('form'));

  function revealMessages() {
    Keyboard.dismiss();
    scrollView.current?.scrollTo({ y: 0 });
  }

  function reloadCard(latestCard: LoyaltyCard) {
    setBaseCard(latestCard);
    setConflictingDraft(form.fields);
    form.updateFields(pickCardFields(latestCard));
    revealMessages();
  }

  function restoreDraft(draft: CardFields) {
    form.updateFields(draft);
    setConflictingDraft(null);
  }

  async function handleSavePress() {
    if (!form.validateFields()) return revealMessages();
    const latestCard = wallet.findCard(cardId);
    if (baseCard && latestCard && latestCard.updatedAt !== baseCard.updatedAt) return reloadCard(latestCard);

    const saveCard = baseCard ? wallet.editCard : wallet.addCard;
    if (!checkOutcome(await saveCard(cardId, form.fields, refusedItem?.id))) return;
    showToast({ text: t('wallet.form.saved') });
    leave();
  }

  function handleScan(cardCode: CardCode) {
    form.selectFormat(cardCode);
    setStep('form');
  }

  function handleDeleted() {
    const isAboveCardDisplay = !refusedItem && router.canDismiss();
    leave(isAboveCardDisplay ? () => router.dismiss(2) : goBack);
  }

  if (step === 'scan' || step === 'rescan') {
    return (
      <CardScanner
        onScan={handleScan}
        onTypeCode={() => setStep('form')}
        onPermissionDenied={() => setStep('formWithoutCamera')}
      />
    );
  }
  return (
    <Screen>
      <Hero nav="close" title={t(baseCard ? 'wallet.editCard' : 'wallet.addCard')} />
      <Body ref={scrollView}>
        {step === 'formWithoutCamera' && <CameraDeniedNotice />}
        {conflictingDraft && <ConflictNotice onRestoreDraft={() => restoreDraft(conflictingDraft)} />}
        <CardFormFields form={form} onScanPress={() => setStep('rescan')} />
        {baseCard && <DeleteCardButton card={baseCard} onDeleted={handleDeleted} />}
      </Body>
      <Footer>
        <Button label={t('wallet.form.save')} onPress={handleSavePress} />
      </Footer>
      {prompt}
    </Screen>
  );
}
