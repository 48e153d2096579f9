import { useState } from 'react';
import type { Subscription } from '@/core/model/subscription';
import type { Ledger } from '@/lib/sync/ledger';
import { DetailsStep } from './DetailsStep';
import { ServiceStep } from './ServiceStep';
import { useSubscriptionForm } from './useSubscriptionForm';

/** Edits `subscription`, or adds a new one if it is undefined. A blank form starts at the service catalogue. */
export function SubscriptionFormScreen({
  ledger,
  subscription,
}: {
  ledger: Ledger;
  subscription?: Subscription;
}) {
  const form = useSubscriptionForm(ledger, subscription);
  const [isServiceStep, setServiceStep] = useState(form.values.name === '');

  function handleServiceSelect(name: string) {
    form.updateValues({ name });
    setServiceStep(false);
  }

  return isServiceStep ? (
    <ServiceStep onSelect={handleServiceSelect} />
  ) : (
    <DetailsStep ledger={ledger} form={form} />
  );
}
