import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';

const entrySchema = z.object({
  /** Relative to the corpus directory. */
  file: z.string(),
  kind: z.string(),
  password: z.string().nullish(),
  /** Displayed sizes of a PDF's pages; absent for a photo. */
  pageSizesPt: z.array(z.tuple([z.number(), z.number()])).optional(),
});

export type CorpusEntry = z.infer<typeof entrySchema>;

export async function readManifest(directory: string): Promise<CorpusEntry[]> {
  const text = await readFile(join(directory, 'manifest.json'), 'utf8');
  return z.array(entrySchema).parse(JSON.parse(text));
}
