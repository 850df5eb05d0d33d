import {
  canBeChoseong,
  combineCharacter,
  convertHangulToQwerty,
  convertQwertyToHangul,
  disassemble,
  hasBatchim,
  removeLastCharacter,
} from 'es-hangul';
import { MAX_MEMO_LENGTH, toNameKey } from '@/lib/text';

// The query is compiled to a regular expression, so items need no per-jamo index.

/** The syllables that one can become by further typing lie within four vowel blocks. */
const COMPLETION_RANGE = 4 * 28;

/** Prepares an item's fields for `searchItems`. A match never spans two fields. */
export function createSearchText(fields: readonly string[]): string {
  return fields.map(toNameKey).join('\n');
}

/** A consonant also matches every syllable that starts with it. */
function buildCharacterPattern(character: string): string {
  if (canBeChoseong(character)) {
    const firstSyllable = combineCharacter(character, 'ㅏ');
    const lastSyllable = combineCharacter(character, 'ㅣ', 'ㅎ');
    return `[${character}${firstSyllable}-${lastSyllable}]`;
  }
  // Keyboards merge consecutive initial consonants into a cluster: ㄹ and ㅅ become ㄽ.
  if (/[ㄱ-ㅎ]/.test(character)) {
    const initials = Array.from(disassemble(character), buildCharacterPattern).join('');
    return `(?:${character}|${initials})`;
  }
  return character.replace(/[\\^$.*+?()[\]{}|]/, '\\$&');
}

/** The last syllable may be incomplete, or hold the next syllable's first consonant. */
function buildLastSyllablePattern(syllable: string): string {
  const jamo = disassemble(syllable);
  const completions = Array.from({ length: COMPLETION_RANGE }, (_, offset) =>
    String.fromCharCode(syllable.charCodeAt(0) + offset)
  ).filter((candidate) => disassemble(candidate).startsWith(jamo));

  const completionPattern = `[${completions.join('')}]`;
  if (!hasBatchim(syllable)) return completionPattern;
  const splitPattern =
    removeLastCharacter(syllable) + buildCharacterPattern(jamo.slice(-1));
  return `(?:${completionPattern}|${splitPattern})`;
}

function compileQuery(query: string): RegExp {
  const characters = Array.from(toNameKey(query));
  const patterns = characters.map((character, index) =>
    index === characters.length - 1 && /[가-힣]/.test(character)
      ? buildLastSyllablePattern(character)
      : buildCharacterPattern(character)
  );
  return new RegExp(patterns.join(''));
}

/** Returns what the same keys produce on the other keyboard layout, if anything. */
function switchKeyboardLayout(query: string): string | null {
  if (/[ㄱ-ㅣ가-힣]/.test(query)) return convertHangulToQwerty(query);
  try {
    // Phones capitalize the first letter, which would double its consonant.
    return convertQwertyToHangul(query.charAt(0).toLowerCase() + query.slice(1));
  } catch {
    // es-hangul throws when the keys do not form syllables.
    return null;
  }
}

/** Filters `items`, keeping their order. `getSearchText` uses `createSearchText`. */
export function searchItems<Item>(
  items: readonly Item[],
  query: string,
  getSearchText: (item: Item) => string
): readonly Item[] {
  const normalizedQuery = query.normalize('NFC').trim();
  if (normalizedQuery === '') return items;
  if (Array.from(normalizedQuery).length > MAX_MEMO_LENGTH) return [];

  function filterItems(text: string): Item[] {
    const pattern = compileQuery(text);
    return items.filter((item) => pattern.test(getSearchText(item)));
  }

  const matches = filterItems(normalizedQuery);
  // A single key matches too much on the other layout to be a useful guess.
  if (matches.length > 0 || normalizedQuery.length === 1) return matches;
  const switchedQuery = switchKeyboardLayout(normalizedQuery);
  return switchedQuery ? filterItems(switchedQuery) : [];
}
