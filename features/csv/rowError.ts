import type { ParseKeys } from 'i18next';

/** Excludes one row from an import. */
export class RowError extends Error {
  override name = 'RowError';

  constructor(
    readonly messageKey: ParseKeys,
    /** The offending cell, if there is one. */
    readonly cell = ''
  ) {
    super(`Row rejected with messageKey "${messageKey}"`);
  }
}
