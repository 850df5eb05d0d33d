import * as simpleIcons from 'simple-icons';
import * as z from 'zod';
import { BUILT_IN_CATEGORIES } from '@/data/categories';
import { PRESET_GROUPS, PRESETS } from '@/data/presetCatalog';
import tileGlyphs from '@/data/tileGlyphs.json';
import { CURRENCIES, INTERVAL_MONTHS } from '@/lib/model';

const CATEGORY_IDS = BUILT_IN_CATEGORIES.map(({ id }) => id);

const presetSchema = z.strictObject({
  key: z.string().regex(/^[a-z0-9_]+$/),
  name: z.string().min(1).max(40),
  nameKo: z.string().min(1).max(40),
  aliases: z.array(z.string().min(1)).min(1),
  categoryId: z.enum(CATEGORY_IDS),
  currency: z.enum(CURRENCIES),
  group: z.enum(PRESET_GROUPS),
  intervalMonths: z.literal(INTERVAL_MONTHS),
  popularRank: z.int().positive().nullable(),
  mark: z.strictObject({
    type: z.enum(['brand', 'monogram', 'icon']),
    value: z.string().min(1),
    color: z.string().regex(/^#[0-9A-F]{6}$/),
  }),
});

const collectValues = (field) => new Set(PRESETS.map((preset) => preset[field]));

test('the file holds at least 110 valid presets', () => {
  expect(z.array(presetSchema).min(110).safeParse(PRESETS).error).toBeUndefined();
});

test.each(['key', 'name', 'nameKo'])('%s is unique', (field) => {
  expect(collectValues(field).size).toBe(PRESETS.length);
});

test.each([
  ['categoryId', CATEGORY_IDS],
  ['group', PRESET_GROUPS],
])('every %s has presets', (field, expectedValues) => {
  expect(collectValues(field)).toEqual(new Set(expectedValues));
});

test('the bundled glyphs are the used simple-icons that have no licence of their own', () => {
  const usedSlugs = PRESETS.filter(({ mark }) => mark.type === 'brand').map(
    ({ mark }) => mark.value
  );
  const icons = Object.values(simpleIcons).filter(({ license }) => !license);
  const expectedEntries = usedSlugs.map((slug) => [
    slug,
    icons.find((icon) => icon.slug === slug).path,
  ]);
  expect(tileGlyphs.brand).toEqual(Object.fromEntries(expectedEntries));
});

test('every mark has a bundled glyph', () => {
  expect(PRESETS.filter(({ mark }) => !tileGlyphs[mark.type][mark.value])).toEqual([]);
});
