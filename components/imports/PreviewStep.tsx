import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { openPaywall } from '@/components/common/useOutcome';
import { Button } from '@/components/ui/Button';
import { Field, FieldError } from '@/components/ui/Field';
import { Hero, HeroFigures } from '@/components/ui/Hero';
import { Body, Footer } from '@/components/ui/Screen';
import type { ImportRequest } from '@/core/imports/request';
import type { ImportOptions } from '@/core/imports/types';
import { useOffline } from '@/lib/session/hooks';
import { FileCard } from './FileCard';
import { CurrencyQuestion, CurrencySelection, DateOrderQuestion } from './FileQuestions';
import { PeopleSection } from './PeopleSection';
import { PlanLimits } from './PlanLimits';
import { SkippedRows } from './SkippedRows';
import type { ImportFile } from './useImportFile';
import type { ImportForm } from './useImportForm';

export interface FileProps {
  file: ImportFile;
  onPickFile(): void;
  onChangeOptions(options: ImportOptions): void;
}

interface Props extends FileProps {
  form: ImportForm;
  onSubmit(requests: ImportRequest[]): void;
}

export function PreviewStep({ file, form, onPickFile, onChangeOptions, onSubmit }: Props) {
  const { t } = useTranslation();
  const isOffline = useOffline();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { groupFields, selection, missingInput, blockingGate } = form;
  const buildFigure = (key: 'people' | 'expenses' | 'payments', count: number) => ({
    value: String(count),
    label: t(`imports.preview.${key}`, { count }),
  });
  const figures = [
    buildFigure('people', file.summary.people.length),
    buildFigure('expenses', selection.expenseCount),
    buildFigure('payments', selection.paymentCount),
  ];

  function submitImport() {
    Keyboard.dismiss();
    setIsSubmitted(true);
    const requests = form.buildRequests();
    if (requests) onSubmit(requests);
  }

  return (
    <>
      <Hero nav="close" title={t('imports.title')}>
        <HeroFigures figures={figures} />
      </Hero>
      <Body>
        <Field
          returnKeyType="done"
          label={t('groups.form.name')}
          error={groupFields.nameError}
          value={groupFields.fields.name}
          onChangeText={(name) => groupFields.updateFields({ name })}
        />
        <SkippedRows rows={file.summary.skippedRows} />
        <CurrencySelection file={file} form={form} />
        <PlanLimits form={form} />
        <DateOrderQuestion file={file} onChange={onChangeOptions} />
        <CurrencyQuestion file={file} onChange={onChangeOptions} />
        <PeopleSection
          summary={file.summary}
          groups={selection.groups}
          selfIndex={form.selfIndex}
          onSelect={form.setSelfIndex}
        />
        <FileCard fileName={file.name} selection={selection} onPickFile={onPickFile} />
      </Body>
      <Footer>
        {isOffline && <FieldError text={t('refusals.offline')} ink="muted" />}
        {isSubmitted && missingInput && <FieldError text={t(`imports.missing.${missingInput}`)} />}
        {blockingGate ? (
          <Button label={t('imports.plan.getPro')} onPress={() => openPaywall(blockingGate)} />
        ) : (
          <Button
            label={t('imports.preview.action', { count: Math.max(1, selection.groups.length) })}
            disabled={isOffline}
            onPress={submitImport}
          />
        )}
      </Footer>
    </>
  );
}
