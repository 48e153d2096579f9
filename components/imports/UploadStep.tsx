import { useTranslation } from 'react-i18next';
import { openPaywall } from '@/components/common/useOutcome';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Body, Footer } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { sum } from '@/core/collections';
import type { ImportRequest } from '@/core/imports/request';
import { useImportUpload, type ImportedGroup } from './useImportUpload';

interface Props {
  requests: readonly ImportRequest[];
  /** Must keep its identity between renders. */
  onComplete(groups: ImportedGroup[]): void;
  onCancel(): void;
}

export function UploadStep({ requests, onComplete, onCancel }: Props) {
  const { t } = useTranslation();
  const { storedEntryCount, refusal, retryUpload } = useImportUpload(requests, onComplete);
  const totalEntryCount = sum(requests.map(({ entries }) => entries.length));
  const isPublishing = !refusal && storedEntryCount === totalEntryCount;

  return (
    <>
      <Body>
        <EmptyState
          icon={refusal ? 'pause-outline' : 'cloud-upload-outline'}
          tone={refusal ? 'warn' : 'accent'}
          title={t(refusal ? 'imports.progress.failedTitle' : 'imports.progress.title')}
          hint={t(refusal ? 'imports.progress.failedHint' : 'imports.progress.hint')}
        />
        <Card className="gap-2.5 p-4">
          <Text variant="strong" numeric className="text-center">
            {t('imports.progress.count', { done: storedEntryCount, total: totalEntryCount })}
          </Text>
          <ProgressBar
            label={t('imports.progress.title')}
            fraction={storedEntryCount / Math.max(1, totalEntryCount)}
          />
        </Card>
        {refusal && (
          <Notice tone="bad" icon="alert-circle-outline" text={t(`refusals.${refusal.code}`)}>
            {refusal.gate && (
              <Button small label={t('imports.plan.getPro')} onPress={() => openPaywall(refusal.gate)} />
            )}
          </Notice>
        )}
        {/* Outside the footer, where the second tap of a double tap on Import would press it. */}
        <Button variant="outline" label={t('common.cancel')} disabled={isPublishing} onPress={onCancel} />
      </Body>
      {refusal && (
        <Footer>
          <Button label={t('common.retry')} onPress={retryUpload} />
        </Footer>
      )}
    </>
  );
}
