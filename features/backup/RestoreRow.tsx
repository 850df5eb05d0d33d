import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useState } from 'react';
import { TaskProgress } from '@/components/feedback/TaskProgress';
import { FieldError } from '@/components/form/FieldError';
import { LinkRow } from '@/components/list/LinkRow';
import {
  type Backup,
  BackupError,
  MAX_BACKUP_BYTES,
  parseBackup,
} from '@/features/backup/backupFormat';
import { RestoreSheet } from '@/features/backup/RestoreSheet';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useTranslation } from '@/hooks/useTranslation';
import { useServices } from '@/services/servicesContext';

export function RestoreRow() {
  const { t } = useTranslation();
  const { files } = useServices();
  const [progress, setProgress] = useState<number | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [backup, setBackup] = useState<Backup | null>(null);

  const pickBackup = useSingleFlight(async () => {
    setErrorMessage(null);
    try {
      const file = await files.pickFile();
      if (!file) return;
      if (file.byteCount > MAX_BACKUP_BYTES) throw new BackupError('tooLarge');
      setProgress(0);
      setBackup(await parseBackup(await file.readBytes(), setProgress));
    } catch (error) {
      setErrorMessage(
        error instanceof BackupError
          ? t(`backup.errors.${error.code}`, { location: error.location })
          : t('backup.readFailed')
      );
    } finally {
      setProgress(null);
    }
  });

  return (
    <>
      <LinkRow
        icon={ArchiveRestore}
        label={t('backup.restore')}
        description={t('backup.restoreHint')}
        onPress={pickBackup}
      />
      {progress !== null && (
        <TaskProgress label={t('backup.reading')} fraction={progress} />
      )}
      <FieldError message={errorMessage} />
      {backup && <RestoreSheet backup={backup} onClose={() => setBackup(null)} />}
    </>
  );
}
