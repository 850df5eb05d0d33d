import { serializeBackup } from '@/features/backup/backupFormat';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useShareFile } from '@/hooks/useShareFile';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useTranslation } from '@/hooks/useTranslation';
import { useUpdateSettings } from '@/hooks/useWrite';
import { toIsoDate } from '@/lib/dates';
import { useHouseholdStore, useSetting } from '@/store/householdContext';

export function useBackUp() {
  const store = useHouseholdStore();
  const shareFile = useShareFile();
  const updateSettings = useUpdateSettings();

  return useSingleFlight(async () => {
    const now = new Date();
    const exportedAt = now.toISOString();
    const current = store.getState();
    const household = {
      ...current,
      settings: { ...current.settings, lastBackupAt: exportedAt },
    };
    const isShared = await shareFile({
      name: `jeonnal-backup-${toIsoDate(now)}.json`,
      mimeType: 'application/json',
      content: serializeBackup({ exportedAt, household }),
    });
    if (isShared) await updateSettings({ lastBackupAt: exportedAt });
  });
}

export function useLastBackupText(): string {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const lastBackupAt = useSetting('lastBackupAt');
  if (lastBackupAt === null) return t('backup.never');
  return t('backup.last', {
    date: formatDate(toIsoDate(new Date(lastBackupAt)), 'fullDate'),
  });
}
