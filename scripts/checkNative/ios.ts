import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';
import sharp from 'sharp';
import { LANGUAGES } from '@/i18n/languages';
import { expo as appConfig } from '../../app.json';
import { assertFileIncludes, readText, type Checks } from './check';

const APP_DIRECTORY = 'ios/Dokufit';
const ASSETS = `${APP_DIRECTORY}/Images.xcassets`;
const PROJECT_FILE = 'ios/Dokufit.xcodeproj/project.pbxproj';

const USAGE_DESCRIPTION_KEYS = [
  'NSCameraUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const REASONS_BY_API_CATEGORY = {
  DiskSpace: ['E174.1'],
  FileTimestamp: ['C617.1', '3B52.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

function readPlist(name: string): Record<string, unknown> {
  // The parser's objects have no prototype, which strict equality would report.
  return structuredClone(plist.parse(readText(`${APP_DIRECTORY}/${name}`)));
}

function readPrompts(locale: string): Record<string, string> {
  const path = `${APP_DIRECTORY}/Supporting/${locale}.lproj/InfoPlist.strings`;
  const lines = readText(path).trim().split('\n');
  return Object.fromEntries(
    lines.map(line => {
      const match = line.match(/^"(\w+)" = "([^"]+)";$/);
      assert(match, `${path} has a malformed line: ${line}`);
      return [match[1], match[2]];
    }),
  );
}

function readBuildSetting(buildConfiguration: string, name: string): string {
  const { Target, XcodeUtils } = IOSConfig;
  const configuration = Target.getXCBuildConfigurationFromPbxproj(
    XcodeUtils.getPbxproj(process.cwd()),
    { buildConfiguration },
  );
  return XcodeUtils.unquote(configuration?.buildSettings[name] ?? '');
}

function checkIdentity(): void {
  const info = readPlist('Info.plist');
  assert.equal(info.CFBundleDisplayName, appConfig.name);
  assert.equal(info.CFBundleShortVersionString, appConfig.version);
  assert.equal(
    readBuildSetting('Release', 'PRODUCT_BUNDLE_IDENTIFIER'),
    appConfig.ios.bundleIdentifier,
  );
}

function checkUsageDescriptions(): void {
  const descriptions = Object.entries(readPlist('Info.plist')).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );
  assert.deepEqual(Object.fromEntries(descriptions), readPrompts('en'));
  assertFileIncludes(
    'ios/Podfile',
    "setup_permissions(['Camera', 'PhotoLibrary'])",
  );
}

function checkTranslatedPrompts(): string {
  const locales = LANGUAGES.map(code => (code === 'zh' ? 'zh-Hans' : code));
  for (const locale of locales) {
    assert.deepEqual(
      Object.keys(readPrompts(locale)).sort(),
      USAGE_DESCRIPTION_KEYS,
      `Locale ${locale} must define exactly ${USAGE_DESCRIPTION_KEYS}`,
    );
    assertFileIncludes(PROJECT_FILE, `${locale}.lproj/InfoPlist.strings`);
  }
  assertFileIncludes(PROJECT_FILE, 'InfoPlist.strings in Resources */,');
  const texts = locales.flatMap(locale => Object.values(readPrompts(locale)));
  const duplicateTexts = texts.filter(
    (text, index) => texts.indexOf(text) !== index,
  );
  assert.deepEqual(duplicateTexts, []);
  return `${locales.length} languages`;
}

function checkPrivacyManifest(): void {
  assert.deepEqual(readPlist('PrivacyInfo.xcprivacy'), {
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API_CATEGORY).map(
      ([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      }),
    ),
  });
  assertFileIncludes(PROJECT_FILE, 'PrivacyInfo.xcprivacy in Resources */,');
}

function checkDataPrivacy(): void {
  const info = readPlist('Info.plist');
  assert.equal(info.RCTAsyncStorageExcludeFromBackup, true);
  assert.equal(info.UIFileSharingEnabled, undefined);
}

/** `expo run:ios` supplies no team to any configuration once one of them names a team. */
function checkSigning(): void {
  for (const buildConfiguration of ['Debug', 'Release']) {
    assert.equal(
      readBuildSetting(buildConfiguration, 'DEVELOPMENT_TEAM'),
      '$(DOKUFIT_APPLE_TEAM_ID)',
    );
  }
}

async function checkIcon(): Promise<void> {
  const directory = `${ASSETS}/AppIcon.appiconset`;
  assertFileIncludes(`${directory}/Contents.json`, 'AppIcon.png');
  const icon = await sharp(`${directory}/AppIcon.png`).metadata();
  assert.deepEqual([icon.width, icon.height], [1024, 1024]);
  assert(!icon.hasAlpha, 'The App Store refuses an icon with an alpha channel');
}

function checkLaunchScreen(): void {
  assert.equal(readPlist('Info.plist').UILaunchStoryboardName, 'SplashScreen');
  assertFileIncludes(
    `${APP_DIRECTORY}/SplashScreen.storyboard`,
    'image="SplashScreenLogo"',
    'key="backgroundColor" name="SplashScreenBackground"',
  );
  assertFileIncludes(
    `${ASSETS}/SplashScreenBackground.colorset/Contents.json`,
    '"dark"',
  );
  const logoPath = `${ASSETS}/SplashScreenLogo.imageset/SplashScreenLogo@3x.png`;
  assert(existsSync(logoPath), `${logoPath} is missing`);
}

/** An app built with the iOS 27 SDK stops at launch without it. */
function checkSceneLifeCycle(): void {
  assertFileIncludes(`${APP_DIRECTORY}/Info.plist`, 'EXExpoAppSceneDelegate');
  assertFileIncludes(
    `${APP_DIRECTORY}/AppDelegate.swift`,
    'ExpoAppDelegate, ExpoReactNativeFactoryProvider',
  );
}

export const IOS_CHECKS: Checks = {
  'iOS has the name, id and version of app.json': checkIdentity,
  'iOS describes only camera and photo access': checkUsageDescriptions,
  'iOS permission prompts are translated': checkTranslatedPrompts,
  'iOS declares no tracking and no collected data': checkPrivacyManifest,
  'iOS keeps records out of iCloud and files out of Files': checkDataPrivacy,
  'iOS builds take their team from the environment': checkSigning,
  'iOS has an opaque 1024-pixel icon': checkIcon,
  'iOS has a light and a dark launch screen': checkLaunchScreen,
  'iOS uses the scene life cycle': checkSceneLifeCycle,
  'iOS leaves mirroring to the direction style': () =>
    assertFileIncludes(`${APP_DIRECTORY}/AppDelegate.swift`, 'allowRTL(false)'),
};
