// Tests app.json and plugins/ through the Android and iOS projects that `expo prebuild` generates.
import assert from 'node:assert/strict';
import { cp, readFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, test } from 'node:test';

import configPlugins from 'expo/config-plugins.js';

import { PROJECT_ROOT, reserveOutputDirectory, runExpo } from '../support/expoCli.js';
import { listLibraryManifestPaths } from './linkedLibraries.js';

const { AndroidConfig, XML } = configPlugins;

// A copy, so that the developer's own android/ and ios/ stay untouched.
const projectDirectory = reserveOutputDirectory('prebuild');
const resolvePath = (filePath) => path.join(projectDirectory, filePath);

for (const name of ['app.json', 'assets', 'package.json', 'plugins']) {
  await cp(path.join(PROJECT_ROOT, name), resolvePath(name), { recursive: true });
}
await runExpo(['prebuild', '--no-install'], {
  projectDirectory,
  environment: { EXPO_NO_GIT_STATUS: '1' },
});

describe('Android project', async () => {
  const manifest = await XML.readXMLAsync({
    path: resolvePath('android/app/src/main/AndroidManifest.xml'),
  });
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);

  function readResource(attributeName) {
    const resourcePath = application.$[attributeName].replace('@', 'android/app/src/main/res/');
    return XML.readXMLAsync({ path: resolvePath(`${resourcePath}.xml`) });
  }

  const fileStoreSource = await readFile(
    path.join(PROJECT_ROOT, 'src/services/fileStore.js'),
    'utf8',
  );
  const [, mediaDirectoryName] = fileStoreSource.match(/MEDIA_DIRECTORY_NAME = '(.+)'/);
  const expectedRules = { exclude: [{ $: { domain: 'file', path: `${mediaDirectoryName}/` } }] };

  test('asks only for network and audio playback permissions, libraries included', async () => {
    const libraryManifests = await Promise.all(
      (await listLibraryManifestPaths()).map((filePath) => XML.readXMLAsync({ path: filePath })),
    );
    const entries = [manifest, ...libraryManifests].flatMap(
      (xml) => xml.manifest['uses-permission'] ?? [],
    );
    const permissions = new Set(entries.map(({ $ }) => $['android:name']));
    for (const { $ } of entries) {
      if ($['tools:node'] === 'remove') permissions.delete($['android:name']);
    }

    assert.deepEqual([...permissions].sort(), [
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'android.permission.INTERNET',
    ]);
  });

  test('has one foreground service, for media playback', () => {
    const serviceTypes = application.service.map(({ $ }) => $['android:foregroundServiceType']);

    assert.deepEqual(serviceTypes, ['mediaPlayback']);
  });

  test('allows backup', () => {
    assert.equal(application.$['android:allowBackup'], 'true');
  });

  test('excludes only the media directory from backup up to Android 11', async () => {
    assert.deepEqual(await readResource('android:fullBackupContent'), {
      'full-backup-content': expectedRules,
    });
  });

  test('excludes only the media directory from backup and transfer from Android 12', async () => {
    assert.deepEqual(await readResource('android:dataExtractionRules'), {
      'data-extraction-rules': {
        'cloud-backup': [expectedRules],
        'device-transfer': [expectedRules],
      },
    });
  });

  test('raises the size limit of AsyncStorage', async () => {
    const properties = await readFile(resolvePath('android/gradle.properties'), 'utf8');

    assert.match(properties, /^AsyncStorage_db_size_in_MB=512$/m);
  });
});

describe('iOS project', async () => {
  const { stdout } = await runExpo(['config', '--type', 'introspect', '--json'], {
    projectDirectory,
  });
  const { infoPlist, entitlements } = JSON.parse(stdout)._internal.modResults.ios;

  test('asks for no permission and no entitlement', () => {
    const permissionKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    assert.deepEqual([...permissionKeys, ...Object.keys(entitlements)], []);
  });

  test('runs in the background only for audio', () => {
    assert.deepEqual(infoPlist.UIBackgroundModes, ['audio']);
  });

  test('allows no cleartext traffic beyond the local network', () => {
    assert.equal(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
  });

  test('includes AsyncStorage in backups', () => {
    assert.equal(infoPlist.RCTAsyncStorageExcludeFromBackup, false);
  });
});
