import {
  A4_SIZE,
  createSignature,
  createSvg,
  createText,
  createTextBlock,
} from './svg';

const LEFT = 130;
const RIGHT = A4_SIZE.width - LEFT;
const SERIF = { family: 'Times New Roman, serif', size: 28 };
const RECIPIENT = ['Alex Specimen', '1 Example Street', 'Sampletown 00000'];

const LETTER_BODY = `Dear Alex Specimen,

We are pleased to offer you a place on the Master of Science in Civil Engineering.
The programme is full time, lasts two years and begins on 6 September 2027.

This offer is unconditional. You may use this letter to support your application
for a study permit. Tuition for the first year is 12,400.00, of which we have
received a deposit of 2,000.00.

To confirm your place, upload the following documents by 30 June 2027:

1. The data page of your passport
2. Both sides of your identity card
3. A bank statement issued within the last three months

Combine them into one PDF file of no more than 2 MB.

Yours sincerely,`;

const OPENING_BALANCE = 14_250;
const TRANSACTIONS: [description: string, amount: number][] = [
  ['Salary, Example Works', 2850],
  ['Rent, Sample Lettings', -780],
  ['Groceries', -64.2],
  ['Electricity', -48.75],
  ['Transfer from savings', 1500],
  ['Monthly travel pass', -55],
  ['Tuition deposit, Example University', -2000],
  ['Groceries', -71.35],
  ['Mobile phone', -18],
  ['Language test fee', -215],
  ['Pharmacy', -12.6],
  ['Cash withdrawal', -100],
  ['Bookshop', -34.9],
  ['Interest', 11.42],
];

function createLetterhead(name: string, color: string): string[] {
  return [
    '<rect width="100%" height="100%" fill="#fdfdfb"/>',
    `<circle cx="${LEFT + 44}" cy="160" r="44" fill="${color}"/>`,
    createText(LEFT + 44, 178, name[0], {
      size: 50,
      color: 'white',
      weight: 'bold',
      anchor: 'middle',
    }),
    createText(LEFT + 112, 176, name, { size: 46, color, weight: 'bold' }),
    `<path d="M${LEFT} 240H${RIGHT}" stroke="${color}" stroke-width="3"/>`,
    createText(LEFT, 1660, 'SPECIMEN. All names and numbers are fictitious.', {
      size: 20,
      color: '#666',
    }),
  ];
}

export function createLetter(): string {
  return createSvg(A4_SIZE, [
    ...createLetterhead('Example University', '#7a1f2b'),
    createTextBlock(LEFT, 330, RECIPIENT, SERIF),
    createTextBlock(RIGHT, 330, ['12 April 2027', 'Reference 0000-0000'], {
      ...SERIF,
      anchor: 'end',
    }),
    createText(LEFT, 530, 'Offer of admission', { size: 36, weight: 'bold' }),
    createTextBlock(LEFT, 610, LETTER_BODY.split('\n'), SERIF),
    createSignature(LEFT, 1365),
    createText(LEFT, 1490, 'Admissions Office', SERIF),
  ]);
}

function formatAmount(amount: number): string {
  return amount.toLocaleString('en-GB', { minimumFractionDigits: 2 });
}

function createTableRow(cells: string[], rowIndex: number): string {
  const [date, description, amount, balance] = cells;
  const y = 620 + rowIndex * 56;
  const weight = rowIndex === 0 ? 'bold' : 'normal';
  const fill = rowIndex % 2 === 0 ? '#eaf3f0' : 'none';
  return [
    `<rect x="${LEFT}" y="${y - 37}" width="${RIGHT - LEFT}" height="56" fill="${fill}"/>`,
    createText(LEFT + 16, y, date, { weight }),
    createText(LEFT + 150, y, description, { weight }),
    createText(RIGHT - 200, y, amount, { weight, anchor: 'end' }),
    createText(RIGHT - 16, y, balance, { weight, anchor: 'end' }),
  ].join('');
}

export function createBankStatement(): string {
  const rows = [
    ['Date', 'Description', 'Amount', 'Balance'],
    ['1 Mar', 'Opening balance', '', formatAmount(OPENING_BALANCE)],
  ];
  let balance = OPENING_BALANCE;
  for (const [index, [description, amount]] of TRANSACTIONS.entries()) {
    balance += amount;
    const date = `${2 * index + 2} Mar`;
    rows.push([date, description, formatAmount(amount), formatAmount(balance)]);
  }
  return createSvg(A4_SIZE, [
    ...createLetterhead('Sample Bank', '#14604f'),
    createTextBlock(LEFT, 330, RECIPIENT),
    createTextBlock(RIGHT, 330, ['Account number', '0000 1234 5678'], {
      anchor: 'end',
    }),
    createText(LEFT, 530, 'Statement for March 2027', {
      size: 36,
      weight: 'bold',
    }),
    ...rows.map(createTableRow),
    createText(RIGHT - 16, 1545, `Closing balance ${formatAmount(balance)}`, {
      size: 28,
      weight: 'bold',
      anchor: 'end',
    }),
  ]);
}
