import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { ImportButton } from '@/features/csv/ImportButton';
import { ImportPreview } from '@/features/csv/ImportPreview';
import { useImportPreview } from '@/features/csv/useImportPreview';
import { useTranslation } from '@/hooks/useTranslation';

export function ImportPreviewScreen() {
  const { t } = useTranslation();
  const preview = useImportPreview();
  return (
    <Screen>
      <StackHeader title={t('csv.import')} dismissLabel={t('common.cancel')}>
        <ImportButton plan={preview.plan} />
      </StackHeader>
      <ImportPreview preview={preview} />
    </Screen>
  );
}
