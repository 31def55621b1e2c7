/** Generates the native projects in a temporary directory and checks what they declare. */
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { AndroidConfig, IOSConfig } from 'expo/config-plugins';
import { parse as parsePlist } from 'plist';

const projectRoot = mkdtempSync(path.join(tmpdir(), 'outing-prebuild-'));

function resolvePath(relativePath) {
  return path.join(projectRoot, relativePath);
}

function readText(relativePath) {
  return readFileSync(resolvePath(relativePath), 'utf8');
}

beforeAll(() => {
  for (const entry of ['app.json', 'package.json', 'assets', 'native', 'plugins']) {
    cpSync(entry, resolvePath(entry), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), resolvePath('node_modules'));
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], { cwd: projectRoot });
}, 300_000);

afterAll(() => rmSync(projectRoot, { recursive: true }));

describe('Android', () => {
  async function readManifest(sourceSet) {
    const manifestPath = resolvePath(`android/app/src/${sourceSet}/AndroidManifest.xml`);
    return (await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)).manifest;
  }

  async function listPermissions(sourceSet, isRemoved) {
    return ((await readManifest(sourceSet))['uses-permission'] ?? [])
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  }

  test('a release build declares only the permissions that the features need', async () => {
    const removed = await listPermissions('release', true);
    expect(
      (await listPermissions('main', false)).filter((name) => !removed.includes(name)),
    ).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
  });

  test('a development build keeps INTERNET', async () => {
    expect(await listPermissions('main', false)).toContain('INTERNET');
    expect(await listPermissions('debug', true)).not.toContain('INTERNET');
  });

  test('the storage and push permissions of libraries are removed', async () => {
    expect(await listPermissions('main', true)).toEqual(
      expect.arrayContaining([
        'READ_EXTERNAL_STORAGE',
        'WRITE_EXTERNAL_STORAGE',
        'com.google.android.c2dm.permission.RECEIVE',
      ]),
    );
  });

  test('cloud backup is off', async () => {
    expect((await readManifest('main')).application[0].$['android:allowBackup']).toBe('false');
  });

  test('the launcher label is Outing', () => {
    expect(readText('android/app/src/main/res/values/strings.xml')).toContain('"app_name">Outing<');
  });

  test('outing:// links open the app', () => {
    expect(readText('android/app/src/main/AndroidManifest.xml')).toContain(
      'android:scheme="outing"',
    );
  });

  test.each([
    'mipmap-anydpi-v26/ic_launcher.xml',
    'mipmap-anydpi-v26/shortcut_today.xml',
    'mipmap-anydpi-v26/shortcut_add.xml',
    'mipmap-anydpi-v26/shortcut_search.xml',
    'drawable-xxhdpi/notification_icon.png',
    'drawable-xxhdpi/splashscreen_logo.png',
    'drawable-night-xxhdpi/splashscreen_logo.png',
  ])('the resource %s exists', (resource) => {
    expect(existsSync(resolvePath(`android/app/src/main/res/${resource}`))).toBe(true);
  });
});

describe('iOS', () => {
  const readPlist = (name) => parsePlist(readText(`ios/Outing/${name}`));

  test('the launcher label is Outing', () => {
    expect(readPlist('Info.plist').CFBundleDisplayName).toBe('Outing');
  });

  test('outing:// links open the app', () => {
    expect(readPlist('Info.plist').CFBundleURLTypes[0].CFBundleURLSchemes).toContain('outing');
  });

  test('there is no entitlement, for push or anything else', () => {
    expect(readPlist('Outing.entitlements')).toEqual({});
  });

  test('the only permission texts are the app’s own, for location', () => {
    // expo-dev-client adds the local network text, and its build phase removes it from a release.
    const texts = Object.entries(readPlist('Info.plist')).filter(
      ([key]) => /UsageDescription/.test(key) && key !== 'NSLocalNetworkUsageDescription',
    );
    const ownText = expect.stringMatching(/^Outing uses your location/);
    expect(Object.fromEntries(texts)).toEqual({
      NSLocationAlwaysAndWhenInUseUsageDescription: ownText,
      NSLocationAlwaysUsageDescription: ownText,
      NSLocationWhenInUseUsageDescription: ownText,
    });
  });

  test('there is no background mode for location or push', () => {
    expect(readPlist('Info.plist').UIBackgroundModes).toEqual(['fetch']);
  });

  test('the privacy manifest declares no collected data and no tracking', () => {
    expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyTracking: false,
    });
  });

  test('the Swift file is in the app target', () => {
    const project = IOSConfig.XcodeUtils.getPbxproj(projectRoot);
    const [{ value: groupId }] = project.getFirstTarget().firstTarget.fileSystemSynchronizedGroups;
    const group = project.hash.project.objects.PBXFileSystemSynchronizedRootGroup[groupId];
    expect(existsSync(resolvePath(`ios/${group.path}/OutingIntents.swift`))).toBe(true);
  });
});
