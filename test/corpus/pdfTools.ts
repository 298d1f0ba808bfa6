import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

// Poppler and qpdf share no code with the app's writer or its rasteriser.

const RENDER_DIMENSION = '900';

function runTool(command: string, args: string[]): string {
  return execFileSync(command, args, { encoding: 'utf8', stdio: 'pipe' });
}

/** Throws on any error or warning. */
export function assertValidPdf(path: string): void {
  runTool('qpdf', ['--check', path]);
}

/** Renders every page under `workDirectory` and returns the image paths. */
export function renderPdfPages(
  path: string,
  workDirectory: string,
  password = '',
): string[] {
  const directory = mkdtempSync(join(workDirectory, 'pages-'));
  const options = ['-upw', password, '-cropbox', '-scale-to', RENDER_DIMENSION];
  runTool('pdftoppm', [...options, '-tiff', path, join(directory, 'page')]);
  return readdirSync(directory)
    .sort()
    .map(name => join(directory, name));
}

export function readPageSizes(path: string): number[][] {
  const info = runTool('pdfinfo', ['-l', '-1', path]);
  return [...info.matchAll(/size: +([\d.]+) x ([\d.]+).*\n.*rot: +(\d+)/g)].map(
    match => {
      const [width, height, rotation] = match.slice(1).map(Number);
      return rotation % 180 === 0 ? [width, height] : [height, width];
    },
  );
}

/** Lists the words inside each page's crop box. */
export function readWords(path: string, password = ''): string[] {
  const html = runTool('pdftotext', [
    '-upw',
    password,
    '-cropbox',
    '-bbox',
    path,
    '-',
  ]);
  return html.match(/[^>]+(?=<\/word>)/g) ?? [];
}
