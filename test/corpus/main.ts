import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { checkEntry } from './checkEntry';
import { readManifest, type CorpusEntry } from './manifest';

interface Outcome {
  status: 'passed' | 'failed' | 'skipped';
  reason?: string;
}

async function runEntry(
  corpusDirectory: string,
  entry: CorpusEntry,
): Promise<Outcome> {
  if (entry.kind === 'heic') {
    return { status: 'skipped', reason: "HEIC needs a phone's decoder" };
  }
  const workDirectory = await mkdtemp(join(tmpdir(), 'dokufit-corpus-'));
  try {
    await checkEntry(
      entry,
      resolve(corpusDirectory, entry.file),
      workDirectory,
    );
    return { status: 'passed' };
  } catch (error) {
    return { status: 'failed', reason: String(error) };
  } finally {
    await rm(workDirectory, { recursive: true, force: true });
  }
}

async function main(): Promise<void> {
  const [corpusDirectory, nameFilter = ''] = process.argv.slice(2);
  if (!corpusDirectory) {
    throw new Error('Usage: npm run test:corpus -- DIRECTORY [NAME_FILTER]');
  }
  const counts = { passed: 0, failed: 0, skipped: 0 };
  const entries = await readManifest(corpusDirectory);
  for (const entry of entries.filter(({ file }) => file.includes(nameFilter))) {
    const { status, reason } = await runEntry(corpusDirectory, entry);
    counts[status]++;
    console.log(
      `${status.padEnd(8)}${entry.file}${reason ? `: ${reason}` : ''}`,
    );
  }
  console.log(
    `${counts.passed} passed, ${counts.failed} failed, ${counts.skipped} skipped`,
  );
  process.exitCode = counts.failed === 0 ? 0 : 1;
}

main().catch(error => {
  console.error(String(error));
  process.exitCode = 1;
});
