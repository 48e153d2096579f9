import { doc, onSnapshot } from 'firebase/firestore';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { syncPlan } from '@/core/billing/api';
import { capitalise } from '@/core/text';
import { callDev, emulated } from '../emulated';
import { STORE_EVENTS, type StoreEvent } from '../functions/purchasesApi';
import { billingFaults, emitStoreEvent, setProPlan } from '../standins/billing';
import { PanelButton, PanelRow, PanelSection, PanelSwitch, PanelText } from './parts';

/** Returns whether the signed-in account's document has the Pro plan. */
function useHasProPlan(): boolean {
  const { firebase, userId } = useStore(emulated);
  const [hasProPlan, setHasProPlan] = useState(false);
  useEffect(() => {
    if (!firebase || !userId) return;
    let stopListening: (() => void) | undefined;
    // The rules deny the read until the e-mail is verified, which issues a new token.
    const stopWatchingToken = firebase.auth.onIdTokenChanged(() => {
      stopListening?.();
      stopListening = onSnapshot(
        doc(firebase.firestore, 'users', userId),
        (snapshot) => setHasProPlan(snapshot.get('plan') === 'pro'),
        () => setHasProPlan(false),
      );
    });
    return () => {
      stopWatchingToken();
      stopListening?.();
    };
  }, [firebase, userId]);
  return hasProPlan;
}

async function handleEventPress(event: StoreEvent) {
  await emitStoreEvent(event);
  await callDev(syncPlan, { proof: null });
}

export function BillingSection() {
  const hasProPlan = useHasProPlan();
  const { nextPurchase, failPrices } = useStore(billingFaults);
  const [errorText, setErrorText] = useState('');

  function handlePlanChange(isPro: boolean) {
    setErrorText('');
    setProPlan(isPro).catch((error: unknown) => setErrorText(String(error)));
  }

  return (
    <PanelSection title="Plan and store">
      <PanelSwitch label="Pro plan" on={hasProPlan} onChange={handlePlanChange} />
      {errorText !== '' && <PanelText>{errorText}</PanelText>}
      {(['fail', 'cancel'] as const).map((outcome) => (
        <PanelSwitch
          key={outcome}
          label={`${capitalise(outcome)} the next purchase`}
          on={nextPurchase === outcome}
          onChange={(isOn) => billingFaults.setState({ nextPurchase: isOn ? outcome : 'succeed' })}
        />
      ))}
      <PanelSwitch
        label="Fail to load prices"
        on={failPrices}
        onChange={(isOn) => billingFaults.setState({ failPrices: isOn })}
      />
      <PanelRow>
        {STORE_EVENTS.map((event) => (
          <PanelButton key={event} label={capitalise(event)} onPress={() => handleEventPress(event)} />
        ))}
      </PanelRow>
    </PanelSection>
  );
}
