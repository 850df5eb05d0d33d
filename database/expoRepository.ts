import { openDatabaseAsync } from 'expo-sqlite';
import type { Repository } from '@/database/repository';
import { createSqliteRepository } from '@/database/sqliteRepository';

export function createExpoRepository(): Repository {
  return createSqliteRepository(() => openDatabaseAsync('jeonnal.db'));
}
