const MAX_NAME_LENGTH = 40;
export const MAX_MEMO_LENGTH = 200;

/** Returns `text` in its stored form: NFC, trimmed, and without NUL, which ends a C string. */
export function normalizeText(text: string): string {
  return text.replaceAll('\0', '').normalize('NFC').trim();
}

/** Counts the code points of the stored form of `text`. */
function countCharacters(text: string): number {
  return Array.from(normalizeText(text)).length;
}

export type TextError = 'nameBlank' | 'nameTooLong' | 'memoTooLong';

export function findNameError(name: string): TextError | null {
  const characterCount = countCharacters(name);
  if (characterCount === 0) return 'nameBlank';
  return characterCount > MAX_NAME_LENGTH ? 'nameTooLong' : null;
}

export function findMemoError(memo: string): TextError | null {
  return countCharacters(memo) > MAX_MEMO_LENGTH ? 'memoTooLong' : null;
}

/** Returns a key that is equal for names that differ only in case or spacing. */
export function toNameKey(name: string): string {
  return name.normalize('NFC').toLowerCase().replace(/\s+/g, '');
}

/** Joins the parts that are present, for an accessible name. */
export function joinLabels(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(', ');
}
