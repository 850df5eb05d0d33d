import { PRESETS, type Preset, type PresetGroup } from '@/data/presetCatalog';
import { memoizeByReference } from '@/lib/memoizeByReference';
import type { Language } from '@/lib/model';
import { createSearchText, searchItems } from '@/lib/search';
import { toNameKey } from '@/lib/text';

export type PresetChip = 'popular' | PresetGroup;

const getNameText = memoizeByReference(({ name, nameKo }: Preset) =>
  createSearchText([name, nameKo])
);
export const getPresetSearchText = memoizeByReference(
  ({ name, nameKo, aliases }: Preset) => createSearchText([name, nameKo, ...aliases])
);

export function getPresetName(preset: Preset, language: Language): string {
  return language === 'ko' ? preset.nameKo : preset.name;
}

/** A query searches all presets, whatever `chip` is, and lists name matches first. */
export function listPresets(chip: PresetChip, query: string): Preset[] {
  if (query.trim() !== '') {
    const matches = searchItems(PRESETS, query, getPresetSearchText);
    return [...new Set([...searchItems(matches, query, getNameText), ...matches])];
  }
  if (chip !== 'popular') return PRESETS.filter(({ group }) => group === chip);
  return PRESETS.filter(({ popularRank }) => popularRank !== null).sort(
    (first, second) => Number(first.popularRank) - Number(second.popularRank)
  );
}

const getPresetsByNameKey = memoizeByReference((presets: Preset[]) => {
  const presetsByKey = new Map<string, Preset | undefined>();
  for (const preset of presets) {
    for (const key of new Set(preset.aliases.map(toNameKey))) {
      // An alias that several presets share, such as 정수기, identifies none of them.
      presetsByKey.set(key, presetsByKey.has(key) ? undefined : preset);
    }
  }
  for (const preset of presets) {
    presetsByKey.set(toNameKey(preset.name), preset);
    presetsByKey.set(toNameKey(preset.nameKo), preset);
  }
  return presetsByKey;
});

/** Matches a whole name or alias, ignoring case and spacing. */
export function findPresetByName(name: string): Preset | undefined {
  return getPresetsByNameKey(PRESETS).get(toNameKey(name));
}
