import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { pickCardFields, type CardFields } from '@/core/wallet/card';
import {
  findInvalidCharacter,
  FORMAT_NAMES,
  GTIN_LENGTHS,
  isSameCode,
  suggestFormat,
  validateCode,
  type CardCode,
  type CodeError,
} from '@/core/wallet/formats';
import { useSession } from '@/lib/session/hooks';
import { useWallet } from '@/lib/wallet/hooks';

function getCodeErrorMessage(t: TFunction, cardCode: CardCode, error: CodeError): string {
  const format = FORMAT_NAMES[cardCode.format];
  const character = findInvalidCharacter(cardCode);
  if (error === 'invalidCharacter' && character?.trim() === '')
    return t('wallet.codeError.space', { format });
  return t(`wallet.codeError.${error}`, {
    format,
    character,
    expected: GTIN_LENGTHS[cardCode.format],
    actual: cardCode.code.length,
  });
}

const serialiseFields = (fields: CardFields) => JSON.stringify(pickCardFields(fields));

export type CardFormState = ReturnType<typeof useCardForm>;

/** Field values and validation for the card with `cardId`, which need not exist yet. */
export function useCardForm(cardId: string, initialFields: CardFields) {
  const { t } = useTranslation();
  const { userId } = useSession();
  const { cards } = useWallet();
  const [pristineFields] = useState(initialFields);
  const [fields, setFields] = useState(initialFields);
  const [isFormatAutomatic, setIsFormatAutomatic] = useState(initialFields.code === '');
  const [isTypingCode, setIsTypingCode] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const updateFields = (patch: Partial<CardFields>) => setFields((current) => ({ ...current, ...patch }));

  const hasStoreName = fields.storeName.trim() !== '';
  const codeError = validateCode(fields);
  const cardsWithCode = cards.filter((card) => isSameCode(card, fields));
  // Two offline devices can save the same code. An unchanged code must not block editing either card.
  const duplicates = cardsWithCode.some(({ id }) => id === cardId) ? [] : cardsWithCode;
  const ownDuplicate = duplicates.find(({ ownerId }) => ownerId === userId);
  const sharedDuplicate = duplicates.find(({ ownerId }) => ownerId !== userId);

  function getVisibleCodeError(): string | null {
    if (!codeError)
      return ownDuplicate ? t('wallet.codeError.duplicate', { store: ownDuplicate.storeName }) : null;
    if (codeError === 'empty' && !isSubmitted) return null;
    const mayBeIncomplete = codeError === 'wrongLength' || codeError === 'wrongCheckDigit';
    return mayBeIncomplete && isTypingCode ? null : getCodeErrorMessage(t, fields, codeError);
  }

  return {
    fields,
    updateFields,
    isDirty: serialiseFields(fields) !== serialiseFields(pristineFields),
    isFormatSuggested: isFormatAutomatic && fields.code !== '',
    isNumericFormat: !isFormatAutomatic && fields.format in GTIN_LENGTHS,
    storeNameError: isSubmitted && !hasStoreName ? t('wallet.form.storeRequired') : null,
    codeError: getVisibleCodeError(),
    codeHint: sharedDuplicate && t('wallet.form.alreadyShared', { store: sharedDuplicate.storeName }),

    typeCode(code: string) {
      setIsTypingCode(true);
      updateFields(isFormatAutomatic ? { code, format: suggestFormat(code) } : { code });
    },

    finishTypingCode: () => setIsTypingCode(false),

    /** Applies a chosen or scanned format, which later typing no longer overrides. */
    selectFormat(selection: Pick<CardCode, 'format'> | CardCode) {
      setIsFormatAutomatic(false);
      setIsTypingCode(false);
      updateFields(selection);
    },

    /** Reveals every error and returns whether the fields can be saved. */
    validateFields(): boolean {
      setIsSubmitted(true);
      setIsTypingCode(false);
      return hasStoreName && !codeError && !ownDuplicate;
    },
  };
}
