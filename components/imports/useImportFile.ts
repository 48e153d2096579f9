import { useState } from 'react';
import type { ImportError } from '@/core/imports/errors';
import { readImport } from '@/core/imports/readImport';
import type { FileSummary, ImportGroup, ImportOptions } from '@/core/imports/types';
import { useServices } from '@/lib/app/hooks';
import { pickImportFile, type PickedFile } from '@/lib/imports/pickFile';
import { useSession } from '@/lib/session/hooks';

interface ImportSource extends PickedFile {
  /** Generated when the file is picked. Every attempt to import the file derives its `importId` from it. */
  id: string;
  options: ImportOptions;
}

export interface ImportFile extends ImportSource {
  groups: ImportGroup[];
  summary: FileSummary & Pick<ImportGroup, 'currency' | 'people'>;
}

/** The picked and parsed file, or the reason why it cannot be imported. */
export function useImportFile() {
  const { files } = useServices();
  const { newId } = useSession();
  const [{ file, error }, setState] = useState<{ file?: ImportFile; error?: ImportError }>({});

  function parseSource(source: ImportSource) {
    const result = readImport(source.text, source.options);
    if (!result.ok) return setState({ error: result.error });
    const [summary] = result.value;
    setState(
      summary ? { file: { ...source, groups: result.value, summary } } : { error: { code: 'noEntries' } },
    );
  }

  async function pickFile() {
    const result = await pickImportFile(files);
    if (!result) return;
    if (result.ok) parseSource({ ...result.value, id: newId(), options: {} });
    else setState({ error: result.error });
  }

  function updateOptions(patch: ImportOptions) {
    if (file) parseSource({ ...file, options: { ...file.options, ...patch } });
  }

  return { file, error, pickFile, updateOptions };
}
