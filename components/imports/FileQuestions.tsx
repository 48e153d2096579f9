import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { CurrencySheet } from '@/components/ui/CurrencySheet';
import { IconTile } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useFormat } from '@/components/ui/useFormat';
import { DATE_ORDERS, type ImportOptions } from '@/core/imports/types';
import { capitalise } from '@/core/text';
import type { ImportFile } from './useImportFile';
import type { ImportForm } from './useImportForm';

interface QuestionProps {
  file: ImportFile;
  onChange(options: ImportOptions): void;
}

/** Renders nothing unless the file's dates are ambiguous. */
export function DateOrderQuestion({ file, onChange }: QuestionProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { ambiguousDate } = file.summary;
  if (!ambiguousDate) return null;
  return (
    <Section title={t('imports.preview.dateTitle', { text: ambiguousDate.text })}>
      <Card divided role="radiogroup">
        {DATE_ORDERS.map((dateOrder) => (
          <ChoiceRow
            key={dateOrder}
            title={capitalise(format.day(ambiguousDate[dateOrder], 'long'))}
            subtitle={t(`imports.preview.${dateOrder}`)}
            isChecked={dateOrder === file.options.dateOrder}
            onPress={() => onChange({ dateOrder })}
          />
        ))}
      </Card>
    </Section>
  );
}

/** Renders nothing if the file has a currency code. */
export function CurrencyQuestion({ file, onChange }: QuestionProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!file.summary.isCurrencyAssumed) return null;
  return (
    <Card>
      <Row
        chevron
        leading={<IconTile name="cash-outline" tone={file.options.currency ? 'good' : 'warn'} />}
        title={t('common.currency')}
        subtitle={t('imports.preview.currencyUnknown')}
        value={file.options.currency}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <CurrencySheet
          selected={file.options.currency ?? null}
          onSelect={(currency) => onChange({ currency })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}

/** Renders nothing if the file has one currency. */
export function CurrencySelection({ file, form }: { file: ImportFile; form: ImportForm }) {
  const { t } = useTranslation();
  if (file.groups.length === 1) return null;
  return (
    <Section title={t('imports.preview.currenciesTitle')}>
      <Card divided>
        {file.groups.map((group) => (
          <ChoiceRow
            key={group.currency}
            role="checkbox"
            leading={<IconTile name="cash-outline" tone="good" />}
            title={group.currency}
            subtitle={t('imports.entries', { count: group.entries.length })}
            isChecked={form.selection.groups.includes(group)}
            onPress={() => form.toggleCurrency(group.currency)}
          />
        ))}
      </Card>
    </Section>
  );
}
