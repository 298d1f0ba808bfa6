import fc from 'fast-check';
import { createFileName, createPartFileName } from '@/utils/fileName';

const anyText = fc.string({ unit: 'binary', maxLength: 300, size: 'max' });

test('strips the illegal characters', () => {
  expect(createFileName('a/b\\c:d*e?f"g<h>i|j', '', 'pdf')).toBe(
    'abcdefghij.pdf',
  );
});

test('strips control characters, bidi overrides and unpaired surrogates', () => {
  expect(createFileName('a\u0000b\u202Ec\uD83D', '', 'pdf')).toBe('abc.pdf');
});

test.each([
  'Visa #2 100%',
  'جواز السفر',
  'گذرنامه\u200Cها',
  '👩‍🎓 Diploma',
  'v1.2',
])('keeps the name %s', name => {
  expect(createFileName(name, '', 'pdf')).toBe(`${name}.pdf`);
});

test.each([
  'Visa.pdf',
  'Visa.PDF ',
  'Visa.pdf.pdf',
  'Visa.jpeg',
  'Visa.',
  'Visa.pdf\u200B',
  '../.Visa',
])('reduces %j to Visa.pdf', name => {
  expect(createFileName(name, '', 'pdf')).toBe('Visa.pdf');
});

test.each(['', '  ', '???', '.pdf', '\u200B\u200D'])(
  'uses fallbackName for %j',
  name => {
    expect(createFileName(name, 'Bank: May', 'pdf')).toBe('Bank May.pdf');
  },
);

test('uses a default name when fallbackName is empty too', () => {
  expect(createFileName('', '***', 'jpg')).toBe('document.jpg');
});

test('truncates to 100 characters before the extension', () => {
  expect(createFileName('a'.repeat(150), '', 'pdf')).toBe(
    `${'a'.repeat(100)}.pdf`,
  );
});

test('any name stays within 255 UTF-8 bytes and keeps its suffix', () => {
  fc.assert(
    fc.property(anyText, text => {
      const name = createFileName(text, '', 'jpg', '_p01');
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
      expect(name).toMatch(/._p01\.jpg$/su);
    }),
  );
});

test('any name survives a round trip through a URI', () => {
  fc.assert(
    fc.property(anyText, text => {
      const name = createFileName(text, '', 'pdf');
      expect(decodeURIComponent(encodeURIComponent(name))).toBe(name);
    }),
  );
});

test.each([
  ['IRCC_Bank', 'IRCC_Bank_part2.pdf'],
  ['EUSS-Bank', 'EUSS-Bank-part2.pdf'],
  ['Visa papers', 'Visa papers part2.pdf'],
  ['Releves', 'RelevesPart2.pdf'],
])('a part of %s gets no new kind of separator', (name, expectedName) => {
  expect(createPartFileName(name, '', 2)).toBe(expectedName);
});
