import type { ExportFormat } from '@/types/export';

/** Counts the name and its suffix, but not the extension. */
const MAX_CHARACTER_COUNT = 100;
/** The limit of Android's and iOS's file systems, in UTF-8. */
const MAX_BYTE_COUNT = 255;
const DEFAULT_BASE_NAME = 'document';

const ILLEGAL_CHARACTERS =
  /[/\\:*?"<>|\p{Cc}\p{Cs}\p{Bidi_Control}\u00ad\u200b\u2060]/gu;
/** A leading dot would hide the file, and format characters are invisible. */
const LEADING_PADDING = /^[\s.\p{Cf}]+/u;
const TRAILING_PADDING_AND_EXTENSIONS = /(\.pdf|\.jpe?g|[\s.])+$/i;

function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

function trimBaseName(name: string): string {
  return name
    .replace(TRAILING_PADDING_AND_EXTENSIONS, '')
    .replace(LEADING_PADDING, '');
}

/** Returns `name` without illegal characters or a typed extension. It may be empty. */
export function sanitizeBaseName(name: string): string {
  return trimBaseName(
    name.replace(/\s/g, ' ').replace(ILLEGAL_CHARACTERS, '').normalize('NFC'),
  );
}

function chooseBaseName(typedName: string, fallbackName: string): string {
  return (
    sanitizeBaseName(typedName) ||
    sanitizeBaseName(fallbackName) ||
    DEFAULT_BASE_NAME
  );
}

/** Returns the name on disk. Truncation never removes `suffix` or `extension`. */
export function createFileName(
  typedName: string,
  fallbackName: string,
  extension: ExportFormat,
  suffix = '',
): string {
  const baseName = chooseBaseName(typedName, fallbackName);
  const ending = `${suffix}.${extension}`;
  const characters = [...baseName].slice(
    0,
    MAX_CHARACTER_COUNT - suffix.length,
  );
  while (countBytes(characters.join('') + ending) > MAX_BYTE_COUNT) {
    characters.pop();
  }
  return trimBaseName(characters.join('')) + ending;
}

/** Names one JPG of an export. */
export function createPageFileName(
  typedName: string,
  fallbackName: string,
  pageNumber: number,
): string {
  const suffix = `_p${String(pageNumber).padStart(2, '0')}`;
  return createFileName(typedName, fallbackName, 'jpg', suffix);
}

/**
 * Names one PDF of a split export. The suffix reuses a separator of the name,
 * because some portals refuse underscores, hyphens or spaces.
 */
export function createPartFileName(
  typedName: string,
  fallbackName: string,
  partNumber: number,
): string {
  const separator = /[_ -]/.exec(chooseBaseName(typedName, fallbackName))?.[0];
  const label = separator ? `${separator}part` : 'Part';
  return createFileName(typedName, fallbackName, 'pdf', label + partNumber);
}
