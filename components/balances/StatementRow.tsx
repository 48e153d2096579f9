import { useTranslation } from 'react-i18next';
import { EntryRow } from '@/components/expenses/EntryRow';
import { balanceTone } from '@/components/ui/tones';
import { useFormat } from '@/components/ui/useFormat';
import type { StatementLine } from '@/core/statements/statement';
import { preventLineBreaks } from '@/core/text';
import type { Ledger } from '@/lib/sync/ledger';

export function StatementRow({ ledger, line }: { ledger: Ledger; line: StatementLine }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { currency } = ledger.group;
  // No-break spaces keep each label on the same line as its amount.
  const postingTexts = line.postings.map(({ kind, amountMinor }) =>
    preventLineBreaks(
      t(`balances.statement.parts.${kind}`, {
        amount: format.money(Math.abs(amountMinor), currency),
      }),
    ),
  );
  // The running balance sums all older entries, so it is wrong while some are missing.
  const runningBalance = ledger.complete
    ? t('balances.statement.runningBalance', { amount: format.signed(line.balanceMinor, currency) })
    : '';

  return (
    <EntryRow
      ledger={ledger}
      entry={line.entry}
      subtitle={`${format.day(line.entry.date)} · ${postingTexts.join('\n')}`}
      value={format.signed(line.changeMinor, currency)}
      valueInk={balanceTone(line.changeMinor)}
      status={runningBalance}
    />
  );
}
