import { useState } from 'react';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useTranslation } from '@/hooks/useTranslation';
import { logError } from '@/lib/logError';
import { useServices } from '@/services/servicesContext';

const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Lets the user pick a file, and passes it to `onRead` unless it is too large. */
export function useFilePicker(
  maxMegabytes: number,
  onRead: (file: { name: string; bytes: Uint8Array }) => unknown
) {
  const { t } = useTranslation();
  const { files } = useServices();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const pickFile = useSingleFlight(async () => {
    setErrorMessage(null);
    try {
      const file = await files.pickFile();
      if (!file) return;
      if (file.byteCount > maxMegabytes * BYTES_PER_MEGABYTE) {
        setErrorMessage(t('backup.tooLarge', { maxMegabytes }));
        return;
      }
      await onRead({ name: file.name, bytes: await file.readBytes() });
    } catch (error) {
      logError('File read', error);
      setErrorMessage(t('backup.readFailed'));
    }
  });

  return { pickFile, errorMessage, setErrorMessage };
}
