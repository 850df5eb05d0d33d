import { readdirSync, readFileSync } from 'node:fs';
import { BUILT_IN_CATEGORIES } from '@/data/categories';
import { GROUP_COLORS } from '@/data/groupColors';
import { PRESETS } from '@/data/presetCatalog';
import { PALETTES } from '@/theme/colors';

/** WCAG 2 relative luminance. */
function getLuminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => Number.parseInt(hex.slice(offset, offset + 2), 16) / 255)
    .map((channel) =>
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listPairsBelow(minContrast, foregrounds, backgrounds) {
  return foregrounds
    .flatMap((foreground) => backgrounds.map((background) => [foreground, background]))
    .filter((pair) => getContrast(...pair) < minContrast);
}

const MARK_COLORS = [
  ...GROUP_COLORS.map(({ hex }) => hex),
  ...BUILT_IN_CATEGORIES.map(({ color }) => color),
  ...PRESETS.map(({ mark }) => mark.color),
];

describe.each(Object.entries(PALETTES))('%s theme', (_, colors) => {
  const { text, muted, accentText, good, warning, danger } = colors;
  const surfaces = [colors.canvas, colors.surface, colors.sheet];

  test('text reaches 4.5:1 on every surface', () => {
    const textColors = [text, muted, accentText, good, warning, danger];
    expect(listPairsBelow(4.5, textColors, [...surfaces, colors.raised])).toEqual([]);
  });

  test.each([
    ['accent', [colors.onAccent]],
    ['selected', [text]],
    ['accentSoft', [text, accentText]],
    ['warningSoft', [text, warning]],
    ['dangerSoft', [text, muted, danger]],
  ])('text reaches 4.5:1 on %s', (background, textColors) => {
    expect(listPairsBelow(4.5, textColors, [colors[background]])).toEqual([]);
  });

  test('tiles, category colours and chart bars reach 3:1', () => {
    expect(
      listPairsBelow(3, [...MARK_COLORS, colors.chartAccent, colors.inactive], surfaces)
    ).toEqual([]);
  });

  test('glyphs reach 3:1 on their tiles', () => {
    expect(listPairsBelow(3, [colors.onMark], MARK_COLORS)).toEqual([]);
  });

  test('monograms reach 4.5:1 on their tiles', () => {
    const monograms = PRESETS.filter(({ mark }) => mark.type === 'monogram');
    expect(
      listPairsBelow(
        4.5,
        [colors.onMark],
        monograms.map(({ mark }) => mark.color)
      )
    ).toEqual([]);
  });
});

test.each(['app', 'features', 'components', 'hooks', 'store', 'services', 'lib'])(
  '%s has no colour literal',
  (directory) => {
    const offendingFiles = readdirSync(directory, { recursive: true })
      .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
      .filter((file) =>
        /#[0-9a-f]{3,8}\b|(rgb|hsl)a?\(|['"](white|black)['"]/i.test(
          readFileSync(`${directory}/${file}`, 'utf8')
        )
      );
    expect(offendingFiles).toEqual([]);
  }
);
