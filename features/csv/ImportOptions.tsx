import { View } from '@tamagui/core';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Plus from 'lucide-react-native/icons/plus';
import { Notice } from '@/components/feedback/Notice';
import { TaskProgress } from '@/components/feedback/TaskProgress';
import { FieldError } from '@/components/form/FieldError';
import { SegmentedControl } from '@/components/form/SegmentedControl';
import { Row } from '@/components/list/Row';
import { RowGroup } from '@/components/list/RowGroup';
import { ColumnAssignment } from '@/features/csv/ColumnAssignment';
import { listMissingFields } from '@/features/csv/columns';
import { CSV_ENCODINGS } from '@/features/csv/csvTable';
import type { ImportPlan } from '@/features/csv/importPlan';
import type { ImportPreviewState } from '@/features/csv/useImportPreview';
import { useTranslation } from '@/hooks/useTranslation';
import type { GroupType } from '@/navigation/routes';
import { CARD_GAP } from '@/theme/metrics';

const MAX_LISTED_NAME_COUNT = 20;

function NewGroupsNotice({
  plan,
  groupType,
}: {
  plan: ImportPlan;
  groupType: GroupType;
}) {
  const { t } = useTranslation();
  const groups = plan.records[groupType];
  if (groups.length === 0) return null;
  const names = groups.slice(0, MAX_LISTED_NAME_COUNT).map(({ name }) => name);
  if (groups.length > names.length) names.push('…');
  return (
    <Notice
      tone="neutral"
      icon={Plus}
      title={t(`csv.new.${groupType}`, { count: groups.length })}
      message={names.join(', ')}
    />
  );
}

/** The part of the preview above the rows: encoding, columns and new groups. */
export function ImportOptions({ preview }: { preview: ImportPreviewState }) {
  const { t } = useTranslation();
  const { tableResult, mapping, plan } = preview;
  const fileError =
    tableResult.error &&
    t(`csv.fileErrors.${tableResult.error}`, { lineNumber: tableResult.lineNumber });
  const isPlanning =
    tableResult.table && !plan && listMissingFields(mapping).length === 0;

  return (
    <View gap={CARD_GAP}>
      <RowGroup>
        <View gap={6} paddingBottom={12}>
          <Row icon={FileSpreadsheet} label={preview.fileName} />
          <SegmentedControl
            label={t('csv.encoding')}
            segments={CSV_ENCODINGS.map((value) => ({
              value,
              label: t(`csv.encodings.${value}`),
            }))}
            value={preview.encoding}
            onChange={preview.selectEncoding}
          />
          <FieldError message={fileError} />
        </View>
        {tableResult.table && (
          <ColumnAssignment
            table={tableResult.table}
            mapping={mapping}
            onChange={preview.setMapping}
          />
        )}
      </RowGroup>
      {isPlanning && (
        <TaskProgress label={t('backup.reading')} fraction={preview.progress} />
      )}
      {plan && <NewGroupsNotice plan={plan} groupType="categories" />}
      {plan && <NewGroupsNotice plan={plan} groupType="paymentMethods" />}
    </View>
  );
}
