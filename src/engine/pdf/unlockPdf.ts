import { pdfDocEncodingDecode } from '@cantoo/pdf-lib';
import type { PdfInfo } from '@/services/pdfRasterizer';
import { resolveDataPath } from '@/storage/paths';
import { getErrorCode } from '@/utils/errors';
import type { EngineContext } from '../context';

/** Resolves to the next password to try, or to null to give up. */
export type RequestPassword = (isRetry: boolean) => Promise<string | null>;

/** Indexed by byte. */
const PDF_DOC_CHARACTERS = pdfDocEncodingDecode(
  Uint8Array.from({ length: 256 }, (_value, byte) => byte),
);

/** Older files hash a password in PDFDocEncoding, which has € and š where Latin-1 has control codes. */
function convertToPdfDocEncoding(password: string): string {
  return password.replace(/[^ -~]/g, character => {
    const byte = PDF_DOC_CHARACTERS.indexOf(character);
    return byte === -1 ? character : String.fromCharCode(byte);
  });
}

/**
 * Starts with `typedPassword` itself. Pasting adds outer spaces, and keyboards
 * can type an accent as a separate mark or a digit at full width.
 */
function listPasswordVariants(typedPassword: string): string[] {
  const variants = [typedPassword, typedPassword.trim()].flatMap(password => [
    password,
    password.normalize('NFKC'),
    password.normalize('NFD'),
    convertToPdfDocEncoding(password.normalize('NFC')),
  ]);
  return [...new Set(variants)];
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
  const candidates: string[] = [];
  while (true) {
    // The first attempt has no password.
    const password = candidates.shift() ?? null;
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
      if (candidates.length === 0) {
        const typedPassword = await requestPassword(
          code === 'incorrect-password',
        );
        if (typedPassword === null) {
          throw error;
        }
        candidates.push(...listPasswordVariants(typedPassword));
      }
    }
  }
}
