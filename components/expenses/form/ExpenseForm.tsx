import { useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView, type TextInput } from 'react-native';
import { useReopenedBalanceWarnings } from '@/components/common/useReopenedBalanceWarnings';
import { ReceiptField } from '@/components/receipts/ReceiptField';
import { ReceiptPeek } from '@/components/receipts/ReceiptPeek';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { CurrencySheet } from '@/components/ui/CurrencySheet';
import { Hero } from '@/components/ui/Hero';
import { Body, Footer, Screen } from '@/components/ui/Screen';
import { createConversionValues, findLastRate } from '@/core/expenses/form/conversion';
import { evaluateForm } from '@/core/expenses/form/evaluate';
import { buildCategoryHistory } from '@/core/expenses/suggestCategory';
import type { ExpenseFields } from '@/core/model/expense';
import type { Ledger } from '@/lib/sync/ledger';
import { AmountHeader } from './AmountHeader';
import { ConversionCard } from './ConversionCard';
import { DetailsCard } from './DetailsCard';
import { ExtrasCard } from './ExtrasCard';
import { RemainderBar } from './RemainderBar';
import { SplitSection } from './SplitSection';
import type { ExpenseFormState } from './useExpenseForm';

interface Props {
  ledger: Ledger;
  form: ExpenseFormState;
  /** The stored expense, when editing. */
  stored?: ExpenseFields;
  title: string;
  saveLabel: string;
  isSaveDisabled?: boolean;
  canAttachReceipt: boolean;
  /** Keeps the receipt in view above the inputs, to copy from. */
  isReceiptPinned?: boolean;
  notice?: ReactNode;
  actions?: ReactNode;
  onSave(fields: ExpenseFields): Promise<void>;
}

/** The layout, validation and confirmation that adding, editing and suggesting share. */
export function ExpenseForm(props: Props) {
  const { ledger, form, stored, canAttachReceipt, isReceiptPinned, onSave } = props;
  const { group, expenses } = ledger;
  const { values, patchValues } = form;
  const { t } = useTranslation();
  const getWarnings = useReopenedBalanceWarnings(ledger);
  const bodyRef = useRef<ScrollView>(null);
  const amountRef = useRef<TextInput>(null);
  const titleRef = useRef<TextInput>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isPickingCurrency, setIsPickingCurrency] = useState(false);
  const [warnings, setWarnings] = useState<string[]>([]);

  const categoryHistory = useMemo(() => buildCategoryHistory(expenses), [expenses]);
  const evaluation = evaluateForm(values, { group, categoryHistory, stored });
  const { fields, split } = evaluation;
  const isSplitInvalid = split.remainderMinor !== 0 || split.portions.length === 0 || split.errors.size > 0;
  // Pinned above Save, the remainder stays visible over the keyboard and explains a disabled button.
  const isRemainderPinned = isSplitInvalid || values.split.mode === 'amounts';

  const scrollToTop = () => bodyRef.current?.scrollTo({ y: 0, animated: false });
  const openCurrencySheet = () => setIsPickingCurrency(true);

  function selectCurrency(currency: string) {
    if (currency === evaluation.paidCurrency) return;
    const conversion = createConversionValues(
      currency,
      findLastRate(expenses, currency),
      form.context.locale,
    );
    patchValues({ conversion: currency === group.currency ? null : conversion });
    scrollToTop();
  }

  function showErrors() {
    setIsSubmitted(true);
    if (!evaluation.paid.ok) amountRef.current?.focus();
    else if (!evaluation.conversionError) titleRef.current?.focus();
  }

  async function handleSavePress() {
    // Field errors and the conflict notice are at the top.
    scrollToTop();
    if (!fields) return showErrors();
    Keyboard.dismiss();
    const balanceWarnings = getWarnings({ before: stored, after: fields });
    if (balanceWarnings.length > 0) return setWarnings(balanceWarnings);
    await onSave(fields);
  }

  async function handleWarningsConfirm() {
    setWarnings([]);
    if (fields) await onSave(fields);
  }

  const section = { ledger, form, evaluation, isSubmitted };
  return (
    <Screen>
      <Hero nav="close" title={props.title} actions={props.actions}>
        <AmountHeader
          {...section}
          inputRef={amountRef}
          isNewExpense={!stored}
          onSubmit={() => titleRef.current?.focus()}
          onSelectCurrency={selectCurrency}
        />
      </Hero>
      {isReceiptPinned && !!values.receiptKey && <ReceiptPeek receiptKey={values.receiptKey} />}
      <Body ref={bodyRef}>
        {props.notice}
        {values.conversion && (
          <ConversionCard {...section} conversion={values.conversion} onPickCurrency={openCurrencySheet} />
        )}
        <DetailsCard {...section} titleRef={titleRef} />
        <SplitSection
          {...section}
          summary={!isRemainderPinned && <RemainderBar {...section} className="border-t border-line" />}
        />
        {canAttachReceipt && (
          <ReceiptField
            receiptKey={values.receiptKey}
            onChange={(receiptKey) => patchValues({ receiptKey })}
          />
        )}
        <ExtrasCard form={form} onPickCurrency={openCurrencySheet} />
      </Body>
      <Footer>
        {isRemainderPinned && <RemainderBar {...section} className="rounded-button" />}
        <Button
          label={props.saveLabel}
          disabled={isSplitInvalid || props.isSaveDisabled}
          onPress={handleSavePress}
        />
      </Footer>

      {isPickingCurrency && (
        <CurrencySheet
          selected={evaluation.paidCurrency}
          onSelect={selectCurrency}
          onClose={() => setIsPickingCurrency(false)}
        />
      )}
      {warnings.length > 0 && (
        <ConfirmSheet
          icon="person-add-outline"
          destructive={false}
          title={t('expenses.relisted.title')}
          body={t('expenses.relisted.body')}
          stops={warnings}
          stays={[t('expenses.relisted.noAccess')]}
          confirmLabel={t('expenses.relisted.confirm')}
          onConfirm={handleWarningsConfirm}
          onClose={() => setWarnings([])}
        />
      )}
      {form.guard.prompt}
    </Screen>
  );
}
