// Leading apostrophes are part of the pattern, so that escaping is reversible.
export const FORMULA_PATTERN = /^'*[=+\-@＝＋－＠\t\r]/;

/** Removes the apostrophe that the export puts before a cell matching `FORMULA_PATTERN`. */
export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
