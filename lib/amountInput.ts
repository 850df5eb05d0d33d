import { groupThousands } from '@/lib/money';

function regroupDigits(text: string): string {
  return text
    .replaceAll(',', '')
    .replace(/[.．]?\d+/g, (run) => (/^\d/.test(run) ? groupThousands(run) : run));
}

/** True if one insertion or deletion of a character turns `first` into `second`. */
function isSingleKeyEdit(first: string, second: string): boolean {
  const [shorter, longer] =
    first.length < second.length ? [first, second] : [second, first];
  let index = 0;
  while (index < shorter.length && shorter[index] === longer[index]) index += 1;
  return shorter.slice(index) === longer.slice(index + 1);
}

function countCommas(text: string): number {
  return text.split(',').length - 1;
}

/**
 * Adds thousands separators to `nextText`, the field's content after an edit of
 * `previousText`. A typed or pasted comma may be a decimal comma (`9,99`), so text that
 * contains one is returned unchanged.
 */
export function formatAmountInput(previousText: string, nextText: string): string {
  const hasOnlyGroupingCommas =
    regroupDigits(previousText) === previousText &&
    isSingleKeyEdit(previousText, nextText) &&
    countCommas(nextText) <= countCommas(previousText);

  return hasOnlyGroupingCommas || !nextText.includes(',')
    ? regroupDigits(nextText)
    : nextText;
}
