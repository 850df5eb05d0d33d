import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { BackupMenu } from '@/features/backup/BackupMenu';

export function BackupScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('backup.title')} />
      <BackupMenu />
    </Screen>
  );
}
