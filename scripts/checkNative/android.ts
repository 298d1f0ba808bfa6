import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import { AndroidConfig, XML } from 'expo/config-plugins';
import { darkColors, lightColors } from '@/theme/tokens';
import { expo as appConfig } from '../../app.json';
import { assertFileIncludes, readText, type Checks } from './check';
import { listLinkedPackages } from './linking';

const BUILD_FILE = 'android/app/build.gradle';
const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const RELEASE_MANIFEST = 'android/app/src/release/AndroidManifest.xml';
const RESOURCES = 'android/app/src/main/res';
const SOURCES = 'android/app/src/main/java/app/dokufit';
const DENSITIES = ['mdpi', 'hdpi', 'xhdpi', 'xxhdpi', 'xxxhdpi'];

const EXPECTED_PERMISSIONS = [
  'android.permission.CAMERA',
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

const { readAndroidManifestAsync, getMainApplicationOrThrow } =
  AndroidConfig.Manifest;

async function readApplicationAttribute(name: string): Promise<unknown> {
  const manifest = await readAndroidManifestAsync(MAIN_MANIFEST);
  return getMainApplicationOrThrow(manifest).$[`android:${name}`];
}

/** Merges permissions as Gradle does, except that Maven dependencies are not on disk. */
async function checkPermissions(): Promise<void> {
  const libraryManifests = listLinkedPackages('android')
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(path => existsSync(path));
  const permissions = new Set<string>();
  for (const path of [...libraryManifests, MAIN_MANIFEST, RELEASE_MANIFEST]) {
    const { manifest } = (await XML.readXMLAsync({
      path,
    })) as AndroidConfig.Manifest.AndroidManifest;
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      if (attributes['tools:node'] === 'remove') {
        permissions.delete(attributes['android:name']);
      } else {
        permissions.add(attributes['android:name']);
      }
    }
  }
  assert.deepEqual([...permissions].sort(), EXPECTED_PERMISSIONS);
  assertFileIncludes(
    MAIN_MANIFEST,
    'WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="29"',
  );
}

async function checkBackupExclusion(): Promise<void> {
  assert.equal(await readApplicationAttribute('allowBackup'), 'false');
  assert.equal(
    await readApplicationAttribute('dataExtractionRules'),
    '@xml/data_extraction_rules',
  );
  const rules = readText(`${RESOURCES}/xml/data_extraction_rules.xml`);
  for (const tag of ['cloud-backup', 'device-transfer']) {
    for (const domain of ['root', 'file', 'database', 'sharedpref']) {
      assert.match(
        rules,
        new RegExp(`<${tag}>.*<exclude domain="${domain}".*</${tag}>`, 's'),
      );
    }
  }
}

function checkSigning(): void {
  assertFileIncludes(
    BUILD_FILE,
    'signingConfig signingConfigs.release',
    "System.getenv('DOKUFIT_KEYSTORE_PATH')",
    "storePassword = System.getenv('DOKUFIT_KEYSTORE_PASSWORD')",
    "keyAlias = System.getenv('DOKUFIT_KEY_ALIAS')",
    "keyPassword = System.getenv('DOKUFIT_KEY_PASSWORD')",
  );
  assert(
    !readText(BUILD_FILE).includes('signingConfigs.debug'),
    `${BUILD_FILE} references the debug key`,
  );
}

async function checkResources(): Promise<void> {
  const names = readdirSync(RESOURCES, { recursive: true, encoding: 'utf8' });
  for (const xmlName of names.filter(name => name.endsWith('.xml'))) {
    await XML.parseXMLAsync(readText(`${RESOURCES}/${xmlName}`));
  }
  const imagePaths = DENSITIES.flatMap(density => [
    `${RESOURCES}/mipmap-${density}/ic_launcher.png`,
    `${RESOURCES}/mipmap-${density}/ic_launcher_foreground.png`,
    `${RESOURCES}/drawable-${density}/splashscreen_logo.png`,
  ]);
  assert.deepEqual(
    imagePaths.filter(path => !existsSync(path)),
    [],
  );
}

async function checkIcon(): Promise<void> {
  assert.equal(await readApplicationAttribute('icon'), '@mipmap/ic_launcher');
  assertFileIncludes(
    `${RESOURCES}/mipmap-anydpi-v26/ic_launcher.xml`,
    '<background',
    '<foreground',
    '<monochrome',
  );
}

function checkLaunchScreen(): void {
  assertFileIncludes(MAIN_MANIFEST, '@style/Theme.App.SplashScreen');
  assertFileIncludes(
    `${RESOURCES}/values/styles.xml`,
    '"windowSplashScreenAnimatedIcon">@drawable/splashscreen_logo',
    '"postSplashScreenTheme">@style/AppTheme',
  );
  assertFileIncludes(`${RESOURCES}/values/colors.xml`, lightColors.background);
  assertFileIncludes(
    `${RESOURCES}/values-night/colors.xml`,
    darkColors.background,
  );
  assertFileIncludes(
    `${SOURCES}/MainActivity.kt`,
    'SplashScreenManager.registerOnActivity(this)',
  );
}

async function checkLayoutDirection(): Promise<void> {
  // Without `supportsRtl` native views ignore the `direction` style.
  assert.equal(await readApplicationAttribute('supportsRtl'), 'true');
  assertFileIncludes(
    `${SOURCES}/MainApplication.kt`,
    'allowRTL(this, false)',
    'swapLeftAndRightInRTL(this, false)',
  );
}

function readPdfiumVersion(packageDirectory: string): string {
  const path = `${packageDirectory}/android/build.gradle`;
  const match = readText(path).match(/io\.legere:pdfiumandroid:([\d.]+)/);
  assert(match, `${path} has no pdfiumandroid dependency`);
  return match[1];
}

/** Gradle would link both packages against the higher of two versions. */
function checkPdfiumVersion(): void {
  assert.equal(
    readPdfiumVersion('modules/pdf-rasterizer'),
    readPdfiumVersion('node_modules/react-native-pdf'),
  );
}

export const ANDROID_CHECKS: Checks = {
  'Android has the id and version of app.json': () =>
    assertFileIncludes(
      BUILD_FILE,
      `applicationId '${appConfig.android.package}'`,
      `versionName "${appConfig.version}"`,
    ),
  'Android releases request no network or unused permission': checkPermissions,
  'Android excludes app data from backup and transfer': checkBackupExclusion,
  'Android raises the size of async-storage': () =>
    assertFileIncludes(
      'android/gradle.properties',
      'AsyncStorage_db_size_in_MB=100',
    ),
  'Android has one PDFium version': checkPdfiumVersion,
  'Android releases are signed from the environment': checkSigning,
  'Android resources are well-formed and cover every density': checkResources,
  'Android has an adaptive and a themed icon': checkIcon,
  'Android has a light and a dark launch screen': checkLaunchScreen,
  'Android leaves mirroring to the direction style': checkLayoutDirection,
};
