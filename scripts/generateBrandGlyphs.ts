// Extracts the glyphs that presets use, so that the app does not bundle all of simple-icons.
import { writeFileSync } from 'node:fs';
import * as simpleIcons from 'simple-icons';
import { PRESETS } from '@/data/presetCatalog';

const usedSlugs = new Set(
  PRESETS.filter(({ mark }) => mark.type === 'brand').map(({ mark }) => mark.value)
);
const entries = Object.values(simpleIcons)
  .filter((icon): icon is simpleIcons.SimpleIcon => 'slug' in icon)
  .filter(({ slug }) => usedSlugs.has(slug))
  .map(({ slug, path }) => [slug, path]);

writeFileSync(
  'data/brandGlyphs.json',
  `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`
);
