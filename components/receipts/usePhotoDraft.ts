import type { CameraView } from 'expo-camera';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '@/core/limits';
import type { Refusal } from '@/core/refusal';
import { ok, type Result } from '@/core/result';
import { useServices } from '@/lib/app/hooks';
import { rotatePhoto, type ProcessedPhoto } from '@/lib/receipts/processing';
import { pickPhoto, takePhoto, type PhotoError, type PhotoResult } from '@/lib/receipts/sources';
import { useSession } from '@/lib/session/hooks';

const MAX_PICKED_MEGABYTES = LIMITS.pickedPhotoBytes / 2 ** 20;

/** Receives the local key of the stored photo. A refusal keeps the review open and is shown there. */
export type AttachHandler = (localKey: string) => Promise<Result<unknown, Refusal>> | void;

/** The state of the capture screen: the photo under review, the last error and the actions that change them. */
export function usePhotoDraft(onAttach: AttachHandler) {
  const { t } = useTranslation();
  const { files } = useServices();
  const { receipts } = useSession();
  const [photo, setPhoto] = useState<ProcessedPhoto | null>(null);
  const [errorText, setErrorText] = useState<string | null>(null);
  const [isBusy, setIsBusy] = useState(false);

  function showError(error: PhotoError) {
    setErrorText(t(`receipts.photoError.${error}`, { megabytes: MAX_PICKED_MEGABYTES }));
  }

  function showResult(result: PhotoResult) {
    if (result.ok) setPhoto(result.value);
    else showError(result.error);
  }

  /** The camera and the picker return their errors, so a rejection is a failed disk write. */
  async function runAction(action: () => Promise<void>) {
    setErrorText(null);
    setIsBusy(true);
    await action().catch(() => showError('storageFailed'));
    setIsBusy(false);
  }

  async function attachPhoto({ jpeg }: ProcessedPhoto) {
    const localKey = await receipts.addPhoto(jpeg);
    const result = await onAttach(localKey);
    if (!result || result.ok) return;
    receipts.discardUnsavedPhoto(localKey);
    setErrorText(t(`refusals.${result.error.code}`));
  }

  return {
    photo,
    errorText,
    isBusy,
    takePhoto: (camera: CameraView) => runAction(async () => showResult(await takePhoto(files, camera))),
    pickPhoto: () => runAction(async () => showResult(await pickPhoto(files))),
    rotatePhoto: (current: ProcessedPhoto) =>
      runAction(async () => showResult(ok(await rotatePhoto(files, current)))),
    attachPhoto: (current: ProcessedPhoto) => runAction(() => attachPhoto(current)),
    clearPhoto() {
      setPhoto(null);
      setErrorText(null);
    },
  };
}

export type PhotoDraft = ReturnType<typeof usePhotoDraft>;
