import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

/** Throws on failure and may return a note to print. It writes only into `outputDirectory`. */
type Check = (outputDirectory: string) => string | void | Promise<void>;

/** Checks by title. */
export type Checks = Record<string, Check>;

export function readText(path: string): string {
  return readFileSync(path, 'utf8');
}

export function assertFileIncludes(
  path: string,
  ...expectedTexts: string[]
): void {
  const text = readText(path);
  for (const expectedText of expectedTexts) {
    assert(text.includes(expectedText), `${path} lacks: ${expectedText}`);
  }
}

/** Runs a script of an installed package and returns its standard output. */
export function runPackageScript(
  modulePath: string,
  scriptArguments: string[],
  environment: Record<string, string> = {},
): string {
  return execFileSync(
    process.execPath,
    [require.resolve(modulePath), ...scriptArguments],
    {
      encoding: 'utf8',
      stdio: 'pipe',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        ...environment,
      },
    },
  );
}
