import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { dependencies } from '../../package.json';
import { assertFileIncludes, runPackageScript, type Checks } from './check';

type Platform = 'android' | 'ios';

function runAutolinking<Output>(command: string, platform: Platform): Output {
  return JSON.parse(
    runPackageScript('expo/bin/autolinking', [
      command,
      `--platform=${platform}`,
      '--json',
    ]),
  );
}

/** Lists the Expo modules and React Native libraries that the native build compiles. */
export function listLinkedPackages(platform: Platform): string[] {
  const expo = runAutolinking<{ modules: { packageName: string }[] }>(
    'resolve',
    platform,
  );
  const reactNative = runAutolinking<{ dependencies: object }>(
    'react-native-config',
    platform,
  );
  return [
    ...expo.modules.map(module => module.packageName),
    ...Object.keys(reactNative.dependencies),
  ];
}

function checkAutolinking(platform: Platform, localModules: string[]): string {
  const nativeDependencies = Object.keys(dependencies).filter(name =>
    existsSync(`node_modules/${name}/android`),
  );
  const linkedPackages = new Set(listLinkedPackages(platform));
  const unlinkedPackages = [...nativeDependencies, ...localModules].filter(
    name => !linkedPackages.has(name),
  );
  assert.deepEqual(unlinkedPackages, []);
  return `${linkedPackages.size} packages`;
}

function checkCodegen(outputDirectory: string): void {
  runPackageScript(
    'react-native/scripts/generate-codegen-artifacts.js',
    [
      `--path=${process.cwd()}`,
      '--targetPlatform=all',
      `--outputPath=${outputDirectory}`,
      '--forceOutputPath',
    ],
    // Codegen does not remove its temporary directories.
    { TMPDIR: outputDirectory },
  );
  assertFileIncludes(
    `${outputDirectory}/build/generated/ios/ReactCodegen/RCTThirdPartyComponentsProvider.mm`,
    'SkiaPictureView',
    'RNPDFPdfView',
  );
}

export const LINKING_CHECKS: Checks = {
  'Android links every native package': () =>
    checkAutolinking('android', ['pdf-rasterizer']),
  'iOS links every native package': () =>
    checkAutolinking('ios', ['pdf-rasterizer', 'srgb-encoder']),
  'Codegen accepts every library': checkCodegen,
};
