import { assemble, disassemble } from 'es-hangul';
import fc from 'fast-check';
import { PRESETS } from '@/data/presetCatalog';
import { findPresetByName, listPresets } from '@/features/presets/presetList';
import { PROPERTY_OPTIONS } from '@/test/support/arbitraries';

const searchKeys = (query) => listPresets('games', query).map(({ key }) => key);

/** Lists the field's content after each key of typing `text` on a Korean keyboard. */
function listKeystrokeStates(text) {
  const keys = disassemble(text);
  return Array.from(keys, (_, index) =>
    keys.slice(0, index + 1).replace(/[ㄱ-ㅣ]+/g, (jamo) => assemble([...jamo]))
  );
}

test.each([
  ['NETF', 'netflix'],
  ['넷플', 'netflix'],
  ['넷ㅍ', 'netflix'],
  ['ㄴㅍㄹㅅ', 'netflix'],
  ['ㄴㅍㄽ', 'netflix'],
  ['넷플릭스'.normalize('NFD'), 'netflix'],
  ['sptvmf', 'netflix'],
  ['ㅜㄷㅅㄹ', 'netflix'],
  ['관립', 'management_fee'],
  ['실비', 'medical_insurance'],
  ['youtubepremium', 'youtube_premium'],
  ['휴대폰', 'mobile_bill'],
])('%s finds %s first', (query, expectedKey) => {
  expect(searchKeys(query)[0]).toBe(expectedKey);
});

test('the other keyboard layout is not tried while something matches', () => {
  // The keys of "sk" spell 나, as in 청호나이스.
  expect(searchKeys('sk')).not.toContain('chungho');
});

test('every preset stays in the results at each keystroke of its Korean name', () => {
  const misses = PRESETS.flatMap(({ key, nameKo }) =>
    listKeystrokeStates(nameKo).filter((query) => !searchKeys(query).includes(key))
  );
  expect(misses).toEqual([]);
});

test('no query throws', () => {
  const arbitraryQuery = fc.string({
    unit: fc.constantFrom(...'ㄱㄳㄸㅏㅘㅣ가값힣힝rkRlhn ([\\*😀ㆍ'),
  });
  fc.assert(
    fc.property(arbitraryQuery, (query) => {
      expect(() => searchKeys(query)).not.toThrow();
    }),
    PROPERTY_OPTIONS
  );
});

test.each([
  [' NETFLIX ', 'netflix'],
  ['실비보험', 'medical_insurance'],
  ['정수기', undefined],
])('the whole name %j identifies %s', (name, expectedKey) => {
  expect(findPresetByName(name)?.key).toBe(expectedKey);
});
