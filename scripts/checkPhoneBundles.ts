// Fails if a phone bundle contains a module from dev/ or test/, or an unlisted package.

import { deepStrictEqual, ok } from 'node:assert';
import licenses from '@/data/licenses.json';
import {
  getBundledPackages,
  listBundleSources,
  listPhoneBundles,
} from '@/test/support/phoneBundles';

for (const { platform, bundlePath } of listPhoneBundles()) {
  const sources = listBundleSources(bundlePath);
  const appSources = sources.filter((source) => !source.includes('node_modules'));

  ok(appSources.includes('/app/App.tsx'), `${bundlePath}.map does not list /app/App.tsx`);
  deepStrictEqual(
    appSources.filter((source) => /^\/(dev|test|scripts)\/|\.test\./.test(source)),
    []
  );
  console.log(`${platform}: ${appSources.length} app modules, none from dev/ or test/`);
}

const listedNames = new Set(licenses.map(({ name }) => name));
const unlistedNames = [...getBundledPackages().keys()].filter(
  (name) => !listedNames.has(name)
);
ok(
  unlistedNames.length === 0,
  `data/licenses.json lacks ${unlistedNames.join(', ')}; run "npm run generate"`
);
