import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { PDFDocument } from '@cantoo/pdf-lib';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { expo } from '../../../scripts/expo.mjs';
import { openWebView } from './web-view';

// Inside the workspace, so that the copy of the app finds its packages.
mkdirSync('.cache', { recursive: true });
const scratch = resolve(mkdtempSync('.cache/native-'));
afterAll(() => rmSync(scratch, { recursive: true, force: true }));

describe('the exported bundles', () => {
  const out = join(scratch, 'export');

  beforeAll(() => {
    // Hermes' compiler ships for x64 only.
    const bytecode = process.arch === 'x64' || process.platform === 'darwin' ? [] : ['--no-bytecode'];
    expo(['export', '--platform', 'ios', '--platform', 'android', '--output-dir', out, ...bytecode]);
  });

  test.each(['ios', 'android'])('%s has one', (platform) => {
    const { fileMetadata } = JSON.parse(readFileSync(join(out, 'metadata.json'), 'utf8'));
    expect(existsSync(join(out, fileMetadata[platform].bundle))).toBe(true);
  });

  test('the PDF reader’s web view reads a PDF with no server', async () => {
    const pdf = await PDFDocument.create();
    for (const text of ['Civil reconnaissance', 'Civil engagement']) pdf.addPage().drawText(text);
    const file = Buffer.from(await pdf.save());
    const texts = [];
    let browser;
    const problem = await new Promise((onEnd) => {
      const readFrom = (start) => file.subarray(start, start + 500).toString('base64');
      const onPage = ({ text }) => texts.push(text);
      browser = openWebView(join(out, 'www.bundle'), { size: file.length }, { readFrom, onPage, onEnd });
      browser.catch(onEnd);
    });
    await (await browser).close();
    expect({ problem, texts }).toEqual({ problem: null, texts: ['Civil reconnaissance', 'Civil engagement'] });
  });
});

/** The text of this file in each library that a build for the platform links and that has it. */
function linked(platform, path) {
  const ask = (command) =>
    JSON.parse(
      execFileSync('npx', ['--no', 'expo-modules-autolinking', command, '--platform', platform, '--json'], {
        cwd: 'apps/mobile',
      }),
    );
  return [
    ...ask('resolve').modules.map(({ packageName }) => packageName),
    ...Object.keys(ask('react-native-config').dependencies),
  ]
    .map((name) => join('node_modules', name, path))
    .filter(existsSync)
    .map((file) => readFileSync(file, 'utf8'));
}

describe('the generated native projects', () => {
  const app = join(scratch, 'app');
  const read = (path) => readFileSync(join(app, path), 'utf8');
  const manifest = () => read('android/app/src/main/AndroidManifest.xml');

  beforeAll(() => {
    for (const name of ['app.json', 'package.json', 'assets', 'plugins'])
      cpSync(`apps/mobile/${name}`, join(app, name), { recursive: true });
    expo(['prebuild', '--no-install'], { cwd: app });
  });

  test('Android asks for no more than the app uses, once its libraries’ manifests are merged in', () => {
    const libraries = linked('android', 'android/src/main/AndroidManifest.xml');
    const lines = [manifest(), ...libraries].flatMap((xml) => xml.match(/<uses-permission[^>]*>/g) ?? []);
    const nameIn = (line) => line.match(/permission\.(\w+)/)[1];
    const removed = lines.filter((line) => line.includes('tools:node="remove"')).map(nameIn);
    expect([...new Set(lines.map(nameIn))].filter((name) => !removed.includes(name)).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      // expo-screen-capture crashes at start without it.
      'DETECT_SCREEN_CAPTURE',
      'INTERNET',
      'USE_BIOMETRIC',
    ]);
  });

  test('Android is 10 or later, where the camera needs no access to storage, and Back reaches the app', () => {
    expect(read('android/gradle.properties')).toContain('android.minSdkVersion=29');
    expect(manifest()).toContain('android:enableOnBackInvokedCallback="false"');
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

  test('iOS declares every kind of restricted call that its libraries make, and keeps transport security on', () => {
    const kindsIn = (xml) => xml.match(/NSPrivacyAccessedAPICategory\w+/g);
    const used = linked('ios', 'ios/PrivacyInfo.xcprivacy').flatMap(kindsIn);
    expect(used).not.toEqual([]);
    expect(kindsIn(read('ios/CAPlanner/PrivacyInfo.xcprivacy'))).toEqual(expect.arrayContaining(used));
    expect(read('ios/CAPlanner/Info.plist')).toMatch(/<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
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
