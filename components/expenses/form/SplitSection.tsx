import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { usePeople } from '@/components/common/usePeople';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Section } from '@/components/ui/Section';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/components/ui/useFormat';
import { findRoundedUpIds } from '@/core/expenses/form/evaluate';
import { getPortionValues } from '@/core/expenses/form/split';
import { SPLIT_MODES } from '@/core/model/expense';
import { decimalsOf } from '@/core/money/currency';
import { SplitRow } from './SplitRow';
import type { FormSectionProps } from './types';
import { useErrorText } from './useErrorText';
import { UsualSplitToggle } from './UsualSplitToggle';

/** In a narrower window, a row with an input is too narrow for an avatar. */
const MIN_WIDTH_FOR_AVATARS = 375;

/** The split mode, and each person's checkbox, input and live share. */
export function SplitSection({ summary, ...section }: FormSectionProps & { summary: ReactNode }) {
  const { ledger, form, evaluation } = section;
  const { split } = form.values;
  const { currency } = ledger.group;
  const { t } = useTranslation();
  const format = useFormat();
  const people = usePeople(ledger);
  const { width: windowWidth } = useWindowDimensions();
  const getErrorText = useErrorText(section.isSubmitted);

  // An inactive person is listed only if the split already had them.
  const candidates = ledger.group.people.filter(({ id, active }) => active || id in split.portions);
  const isEveryoneSelected = evaluation.split.portions.length === candidates.length;
  const shares = evaluation.split.shares ?? [];
  const shareById = new Map(shares.map(({ participantId, amountMinor }) => [participantId, amountMinor]));
  const roundedUpIds = findRoundedUpIds(split.mode === 'equal' ? shares : []);
  const roundingNote = t(
    decimalsOf(currency) === 0 ? 'expenseForm.split.roundedUp' : 'expenseForm.split.extraCent',
  );

  function getShareText(participantId: string): string | null {
    const shareMinor = shareById.get(participantId);
    if (split.mode !== 'amounts') return format.money(shareMinor ?? 0, currency);
    const isConverted = evaluation.split.currency !== currency && shareMinor !== undefined;
    return isConverted ? format.money(shareMinor, currency) : null;
  }

  function toggleEveryone() {
    const candidateIds = candidates.map(({ id }) => id);
    form.patchPortions(candidateIds, { isSelected: !isEveryoneSelected });
  }

  return (
    <>
      <Section
        title={t(form.values.isRefund ? 'expenseForm.refund.split' : 'expenseForm.expense.split')}
        aside={t(isEveryoneSelected ? 'expenseForm.split.selectNone' : 'expenseForm.split.selectAll')}
        onPress={toggleEveryone}
      >
        <Card>
          <View className="px-2.5 pt-2.5 pb-1">
            <Segmented
              options={SPLIT_MODES.map((value) => ({ value, label: t(`expenseForm.split.mode.${value}`) }))}
              value={split.mode}
              onChange={(mode) => form.patchValues({ split: { ...split, mode } })}
            />
            {split.mode === 'amounts' && <SplitCurrencyChoice {...section} />}
          </View>
          {candidates.map(({ id }, index) => (
            <SplitRow
              key={id}
              participantId={id}
              people={people}
              isFirst={index === 0}
              hasAvatar={split.mode === 'equal' || windowWidth >= MIN_WIDTH_FOR_AVATARS}
              mode={split.mode}
              values={getPortionValues(split, id)}
              inputCurrency={evaluation.split.currency}
              shareText={getShareText(id)}
              note={roundedUpIds.has(id) ? roundingNote : null}
              errorText={getErrorText(evaluation.split.errors.get(id), evaluation.split.currency)}
              onChange={form.patchPortions}
            />
          ))}
          {summary}
        </Card>
      </Section>
      <UsualSplitToggle group={ledger.group} split={split} />
    </>
  );
}

/** For an expense paid in another currency: which of the two currencies per-person amounts are typed in. */
function SplitCurrencyChoice({ ledger, form }: FormSectionProps) {
  const { t } = useTranslation();
  const { conversion } = form.values;
  if (!conversion) return null;
  return (
    <View className="flex-row items-center gap-2 px-1 pt-1">
      <Text variant="caption" ink="muted" className="flex-1">
        {t('expenseForm.split.amountsIn')}
      </Text>
      {[true, false].map((isSplitInOriginal) => (
        <Chip
          key={String(isSplitInOriginal)}
          label={isSplitInOriginal ? conversion.currency : ledger.group.currency}
          selected={conversion.isSplitInOriginal === isSplitInOriginal}
          onPress={() => form.patchValues({ conversion: { ...conversion, isSplitInOriginal } })}
        />
      ))}
    </View>
  );
}
