import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { dependencies } from '../package.json';

/** What a build would write into the native projects. It needs no platform SDK. */
function introspect(settings) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: join(__dirname, '..'),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1', ...settings },
    },
  );
  const config = JSON.parse(output.toString());
  return { ...config, manifest: config._internal.modResults.android.manifest.manifest };
}

/** Android's build merges each library's permissions into the app's. */
function permissionsOfLibrary(name) {
  const manifest = join(__dirname, '../../node_modules', name, 'android/src/main/AndroidManifest.xml');
  const text = existsSync(manifest) ? readFileSync(manifest, 'utf8') : '';
  return [...text.matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)].map(
    ([, permission]) => permission,
  );
}

test('the app asks for no permission that it does not use', () => {
  const { manifest, ios, extra } = introspect({ GOOGLE_MAPS_API_KEY: '' });
  const asked = new Set(Object.keys(dependencies).flatMap(permissionsOfLibrary));
  for (const { $ } of manifest['uses-permission'])
    asked[$['tools:node'] === 'remove' ? 'delete' : 'add']($['android:name']);
  expect([...asked].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'INTERNET',
    'VIBRATE',
  ]);
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
    'NSPhotoLibraryUsageDescription',
  ]);
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  expect(extra.hasMapsKey).toBe(false);
});

test('the Maps key and the app id reach both platforms', () => {
  const { manifest, ios, android, extra } = introspect({
    GOOGLE_MAPS_API_KEY: 'made-up',
    APP_ID: 'example.group.plots',
  });
  expect([ios.bundleIdentifier, android.package]).toEqual(['example.group.plots', 'example.group.plots']);
  expect([ios.infoPlist.GMSApiKey, extra.hasMapsKey]).toEqual(['made-up', true]);
  expect(manifest.application[0]['meta-data']).toContainEqual({
    $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'made-up' },
  });
});
