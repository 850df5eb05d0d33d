import { randomUUID } from 'node:crypto';
import { detectColumnMapping } from '@/features/csv/columns';
import { type CsvEncoding, readCsvTable } from '@/features/csv/csvTable';
import { planImport } from '@/features/csv/importPlan';
import { createEmptyHousehold } from '@/lib/household';

/** Plans an import on 2027-01-07 with the detected columns. */
export function importCsv(
  content: string | Uint8Array,
  encoding: CsvEncoding = 'utf-8',
  household = createEmptyHousehold()
) {
  const { table, error } = readCsvTable(Buffer.from(content), encoding);
  if (!table) throw new Error(`readCsvTable returned error "${error}"`);
  const mapping = detectColumnMapping(table.headers);
  return planImport({
    table,
    mapping,
    household,
    now: new Date(2027, 0, 7),
    createId: randomUUID,
  });
}
