import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';
import { readText, runPackageScript, type Checks } from './check';

/** hermes-compiler ships no other binary; Linux on Arm has none. */
const HERMESC_BY_HOST: Record<string, string | undefined> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

/** Source map paths start at the repository root. */
const DEVELOPMENT_CODE =
  /^\/(bench|dev|e2e|scripts|test|src\/__tests__|node_modules\/(@hyzyla|canvaskit-wasm|react-native-web))\//;

function compileBundle(bundlePath: string): string {
  const host = `${process.platform}-${process.arch}`;
  const hermesc = HERMESC_BY_HOST[host];
  if (!hermesc) {
    return `NOT compiled: no hermesc for ${host}`;
  }
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(`node_modules/hermes-compiler/hermesc/${hermesc}`, [
    '-emit-binary',
    '-w',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return `${(statSync(bytecodePath).size / 1e6).toFixed(1)} MB of Hermes bytecode`;
}

function checkBundle(platform: string, outputDirectory: string): string {
  const bundlePath = `${outputDirectory}/${platform}.js`;
  runPackageScript('expo/bin/cli', [
    'export:embed',
    ...['--platform', platform],
    ...['--dev', 'false'],
    ...['--minify', 'false'],
    ...['--entry-file', 'index.js'],
    ...['--bundle-output', bundlePath],
    ...['--sourcemap-output', `${bundlePath}.map`],
  ]);
  const sources: string[] = JSON.parse(readText(`${bundlePath}.map`)).sources;
  assert(
    sources.includes('/src/services/device/index.ts'),
    'The source map does not list the device services',
  );
  assert.deepEqual(
    sources.filter(source => DEVELOPMENT_CODE.test(source)),
    [],
  );
  return `${sources.length} modules, ${compileBundle(bundlePath)}`;
}

export const BUNDLE_CHECKS: Checks = {
  'The Android release bundle has no development code': outputDirectory =>
    checkBundle('android', outputDirectory),
  'The iOS release bundle has no development code': outputDirectory =>
    checkBundle('ios', outputDirectory),
};
