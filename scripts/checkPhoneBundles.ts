// Fails if a phone bundle contains a module from dev/ or test/.
import { deepStrictEqual, ok } from 'node:assert';
import { readFileSync } from 'node:fs';
import { listPhoneBundles } from '@/test/support/phoneBundles';

for (const { platform, bundlePath } of listPhoneBundles()) {
  const sources: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;
  const appSources = sources.filter((source) => !source.includes('node_modules'));

  ok(appSources.includes('/app/App.tsx'), `${bundlePath}.map does not list /app/App.tsx`);
  deepStrictEqual(
    appSources.filter((source) => /^\/(dev|test|scripts)\/|\.test\./.test(source)),
    []
  );
  console.log(`${platform}: ${appSources.length} app modules, none from dev/ or test/`);
}
