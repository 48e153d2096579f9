import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeaveGuard } from '@/components/common/useLeaveGuard';
import { Hero } from '@/components/ui/Hero';
import { Screen } from '@/components/ui/Screen';
import type { ImportRequest } from '@/core/imports/request';
import { DoneStep } from './DoneStep';
import { PickStep } from './PickStep';
import { PreviewStep, type FileProps } from './PreviewStep';
import { UploadStep } from './UploadStep';
import { useImportFile } from './useImportFile';
import { useImportForm } from './useImportForm';
import type { ImportedGroup } from './useImportUpload';

/** The steps after a file is picked. It owns the form, so that cancelling the upload keeps the user's choices. */
function FileImport(props: FileProps) {
  const { t } = useTranslation();
  const form = useImportForm(props.file);
  const [requests, setRequests] = useState<ImportRequest[] | null>(null);
  const [importedGroups, setImportedGroups] = useState<ImportedGroup[] | null>(null);
  const guard = useLeaveGuard(!importedGroups && (requests !== null || form.groupFields.isChanged));

  function renderStep() {
    if (importedGroups) return <DoneStep groups={importedGroups} />;
    if (!requests) return <PreviewStep {...props} form={form} onSubmit={setRequests} />;
    return (
      <UploadStep requests={requests} onComplete={setImportedGroups} onCancel={() => setRequests(null)} />
    );
  }

  return (
    <>
      {(requests || importedGroups) && <Hero nav="close" title={t('imports.title')} />}
      {renderStep()}
      {guard.prompt}
    </>
  );
}

export function ImportScreen() {
  const { file, error, pickFile, updateOptions } = useImportFile();
  return (
    <Screen>
      {file ? (
        <FileImport key={file.id} file={file} onPickFile={pickFile} onChangeOptions={updateOptions} />
      ) : (
        <PickStep error={error} onPickFile={pickFile} />
      )}
    </Screen>
  );
}
