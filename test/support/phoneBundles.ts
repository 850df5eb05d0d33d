import { readFileSync } from 'node:fs';

/** Lists the bundles that `npm run build:phones` wrote. */
export function listPhoneBundles() {
  const { fileMetadata } = JSON.parse(readFileSync('dist/metadata.json', 'utf8'));
  return ['ios', 'android'].map((platform) => ({
    platform,
    bundlePath: `dist/${fileMetadata[platform].bundle}`,
  }));
}
