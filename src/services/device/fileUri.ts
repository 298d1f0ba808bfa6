const FILE_SCHEME = 'file://';

/** Android finds no MIME type for a URI with one of these, which `encodeURIComponent` keeps. */
const UNESCAPED_PUNCTUATION = /[!'*~]/g;

function encodeSegment(segment: string): string {
  return encodeURIComponent(segment).replace(
    UNESCAPED_PUNCTUATION,
    character => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}

export function encodePath(path: string): string {
  return path.split('/').map(encodeSegment).join('/');
}

export function convertPathToUri(path: string): string {
  return FILE_SCHEME + encodePath(path);
}

export function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.replace(FILE_SCHEME, ''));
}
