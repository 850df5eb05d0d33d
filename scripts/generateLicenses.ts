// Collects the licences of the packages whose code, fonts or icons ship in the app.

import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '@/package.json';
import { getBundledPackages } from '@/test/support/phoneBundles';

function readLicenseText(packageDirectory: string): string | undefined {
  const licensePath = [packageDirectory, path.join(packageDirectory, 'dist')]
    .filter((directory) => existsSync(directory))
    .flatMap((directory) =>
      readdirSync(directory).map((name) => path.join(directory, name))
    )
    .find((filePath) => /^licen[cs]e/i.test(path.basename(filePath)));
  // Unwraps the paragraphs, which are hard-wrapped wider than a phone.
  return (
    licensePath &&
    readFileSync(licensePath, 'utf8')
      .replace(/(?<=\S) *\r?\n *(?=\S)/g, ' ')
      .trim()
  );
}

// Fonts, glyphs and native code come from packages that need not be in a bundle.
const directoriesByName = getBundledPackages();
for (const name of [...Object.keys(dependencies), 'lucide', 'simple-icons']) {
  directoriesByName.set(name, path.join('node_modules', name));
}

const licenses = [...directoriesByName].sort().map(([name, packageDirectory]) => {
  const manifest = JSON.parse(
    readFileSync(path.join(packageDirectory, 'package.json'), 'utf8')
  );
  const text = readLicenseText(packageDirectory) ?? manifest.license;
  return { name, license: manifest.license ?? text.split(/\s/)[0], text };
});

writeFileSync('data/licenses.json', `${JSON.stringify(licenses, null, 2)}\n`);
