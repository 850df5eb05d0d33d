// Writes the SVG paths of the tiles' glyphs, so that the app bundles only those it uses.
import { readFileSync, writeFileSync } from 'node:fs';
import elementToPath from 'element-to-path';
import { icons as lucideIcons } from 'lucide';
import { parse as parseFont } from 'opentype.js';
import * as simpleIcons from 'simple-icons';
import { CATEGORY_ICON_NAMES, CUSTOM_CATEGORY_ICON_NAME } from '@/data/categories';
import { type Mark, PRESETS } from '@/data/presetCatalog';

const VIEW_BOX_SIZE = 24;
const MONOGRAM_FONT_SIZE = 22;

const fontPath = require.resolve('pretendard/dist/public/static/Pretendard-Bold.otf');
const font = parseFont(Uint8Array.from(readFileSync(fontPath)).buffer);

function getBrandPath(slug: string): string {
  const icon = Object.values(simpleIcons).find(
    (candidate) => 'slug' in candidate && candidate.slug === slug
  );
  if (!icon || !('path' in icon)) throw new Error(`simple-icons has no slug "${slug}"`);
  return icon.path;
}

function getMonogramPath(letters: string): string {
  const fontSize = Math.min(
    MONOGRAM_FONT_SIZE,
    VIEW_BOX_SIZE / font.getAdvanceWidth(letters, 1)
  );
  const { x1, y1, x2, y2 } = font.getPath(letters, 0, 0, fontSize).getBoundingBox();
  const centeredX = (VIEW_BOX_SIZE - x1 - x2) / 2;
  const centeredY = (VIEW_BOX_SIZE - y1 - y2) / 2;
  return font.getPath(letters, centeredX, centeredY, fontSize).toPathData(2);
}

function getIconPath(iconName: string): string {
  const icon = Object.entries(lucideIcons).find(
    ([exportName]) => exportName.toLowerCase() === iconName.replaceAll('-', '')
  );
  if (!icon) throw new Error(`lucide has no icon "${iconName}"`);
  const [, elements] = icon;
  return (
    elements
      .map(([name, attributes]) => elementToPath({ name, attributes }))
      // A leading relative move counts from the origin, not from the previous element.
      .map((path) => path.replace(/^m/, 'M0 0m'))
      .join('')
  );
}

function listMarkValues(type: Mark['type']): string[] {
  return PRESETS.filter(({ mark }) => mark.type === type).map(({ mark }) => mark.value);
}

function collectPaths(values: string[], getPath: (value: string) => string) {
  return Object.fromEntries(values.map((value) => [value, getPath(value)]));
}

const iconNames = [
  ...listMarkValues('icon'),
  ...CATEGORY_ICON_NAMES.values(),
  CUSTOM_CATEGORY_ICON_NAME,
];
const glyphs = {
  brand: collectPaths(listMarkValues('brand'), getBrandPath),
  monogram: collectPaths(listMarkValues('monogram'), getMonogramPath),
  icon: collectPaths(iconNames, getIconPath),
};
writeFileSync('data/tileGlyphs.json', `${JSON.stringify(glyphs, null, 2)}\n`);
