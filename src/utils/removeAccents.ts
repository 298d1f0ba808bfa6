/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  Đ: 'D',
  đ: 'd',
  ı: 'i',
  Ł: 'L',
  ł: 'l',
  Ø: 'O',
  ø: 'o',
  Œ: 'OE',
  œ: 'oe',
  ß: 'ss',
};

/** Also removes Arabic vowel marks. Indic vowel signs spell the word, so they stay. */
export function removeAccents(text: string): string {
  return [...text.normalize('NFKD')]
    .map(character => BASE_LETTERS[character] ?? character)
    .join('')
    .replace(/[\u0300-\u036F\u064B-\u0655]/g, '');
}
