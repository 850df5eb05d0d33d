import { useToast } from '@/hooks/useToast';
import { useTranslation } from '@/hooks/useTranslation';
import { logError } from '@/lib/logError';
import type { ExportedFile } from '@/services/files/fileService';
import { useServices } from '@/services/servicesContext';

/** Returns a function that shares a file, reports a failure and resolves to success. */
export function useShareFile() {
  const { t } = useTranslation();
  const { files } = useServices();
  const showToast = useToast();

  return async (file: ExportedFile): Promise<boolean> => {
    try {
      await files.shareFile(file);
      return true;
    } catch (error) {
      logError('File export', error);
      showToast(t('backup.shareFailed'), { type: 'error' });
      return false;
    }
  };
}
