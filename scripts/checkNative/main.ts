import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { ANDROID_CHECKS } from './android';
import { BUNDLE_CHECKS } from './bundles';
import type { Checks } from './check';
import { IOS_CHECKS } from './ios';
import { LINKING_CHECKS } from './linking';
import { SYNTAX_CHECKS } from './syntax';

const CHECKS: Checks = {
  ...SYNTAX_CHECKS,
  ...ANDROID_CHECKS,
  ...IOS_CHECKS,
  ...LINKING_CHECKS,
  ...BUNDLE_CHECKS,
};

async function runChecks(): Promise<void> {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'dokufit-native-'));
  for (const [title, runCheck] of Object.entries(CHECKS)) {
    try {
      const note = await runCheck(outputDirectory);
      console.log(`ok    ${title}${note ? ` (${note})` : ''}`);
    } catch (error) {
      console.error(`FAIL  ${title}\n${error}`);
      process.exitCode = 1;
    }
  }
  rmSync(outputDirectory, { recursive: true });
}

void runChecks();
