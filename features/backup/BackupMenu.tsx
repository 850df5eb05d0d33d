import Archive from 'lucide-react-native/icons/archive';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Notice } from '@/components/feedback/Notice';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { LinkRow } from '@/components/list/LinkRow';
import { RowGroup } from '@/components/list/RowGroup';
import { RestoreRow } from '@/features/backup/RestoreRow';
import { useBackUp, useLastBackupText } from '@/features/backup/useBackUp';
import { ExportCsvRow, ImportCsvRow } from '@/features/csv/CsvRows';
import { useTranslation } from '@/hooks/useTranslation';

export function BackupMenu() {
  const { t } = useTranslation();
  const backUp = useBackUp();
  const lastBackupText = useLastBackupText();
  return (
    <ScreenScrollView>
      <Notice
        tone="good"
        icon={ShieldCheck}
        title={t('backup.privacyTitle')}
        message={t('backup.privacyMessage')}
      />
      <RowGroup>
        <LinkRow
          icon={Archive}
          label={t('backup.backUp')}
          description={lastBackupText}
          onPress={backUp}
        />
        <RestoreRow />
      </RowGroup>
      <SectionHeader title={t('csv.section')} />
      <RowGroup>
        <ImportCsvRow />
        <ExportCsvRow />
      </RowGroup>
    </ScreenScrollView>
  );
}
