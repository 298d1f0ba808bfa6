import type { PdfInfo } from '@/services/pdfRasterizer';
import { resolveDataPath } from '@/storage/paths';
import { getErrorCode } from '@/utils/errors';
import type { EngineContext } from '../context';

/** Resolves to the next password to try, or to null to give up. */
export type RequestPassword = (isRetry: boolean) => Promise<string | null>;

/** Keyboards can type an accent as a separate mark, or a digit at full width. */
function findNormalizedVariant(password: string | null): string | null {
  const normalized = password?.normalize('NFKC') ?? null;
  return normalized === password ? null : normalized;
}

/**
 * Opens the PDF at `sourcePath`, requesting passwords until one is accepted,
 * and keeps that one in `context.passwords`.
 */
export async function unlockPdf(
  { fileSystem, pdfRasterizer, passwords }: EngineContext,
  sourcePath: string,
  requestPassword: RequestPassword,
): Promise<PdfInfo> {
  const path = resolveDataPath(fileSystem, sourcePath);
  let password: string | null = null;
  while (true) {
    try {
      const info = await pdfRasterizer.getPdfInfo(path, password);
      if (password !== null) {
        passwords.set(sourcePath, password);
      }
      return info;
    } catch (error) {
      const code = getErrorCode(error);
      if (code !== 'password-required' && code !== 'incorrect-password') {
        throw error;
      }
      password =
        findNormalizedVariant(password) ??
        (await requestPassword(code === 'incorrect-password'));
      if (password === null) {
        throw error;
      }
    }
  }
}
