import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useState } from 'react';
import { TaskProgress } from '@/components/feedback/TaskProgress';
import { FieldError } from '@/components/form/FieldError';
import { LinkRow } from '@/components/list/LinkRow';
import { type Backup, BackupError, parseBackup } from '@/features/backup/backupFormat';
import { RestoreSheet } from '@/features/backup/RestoreSheet';
import { useFilePicker } from '@/hooks/useFilePicker';
import { useTranslation } from '@/hooks/useTranslation';

const MAX_BACKUP_MEGABYTES = 100;

export function RestoreRow() {
  const { t } = useTranslation();
  const [progress, setProgress] = useState<number | null>(null);
  const [backup, setBackup] = useState<Backup | null>(null);

  const { pickFile, errorMessage, setErrorMessage } = useFilePicker(
    MAX_BACKUP_MEGABYTES,
    readBackup
  );

  async function readBackup({ bytes }: { bytes: Uint8Array }) {
    setProgress(0);
    try {
      setBackup(await parseBackup(bytes, setProgress));
    } catch (error) {
      if (!(error instanceof BackupError)) throw error;
      setErrorMessage(t(`backup.errors.${error.code}`, { location: error.location }));
    } finally {
      setProgress(null);
    }
  }

  return (
    <>
      <LinkRow
        icon={ArchiveRestore}
        label={t('backup.restore')}
        description={t('backup.restoreHint')}
        onPress={pickFile}
      />
      {progress !== null && (
        <TaskProgress label={t('backup.reading')} fraction={progress} />
      )}
      <FieldError message={errorMessage} />
      {backup && <RestoreSheet backup={backup} onClose={() => setBackup(null)} />}
    </>
  );
}
