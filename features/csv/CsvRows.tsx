import { useNavigation } from '@react-navigation/native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Share from 'lucide-react-native/icons/share';
import { FieldError } from '@/components/form/FieldError';
import { LinkRow } from '@/components/list/LinkRow';
import { serializeCsv } from '@/features/csv/csvExport';
import { usePickedCsv } from '@/features/csv/pickedCsvStore';
import { useFilePicker } from '@/hooks/useFilePicker';
import { useShareFile } from '@/hooks/useShareFile';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';
import { useHouseholdStore } from '@/store/householdContext';

const MAX_CSV_MEGABYTES = 10;

export function ImportCsvRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const { pickFile, errorMessage } = useFilePicker(MAX_CSV_MEGABYTES, (file) => {
    usePickedCsv.setState(file);
    navigation.navigate('ImportPreview');
  });

  return (
    <>
      <LinkRow
        icon={FileSpreadsheet}
        label={t('csv.import')}
        description={t('csv.importHint')}
        onPress={pickFile}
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
