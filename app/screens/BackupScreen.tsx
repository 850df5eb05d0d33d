import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { BackupMenu } from '@/features/backup/BackupMenu';
import { useTranslation } from '@/hooks/useTranslation';

export function BackupScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('backup.title')} />
      <BackupMenu />
    </Screen>
  );
}
