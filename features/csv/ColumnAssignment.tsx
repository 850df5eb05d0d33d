import { View } from '@tamagui/core';
import Columns3 from 'lucide-react-native/icons/columns-3';
import { FieldError } from '@/components/form/FieldError';
import { SelectRow } from '@/components/form/SelectRow';
import { LinkRow } from '@/components/list/LinkRow';
import { Sheet } from '@/components/sheet/Sheet';
import { SheetCloseButton } from '@/components/sheet/SheetButton';
import {
  assignColumn,
  type ColumnMapping,
  CSV_FIELDS,
  listMissingFields,
} from '@/features/csv/columns';
import type { CsvTable } from '@/features/csv/csvTable';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useTranslation } from '@/hooks/useTranslation';

/** Bounds the sheet's size for a malformed file with thousands of columns. */
const MAX_LISTED_COLUMN_COUNT = 100;

interface ColumnAssignmentProps {
  table: CsvTable;
  mapping: ColumnMapping;
  onChange: (mapping: ColumnMapping) => void;
}

export function ColumnAssignment({ table, mapping, onChange }: ColumnAssignmentProps) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const missingFields = listMissingFields(mapping)
    .map((field) => t(`fields.${field}`))
    .join(', ');
  const options = [
    { value: null, label: t('csv.ignoreColumn') },
    ...CSV_FIELDS.map((field) => ({ value: field, label: t(`fields.${field}`) })),
  ];
  // A column without a header is identified by its first value.
  const columns = mapping.slice(0, MAX_LISTED_COLUMN_COUNT).map((field, index) => ({
    field,
    index,
    label: table.headers[index] || table.rows[0]?.cells[index] || String(index + 1),
  }));

  return (
    <>
      <LinkRow
        icon={Columns3}
        label={t('csv.columns')}
        value={t('csv.columnsUsed', {
          used: mapping.filter(Boolean).length,
          total: mapping.length,
        })}
        onPress={sheet.open}
      />
      <FieldError
        message={missingFields && t('csv.missingColumns', { fields: missingFields })}
      />
      {sheet.isOpen && (
        <Sheet
          title={t('csv.columns')}
          description={t('csv.columnsHint')}
          onClose={sheet.close}
        >
          <View>
            {columns.map(({ field, index, label }) => (
              <SelectRow
                key={index}
                label={label}
                options={options}
                value={field}
                onSelect={(selectedField) =>
                  onChange(assignColumn(mapping, index, selectedField))
                }
              />
            ))}
          </View>
          <SheetCloseButton label={t('common.done')} />
        </Sheet>
      )}
    </>
  );
}
