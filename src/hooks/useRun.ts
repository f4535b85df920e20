import type { Purpose } from '@winnow/contract';
import { useTranslation } from 'react-i18next';

import { FAILURE_MESSAGES, type RunFailure } from '@/services/comparison/failure';
import { useServices } from '@/services/context';
import { cancelRun, startRun, useRunStore } from '@/store/runStore';
import { removePhoto } from '@/store/selectionStore';
import { useSettingsStore } from '@/store/settingsStore';
import { fileExtension } from '@/utils/fileExtension';

export function useRun() {
  const services = useServices();
  const { t, i18n } = useTranslation();
  const run = useRunStore((state) => state.run);

  const start = (purpose: Purpose) => startRun(services, purpose, i18n.language);
  const retry = () => start(useSettingsStore.getState().lastPurpose);

  function describe({ errorCode, photo }: RunFailure) {
    const { title, body } = FAILURE_MESSAGES[errorCode];
    const values = {
      number: photo?.pickNumber,
      format: photo && fileExtension(photo.mimeType).toUpperCase(),
    };
    return { title: t(title, values), body: t(body, values) };
  }

  return {
    run,
    /** What to tell the user about a failed run. */
    message: run.status === 'failed' ? describe(run) : null,
    start,
    retry,
    cancel: cancelRun,
    /** Drops the photo that could not be opened, and compares the rest. */
    retryWithout(photoId: string) {
      removePhoto(services.files, photoId);
      return retry();
    },
  };
}
