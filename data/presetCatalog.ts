import type { BuiltInCategoryId } from '@/data/categories';
import presetData from '@/data/presets.json';
import type { Currency, IntervalMonths } from '@/lib/model';

export const PRESET_GROUPS = [
  'video',
  'music',
  'housing',
  'telecom',
  'insurance',
  'membership',
  'software',
  'learning',
  'rental',
  'games',
  'other',
] as const;
export type PresetGroup = (typeof PRESET_GROUPS)[number];

export interface Mark {
  type: 'brand' | 'monogram' | 'icon';
  /** A simple-icons slug, the monogram's letters or a Lucide icon name. */
  value: string;
  color: string;
}

export interface Preset {
  key: string;
  name: string;
  nameKo: string;
  aliases: string[];
  categoryId: BuiltInCategoryId;
  currency: Currency;
  group: PresetGroup;
  intervalMonths: IntervalMonths;
  /** The position under the Popular chip, from 1. */
  popularRank: number | null;
  mark: Mark;
}

// presetCatalog.test.ts validates the file against this type.
export const PRESETS = presetData as Preset[];

const presetsByKey = new Map(PRESETS.map((preset) => [preset.key, preset]));

export function findPreset(key: string | null): Preset | undefined {
  return key === null ? undefined : presetsByKey.get(key);
}
