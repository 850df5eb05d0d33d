import { TextDecoder } from '@exodus/bytes/encoding.js';
import * as z from 'zod/mini';
import { BUILT_IN_CATEGORIES } from '@/data/categories';
import { mapInBatches, type ProgressListener } from '@/lib/batching';
import {
  expenseSchema,
  idSchema,
  nameSchema,
  timestampSchema,
} from '@/lib/expenseSchema';
import {
  type Category,
  type Household,
  LANGUAGE_SETTINGS,
  THEME_SETTINGS,
} from '@/lib/model';
import { MAX_BUDGET_KRW, MAX_USD_KRW_RATE, MIN_USD_KRW_RATE } from '@/lib/money';

const FORMAT_NAME = 'jeonnal-backup';
const FORMAT_VERSION = 1;

type BackupErrorCode = 'truncated' | 'foreign' | 'newer' | 'invalid';

export class BackupError extends Error {
  override name = 'BackupError';

  /** `location` is the JSON path of an invalid value. */
  constructor(
    readonly code: BackupErrorCode,
    readonly location = ''
  ) {
    super(`Backup rejected with code "${code}" at location "${location}"`);
  }
}

function hasUniqueIds(records: readonly { id: string }[]): boolean {
  return new Set(records.map(({ id }) => id)).size === records.length;
}

function hasBuiltInCategories(categories: Category[]): boolean {
  return BUILT_IN_CATEGORIES.every((expected) =>
    categories.some(({ id, builtIn }) => builtIn && id === expected.id)
  );
}

const headerSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int() });

const groupShape = {
  id: idSchema,
  name: nameSchema,
  color: z.string().check(z.regex(/^#[0-9a-f]{6}$/i)),
};

const backupSchema = z.object({
  exportedAt: timestampSchema,
  settings: z.object({
    theme: z.enum(THEME_SETTINGS),
    language: z.enum(LANGUAGE_SETTINGS),
    hapticsOn: z.boolean(),
    monthlyBudgetKrw: z.nullable(z.int().check(z.gte(1), z.lte(MAX_BUDGET_KRW))),
    usdKrwRate: z.number().check(z.gte(MIN_USD_KRW_RATE), z.lte(MAX_USD_KRW_RATE)),
    reminderHour: z.int().check(z.gte(0), z.lte(23)),
    reminderMinute: z.int().check(z.gte(0), z.lte(59)),
    lastBackupAt: z.nullable(timestampSchema),
  }),
  categories: z
    .array(z.object({ ...groupShape, builtIn: z.boolean() }))
    .check(z.refine(hasUniqueIds), z.refine(hasBuiltInCategories)),
  paymentMethods: z.array(z.object(groupShape)).check(z.refine(hasUniqueIds)),
  // Validated separately, in batches.
  expenses: z.array(z.unknown()),
});

export interface Backup {
  exportedAt: string;
  household: Household;
}

export function serializeBackup({ exportedAt, household }: Backup): string {
  return JSON.stringify({
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    exportedAt,
    ...household,
  });
}

function validateValue<Output>(
  schema: z.ZodMiniType<Output>,
  value: unknown,
  basePath: PropertyKey[] = []
): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const issuePath = result.error.issues[0]?.path ?? [];
  throw new BackupError('invalid', [...basePath, ...issuePath].join('.'));
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    // The format name is the first member, so a cut-off backup still starts with it.
    const head = new TextDecoder().decode(bytes.subarray(0, 64));
    const isTruncated = bytes.length === 0 || head.includes(FORMAT_NAME);
    throw new BackupError(isTruncated ? 'truncated' : 'foreign');
  }
}

/** Rejects with a `BackupError` unless `bytes` is a complete, valid backup. */
export async function parseBackup(
  bytes: Uint8Array,
  onProgress?: ProgressListener
): Promise<Backup> {
  const json = parseJson(bytes);
  const header = headerSchema.safeParse(json);
  if (!header.success) throw new BackupError('foreign');
  if (header.data.version > FORMAT_VERSION) throw new BackupError('newer');

  const { exportedAt, ...records } = validateValue(backupSchema, json);
  const categoryIds = new Set(records.categories.map(({ id }) => id));
  const methodIds = new Set([null, ...records.paymentMethods.map(({ id }) => id)]);
  const linkedExpenseSchema = expenseSchema.check(
    z.refine(({ categoryId }) => categoryIds.has(categoryId), { path: ['categoryId'] }),
    z.refine(({ paymentMethodId }) => methodIds.has(paymentMethodId), {
      path: ['paymentMethodId'],
    })
  );

  const expenses = await mapInBatches(
    records.expenses,
    (expense, index) => validateValue(linkedExpenseSchema, expense, ['expenses', index]),
    onProgress
  );
  if (!hasUniqueIds(expenses)) throw new BackupError('invalid', 'expenses');
  return { exportedAt, household: { ...records, expenses } };
}
