import { Console } from 'node:console';
import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { getJobErrorCode } from './jobError';
import { runJob } from './runJob';

function describeError(error: unknown): string {
  return error instanceof z.ZodError ? z.prettifyError(error) : String(error);
}

async function readJobs(jobsPath: string | undefined): Promise<unknown[]> {
  if (!jobsPath) {
    throw new Error('Usage: npm run --silent job -- jobs.json');
  }
  // TextDecoder drops a byte order mark, which JSON.parse rejects.
  const text = new TextDecoder().decode(await readFile(jobsPath));
  return z.array(z.unknown()).parse(JSON.parse(text));
}

async function main(): Promise<void> {
  // Standard output carries only the results, even when a library logs.
  globalThis.console = new Console(process.stderr);

  const results = [];
  for (const [index, job] of (await readJobs(process.argv[2])).entries()) {
    try {
      results.push(await runJob(job));
    } catch (error) {
      const errorCode = getJobErrorCode(error);
      const details = errorCode === 'unexpected' ? error : describeError(error);
      console.error(`Job ${index} failed with ${errorCode}:`, details);
      results.push({ errorCode });
    }
  }
  process.stdout.write(`${JSON.stringify(results, null, 2)}\n`);
}

main().catch(error => {
  console.error(describeError(error));
  process.exitCode = 1;
});
