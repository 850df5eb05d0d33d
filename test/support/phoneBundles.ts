import { readFileSync } from 'node:fs';

/** Lists the bundles that `npm run build:phones` wrote. */
export function listPhoneBundles() {
  const { fileMetadata } = JSON.parse(readFileSync('dist/metadata.json', 'utf8'));
  return ['ios', 'android'].map((platform) => ({
    platform,
    bundlePath: `dist/${fileMetadata[platform].bundle}`,
  }));
}

/** Lists the files in a bundle, as absolute paths from the project root. */
export function listBundleSources(bundlePath: string): string[] {
  return JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;
}

/** Maps the name of each package that has code in a phone bundle to its directory. */
export function getBundledPackages(): Map<string, string> {
  const sources = listPhoneBundles().flatMap(({ bundlePath }) =>
    listBundleSources(bundlePath)
  );
  const directoriesByName = new Map<string, string>();
  for (const source of sources) {
    const [, directory, name] =
      /^\/(.*node_modules\/((?:@[^/]+\/)?[^/]+))/.exec(source) ?? [];
    if (name && directory) directoriesByName.set(name, directory);
  }
  return directoriesByName;
}
