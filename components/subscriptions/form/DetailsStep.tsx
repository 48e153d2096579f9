import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import { ConflictNotice } from '@/components/common/ConflictNotice';
import { useLeaveGuard } from '@/components/common/useLeaveGuard';
import { useOutcome } from '@/components/common/useOutcome';
import { AmountInput } from '@/components/ui/AmountInput';
import { Button } from '@/components/ui/Button';
import { Hero } from '@/components/ui/Hero';
import { Body, Footer, Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/components/ui/Toast';
import { useFormat } from '@/components/ui/useFormat';
import { parseAmount } from '@/core/money/parse';
import { previewSchedule, validateForm, type FormErrors } from '@/core/subscriptions/form';
import type { Ledger } from '@/lib/sync/ledger';
import { BackfillChoice } from './BackfillChoice';
import { BillingFields } from './BillingFields';
import { translateErrors } from './errorMessages';
import { NameField } from './NameField';
import { ParticipantFields } from './ParticipantFields';
import { PriceChangeNote } from './PriceChangeNote';
import { ScheduleSummary } from './ScheduleSummary';
import type { SubscriptionFormState } from './useSubscriptionForm';

/** The fields of the add and edit forms. */
export function DetailsStep({ ledger, form }: { ledger: Ledger; form: SubscriptionFormState }) {
  const { t } = useTranslation();
  const format = useFormat();
  const showToast = useToast();
  const checkOutcome = useOutcome();
  const leaveGuard = useLeaveGuard(form.isDirty);
  const scrollView = useRef<ScrollView>(null);
  const participantsOffset = useRef(0);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const { values, context, updateValues } = form;
  const { currency, name: groupName } = ledger.group;
  const [focusedField] = useState(values.name === '' ? 'name' : values.amountText === '' ? 'amount' : null);
  const validation = validateForm(values, context);
  const errors = translateErrors(validation.ok ? {} : validation.error, context, format, t);
  const amount = parseAmount(values.amountText, currency);
  const amountMinor = amount.ok ? amount.value : undefined;
  const preview = errors.startDate || errors.endDate ? undefined : previewSchedule(values, context);

  useEffect(() => {
    if (form.hasConflict) scrollView.current?.scrollTo({ y: 0 });
  }, [form.hasConflict]);

  function scrollToError({ name, payer, startDate, endDate, participants }: FormErrors) {
    if (name || payer || startDate || endDate) scrollView.current?.scrollTo({ y: 0 });
    else if (participants) scrollView.current?.scrollTo({ y: participantsOffset.current });
  }

  async function handleSavePress() {
    setHasSubmitted(true);
    if (!validation.ok) return scrollToError(validation.error);
    if (!checkOutcome(await form.saveSubscription(validation.value))) return;
    showToast({ text: t('subscriptions.form.saved') });
    leaveGuard.leave();
  }

  return (
    <Screen>
      <Hero nav="close" title={t(context.current ? 'subscriptions.edit' : 'subscriptions.add')}>
        <View className="-mt-2">
          <AmountInput
            autoFocus={focusedField === 'amount'}
            currency={currency}
            value={values.amountText}
            error={hasSubmitted ? errors.amount : undefined}
            onChangeText={(amountText) => updateValues({ amountText })}
          />
          <Text variant="caption" ink="hero-muted" numberOfLines={1} className="text-center">
            {t(`subscriptions.perCycle.${values.cycle}`)} · {groupName}
          </Text>
        </View>
      </Hero>
      <Body ref={scrollView}>
        {form.hasConflict && <ConflictNotice onRestore={form.restoreConflictingValues} />}
        <NameField
          autoFocus={focusedField === 'name'}
          name={values.name}
          error={hasSubmitted ? errors.name : undefined}
          onChange={(name) => updateValues({ name })}
        />
        <BillingFields ledger={ledger} values={values} errors={errors} onChange={updateValues} />
        {preview && preview.backfillCount > 0 && (
          <BackfillChoice
            values={values}
            expenseCount={preview.backfillCount}
            amountMinor={amountMinor}
            currency={currency}
            onChange={updateValues}
          />
        )}
        <View onLayout={({ nativeEvent }) => (participantsOffset.current = nativeEvent.layout.y)}>
          <ParticipantFields
            ledger={ledger}
            participantIds={values.participantIds}
            amountMinor={amountMinor ?? 0}
            error={errors.participants}
            onChange={(participantIds) => updateValues({ participantIds })}
            onToggle={form.toggleParticipant}
          />
        </View>
        {preview && <ScheduleSummary context={context} state={preview.state} />}
      </Body>
      <Footer>
        {preview && amountMinor !== undefined && (
          <PriceChangeNote context={context} state={preview.state} amountMinor={amountMinor} />
        )}
        {preview && preview.expenseCount > 0 && (
          <Text variant="caption" ink="muted" className="text-center">
            {t('subscriptions.form.savingAdds', { count: preview.expenseCount })}
          </Text>
        )}
        <Button label={t('subscriptions.form.save')} onPress={handleSavePress} />
      </Footer>
      {leaveGuard.prompt}
    </Screen>
  );
}
