import { TILE_ICONS } from '@/components/expense/tileIcons';
import { PRESETS } from '@/data/presetCatalog';

test('every icon that a preset names is bundled', () => {
  expect(
    PRESETS.filter(({ mark }) => mark.type === 'icon' && !TILE_ICONS[mark.value])
  ).toEqual([]);
});
