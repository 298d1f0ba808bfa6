import { fileURLToPath } from 'node:url';
import fc from 'fast-check';
import { convertPathToUri, convertUriToPath } from '@/services/device/fileUri';

const pathArbitrary = fc
  .oneof(fc.string(), fc.string({ unit: 'grapheme' }))
  .map(name => `/data/a${name.replaceAll('/', '')}.jpg`);

test('a URL parser reads the original path from the URI', () => {
  fc.assert(
    fc.property(pathArbitrary, path => {
      expect(fileURLToPath(convertPathToUri(path))).toBe(path);
    }),
  );
});

test('convertUriToPath inverts convertPathToUri', () => {
  fc.assert(
    fc.property(pathArbitrary, path => {
      expect(convertUriToPath(convertPathToUri(path))).toBe(path);
    }),
  );
});

test('the URI has only characters for which Android finds a MIME type', () => {
  fc.assert(
    fc.property(pathArbitrary, path => {
      expect(convertPathToUri(path)).toMatch(/^file:\/\/\/data\/[\w.()%-]+$/);
    }),
  );
});
