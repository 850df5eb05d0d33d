import { randomUUID } from 'expo-crypto';
import { useEffect, useMemo, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import {
  type ColumnMapping,
  detectColumnMapping,
  listMissingFields,
} from '@/features/csv/columns';
import { type CsvEncoding, readCsvTable } from '@/features/csv/csvTable';
import { type ImportPlan, planImport } from '@/features/csv/importPlan';
import { releasePickedCsv, usePickedCsv } from '@/features/csv/pickedCsvStore';
import { useHouseholdStore } from '@/store/householdContext';

export function useImportPreview() {
  const { name: fileName, bytes } = usePickedCsv();
  const store = useHouseholdStore();
  const { showBoundary } = useErrorBoundary();
  const [encoding, setEncoding] = useState<CsvEncoding>('utf-8');
  const [editedMapping, setEditedMapping] = useState<ColumnMapping | null>(null);
  const [plan, setPlan] = useState<ImportPlan | null>(null);
  const [progress, setProgress] = useState(0);

  const tableResult = useMemo(() => readCsvTable(bytes, encoding), [bytes, encoding]);
  const { table } = tableResult;
  const detectedMapping = useMemo(
    () => detectColumnMapping(table?.headers ?? []),
    [table]
  );
  const mapping = editedMapping ?? detectedMapping;

  useEffect(() => releasePickedCsv, []);

  useEffect(() => {
    setPlan(null);
    setProgress(0);
    if (!table || listMissingFields(mapping).length > 0) return;

    let isCurrent = true;
    const input = {
      table,
      mapping,
      household: store.getState(),
      now: new Date(),
      createId: randomUUID,
    };
    planImport(input, (fraction) => isCurrent && setProgress(fraction))
      .then((result) => isCurrent && setPlan(result))
      .catch(showBoundary);
    return () => {
      isCurrent = false;
    };
  }, [table, mapping, store, showBoundary]);

  function selectEncoding(selectedEncoding: CsvEncoding) {
    setEncoding(selectedEncoding);
    setEditedMapping(null);
  }

  return {
    fileName,
    encoding,
    selectEncoding,
    tableResult,
    mapping,
    setMapping: setEditedMapping,
    plan,
    progress,
  };
}

export type ImportPreviewState = ReturnType<typeof useImportPreview>;
