import { scanContent } from '@/engine/pdf/parse/scanContent';

function listResourceKeys(content) {
  return [...scanContent(content).resourceKeys];
}

test.each([
  ['BT/F1 12 Tf ET', 'Font/F1'],
  ['/Im#201 Do', 'XObject/Im#201'],
  ['/G1\rgs', 'ExtGState/G1'],
  ['/Sh1 sh', 'Shading/Sh1'],
  ['/Cs1 CS 0.5 SCN', 'ColorSpace/Cs1'],
  ['0.2 /P1 scn', 'Pattern/P1'],
  ['/OC /Layer1 BDC', 'Properties/Layer1'],
  ['BI /W 1 /H 1 /CS /Cs1 ID x EI', 'ColorSpace/Cs1'],
])('%j names %s', (content, expectedKey) => {
  expect(listResourceKeys(content)).toEqual([expectedKey]);
});

test.each([
  ['a string', '(a (b) \\) /X1 Do) Tj'],
  ['kerned strings', '[(a)-2.5 (/X1 Do)3(b (/X1 Do))] TJ'],
  ['a marked-content operator', '/P1 BMC 0.5 scn'],
  ['a comment', '% ( /X1 Do\n'],
  ['inline image data', 'BI /W 9 ID ( EI \x80\x81 /X1 Do EI'],
])('ignores a name inside %s', (_description, content) => {
  expect(listResourceKeys(`${content} /X2 Do`)).toEqual(['XObject/X2']);
});

test('counts unmatched q and Q operators', () => {
  expect(scanContent('q Q Q q q')).toMatchObject({
    unmatchedRestoreCount: 1,
    unmatchedSaveCount: 2,
  });
});

test('throws on an unterminated string, which could hide later names', () => {
  expect(() => scanContent('(text /X1 Do')).toThrow('unterminated');
});

test.each([
  ['has EXIF', 'BI /F /DCT ID \xff\xd8\xff\xe1 Exif \xff\xd9 EI'],
  ['is inside ASCII85', 'BI /F [/A85 /DCT] ID s4IA1~> EI'],
])('throws on an inline JPEG that %s', (_description, content) => {
  expect(() => scanContent(content)).toThrow('metadata');
});

test('accepts an inline JPEG without metadata', () => {
  expect(
    listResourceKeys('BI /F /DCT ID \xff\xd8\xff\xe0 \xff\xd9 EI /X2 Do'),
  ).toEqual(['XObject/X2']);
});
