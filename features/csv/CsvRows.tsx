import { useNavigation } from '@react-navigation/native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { FieldError } from '@/components/form/FieldError';
import { LinkRow } from '@/components/list/LinkRow';
import { serializeCsv } from '@/features/csv/csvExport';
import { MAX_CSV_BYTES } from '@/features/csv/csvTable';
import { usePickedCsv } from '@/features/csv/pickedCsvStore';
import { useShareFile } from '@/hooks/useShareFile';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';
import { useServices } from '@/services/servicesContext';
import { useHouseholdStore } from '@/store/householdContext';

export function ImportCsvRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { files } = useServices();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const pickCsv = useSingleFlight(async () => {
    setErrorMessage(null);
    try {
      const file = await files.pickFile();
      if (!file) return;
      if (file.byteCount > MAX_CSV_BYTES) {
        setErrorMessage(t('csv.fileErrors.tooLarge'));
        return;
      }
      usePickedCsv.setState({ name: file.name, bytes: await file.readBytes() });
      navigation.navigate('ImportPreview');
    } catch {
      setErrorMessage(t('backup.readFailed'));
    }
  });

  return (
    <>
      <LinkRow
        icon={FileSpreadsheet}
        label={t('csv.import')}
        description={t('csv.importHint')}
        onPress={pickCsv}
      />
      <FieldError message={errorMessage} />
    </>
  );
}

export function ExportCsvRow() {
  const { t } = useTranslation();
  const store = useHouseholdStore();
  const today = useToday();
  const shareFile = useShareFile();
  const exportCsv = useSingleFlight(() =>
    shareFile({
      name: `jeonnal-${today}.csv`,
      mimeType: 'text/csv',
      content: serializeCsv(store.getState(), t),
    })
  );
  return (
    <LinkRow
      icon={Share}
      label={t('csv.export')}
      description={t('csv.exportHint')}
      onPress={exportCsv}
    />
  );
}
