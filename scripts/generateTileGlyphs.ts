// Writes the SVG paths of the presets' marks, so that the app bundles only those it uses.
import { readFileSync, writeFileSync } from 'node:fs';
import { parse as parseFont } from 'opentype.js';
import * as simpleIcons from 'simple-icons';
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

function collectPaths(type: Mark['type'], getPath: (value: string) => string) {
  const marks = PRESETS.map(({ mark }) => mark).filter((mark) => mark.type === type);
  return Object.fromEntries(marks.map(({ value }) => [value, getPath(value)]));
}

const glyphs = {
  brand: collectPaths('brand', getBrandPath),
  monogram: collectPaths('monogram', getMonogramPath),
};
writeFileSync('data/tileGlyphs.json', `${JSON.stringify(glyphs, null, 2)}\n`);
