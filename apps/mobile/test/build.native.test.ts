import { cpSync, existsSync, mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { expo } from '../../../scripts/expo.mjs';

// Inside the workspace, so that the copy of the app finds its packages.
mkdirSync('.cache', { recursive: true });
const scratch = resolve(mkdtempSync('.cache/native-'));
afterAll(() => rmSync(scratch, { recursive: true, force: true }));

test('the iOS and Android bundles export', () => {
  const out = join(scratch, 'export');
  // Hermes' compiler ships for x64 only.
  const bytecode = process.arch === 'x64' || process.platform === 'darwin' ? [] : ['--no-bytecode'];
  expo(['export', '--platform', 'ios', '--platform', 'android', '--output-dir', out, ...bytecode], {
    env: { EXPO_NO_BUNDLE_SPLITTING: '1' },
  });
  const { fileMetadata } = JSON.parse(readFileSync(join(out, 'metadata.json'), 'utf8'));
  for (const platform of ['ios', 'android']) expect(existsSync(join(out, fileMetadata[platform].bundle))).toBe(true);
});

describe('the generated native projects', () => {
  const app = join(scratch, 'app');
  const read = (path) => readFileSync(join(app, path), 'utf8');
  const manifest = () => read('android/app/src/main/AndroidManifest.xml');

  beforeAll(() => {
    for (const name of ['app.json', 'package.json', 'assets', 'plugins'])
      cpSync(`apps/mobile/${name}`, join(app, name), { recursive: true });
    expo(['prebuild', '--no-install'], { cwd: app });
  });

  test('Android asks for no more than the app uses', () => {
    const asked = manifest()
      .match(/<uses-permission[^>]*>/g)
      .filter((line) => !line.includes('tools:node="remove"'));
    expect(asked.map((line) => line.match(/permission\.(\w+)/)[1]).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'USE_BIOMETRIC',
    ]);
  });

  test('Android neither backs up nor transfers the data, and trusts the unit’s certificate authority', () => {
    expect(manifest()).toContain('android:allowBackup="false"');
    expect(manifest()).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
    expect(read('android/app/src/main/res/xml/data_extraction_rules.xml')).toMatch(
      /<device-transfer><exclude domain="root"/,
    );
    expect(manifest()).toContain('android:networkSecurityConfig="@xml/network_security_config"');
    expect(read('android/app/src/main/res/xml/network_security_config.xml')).toContain('<certificates src="user" />');
  });

  test('iOS explains each permission, and asks for no other', () => {
    const purposes = [
      ...read('ios/CAPlanner/Info.plist').matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>(.*?)</g),
    ];
    expect(purposes.map(([, name]) => name).sort()).toEqual([
      'Camera',
      'FaceID',
      'LocalNetwork',
      'LocationWhenInUse',
      'PhotoLibrary',
    ]);
    for (const [, , text] of purposes) expect(text).not.toContain('PRODUCT_NAME');
    expect(read('ios/CAPlanner/CAPlanner.entitlements')).not.toMatch(/aps-environment|icloud/);
  });

  test('iOS keeps the data out of backups and declares no tracking', () => {
    expect(read('ios/CAPlanner/AppDelegate.swift')).toContain('isExcludedFromBackup = true');
    expect(read('ios/CAPlanner/PrivacyInfo.xcprivacy')).toMatch(/<key>NSPrivacyTracking<\/key>\s*<false\/>/);
  });

  test('both have the app’s identifier, icon and splash', () => {
    expect(read('android/app/build.gradle')).toMatch(/applicationId '?org\.caplanner\.app/);
    expect(read('ios/CAPlanner.xcodeproj/project.pbxproj')).toMatch(
      /PRODUCT_BUNDLE_IDENTIFIER = "?org\.caplanner\.app/,
    );
    expect(read('android/app/src/main/res/values/colors.xml')).toMatch(/splashscreen_background">#3B5A2C/i);
    expect(readdirSync(join(app, 'android/app/src/main/res/mipmap-xxhdpi'))).toContain('ic_launcher_monochrome.webp');
    expect(readdirSync(join(app, 'ios/CAPlanner/Images.xcassets'))).toEqual(
      expect.arrayContaining(['AppIcon.appiconset', 'SplashScreenLogo.imageset']),
    );
  });
});
