import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'jeonnal-prebuild-'));
const readGenerated = (filePath) =>
  readFileSync(path.join(projectDirectory, filePath), 'utf8');
const readManifest = (sourceSet) =>
  readGenerated(`android/app/src/${sourceSet}/AndroidManifest.xml`);

function listPermissions(sourceSet, { isRemoved }) {
  return (readManifest(sourceSet).match(/<uses-permission [^>]+>/g) ?? [])
    .filter((element) => element.includes('tools:node="remove"') === isRemoved)
    .map((element) => /android:name="[\w.]+\.(\w+)"/.exec(element)[1])
    .sort();
}

beforeAll(() => {
  for (const entry of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(entry, path.join(projectDirectory, entry), { recursive: true });
  }
  symlinkSync(
    path.resolve('node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction'
  );
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'],
    {
      cwd: projectDirectory,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'pipe',
    }
  );
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

test('the release manifest removes network, overlay, storage and push permissions', () => {
  expect(listPermissions('main', { isRemoved: true })).toEqual([
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'RECEIVE',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('the release manifest adds only exact alarms and vibration', () => {
  expect(listPermissions('main', { isRemoved: false })).toEqual([
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ]);
});

test.each(['debug', 'debugOptimized'])('the %s build can reach Metro', (sourceSet) => {
  expect(listPermissions(sourceSet, { isRemoved: false })).toContain('INTERNET');
});

test('Android backup is off', () => {
  expect(readManifest('main')).toContain('android:allowBackup="false"');
});

test('Firebase Messaging does not initialize itself', () => {
  expect(readManifest('main')).toContain(
    '"firebase_messaging_auto_init_enabled" android:value="false"'
  );
});

test('iOS has no push entitlement', () => {
  expect(readGenerated('ios/Jeonnal/Jeonnal.entitlements')).not.toContain(
    'aps-environment'
  );
});

test('iOS excludes the database directory from backups at launch', () => {
  expect(readGenerated('ios/Jeonnal/AppDelegate.swift')).toMatch(
    /didFinishLaunchingWithOptions.*"SQLite".*isExcludedFromBackup = true.*return super.application\(application, didFinish/s
  );
});

test.each([
  'ios/Jeonnal/Supporting/ko.lproj/InfoPlist.strings',
  'android/app/src/main/res/values-b+ko/strings.xml',
])('%s has the Korean name', (filePath) => {
  expect(readGenerated(filePath)).toContain('전날');
});
