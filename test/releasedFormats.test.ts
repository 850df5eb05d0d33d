// The files in fixtures/released are immutable: every later release must open them.
import { readFileSync } from 'node:fs';
import { createSqliteRepository } from '@/database/sqliteRepository';
import { parseBackup } from '@/features/backup/backupFormat';
import { SqlJsConnection } from '@/test/fakes/sqlJsConnection';

const BACKUP_FILE = readFileSync('test/fixtures/released/backup-v1.json');
const DATABASE_FILE = readFileSync('test/fixtures/released/database-v1.db');

// Both files hold the same household.
const { expenses, categories, paymentMethods, settings } = JSON.parse(BACKUP_FILE);
const EXPECTED_HOUSEHOLD = { expenses, categories, paymentMethods, settings };

test('a version 1 database opens whole', async () => {
  const repository = createSqliteRepository(() => SqlJsConnection.open(DATABASE_FILE));
  expect(await repository.loadHousehold()).toMatchObject(EXPECTED_HOUSEHOLD);
});

test('a version 1 backup opens whole', async () => {
  expect((await parseBackup(BACKUP_FILE)).household).toMatchObject(EXPECTED_HOUSEHOLD);
});
