import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FormError } from '@/components/ui/FormError';
import { useToast } from '@/components/ui/Toast';
import type { Refusal } from '@/core/refusal';
import type { Result } from '@/core/result';

interface Props extends Omit<ComponentProps<typeof ConfirmSheet>, 'onConfirm'> {
  onSubmit(): Promise<Result<unknown, Refusal>>;
  onSuccess?(): void;
  /** The text of the toast that follows a successful `onSubmit`. */
  successText?: string;
}

/** A confirmation that runs `onSubmit`. It closes on success, and stays open with the reason on a refusal. */
export function CommandSheet({ onSubmit, onSuccess, successText, children, ...sheetProps }: Props) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [refusal, setRefusal] = useState<Refusal | null>(null);

  async function handleConfirm() {
    setRefusal(null);
    const result = await onSubmit();
    if (!result.ok) return setRefusal(result.error);
    sheetProps.onClose();
    onSuccess?.();
    if (successText) showToast({ text: successText });
  }

  return (
    <ConfirmSheet {...sheetProps} onConfirm={handleConfirm}>
      {children}
      <FormError message={refusal && t(`refusals.${refusal.code}`)} />
    </ConfirmSheet>
  );
}
