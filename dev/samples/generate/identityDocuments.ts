import type { Size } from '@/types/geometry';
import { createSignature, createSvg, createText, createTextBlock } from './svg';

// The ID-3 (125 x 88 mm) and ID-1 (85.6 x 54 mm) formats of ISO/IEC 7810.
const PASSPORT_SIZE: Size = { width: 1250, height: 880 };
const CARD_SIZE: Size = { width: 1027, height: 648 };

const MACHINE_READABLE = { family: 'Courier New, monospace', size: 43 };

function createBackground(title: string, hue: number): string[] {
  const heading = { size: 38, color: `hsl(${hue}, 55%, 25%)` };
  return [
    `<pattern id="waves" width="120" height="16" patternUnits="userSpaceOnUse">
      <path d="M0 8Q30-4 60 8T120 8" fill="none" stroke="hsl(${hue}, 40%, 83%)"/>
    </pattern>`,
    `<rect width="100%" height="100%" fill="hsl(${hue}, 45%, 92%)"/>`,
    '<rect width="100%" height="100%" fill="url(#waves)"/>',
    createText(56, 80, 'REPUBLIC OF EXAMPLE', { ...heading, weight: 'bold' }),
    createText(56, 122, `${title} · SPECIMEN`, { ...heading, size: 26 }),
  ];
}

function createPortrait(): string {
  return `<g transform="translate(56 160)" fill="#8793a5">
    <rect width="270" height="340" fill="#d9dee6"/>
    <ellipse cx="135" cy="135" rx="66" ry="80"/>
    <path d="M20 340C20 200 250 200 250 340Z"/>
  </g>`;
}

function createFields(x: number, fields: Record<string, string>): string[] {
  return Object.entries(fields).flatMap(([label, value], index) => [
    createText(x, 180 + index * 92, label, { size: 20, color: '#505866' }),
    createText(x, 218 + index * 92, value, { size: 32, weight: 'bold' }),
  ]);
}

export function createPassportPage(): string {
  return createSvg(PASSPORT_SIZE, [
    ...createBackground('PASSPORT', 30),
    createPortrait(),
    createSignature(56, 540),
    ...createFields(380, {
      Surname: 'SPECIMEN',
      'Given names': 'ALEX',
      Nationality: 'EXAMPLE',
      'Date of birth': '01 JAN 2000',
      'Place of birth': 'SAMPLETOWN',
    }),
    ...createFields(850, {
      'Passport number': 'X00000000',
      'Date of issue': '01 JAN 2025',
      'Date of expiry': '01 JAN 2035',
      Authority: 'NOT VALID',
    }),
    createTextBlock(
      56,
      745,
      ['P<XXXSPECIMEN<<ALEX', 'X000000000XXX0001010X3501010'].map(line =>
        line.padEnd(44, '<'),
      ),
      MACHINE_READABLE,
    ),
  ]);
}

export function createCardFront(): string {
  return createSvg(CARD_SIZE, [
    ...createBackground('IDENTITY CARD', 205),
    createPortrait(),
    createSignature(56, 525),
    ...createFields(370, {
      Surname: 'SPECIMEN',
      'Given names': 'ALEX',
      'Date of birth': '01 JAN 2000',
      Nationality: 'EXAMPLE',
    }),
    ...createFields(720, {
      'Card number': '000 000 000',
      'Date of expiry': '01 JAN 2035',
    }),
  ]);
}

export function createCardBack(): string {
  return createSvg(CARD_SIZE, [
    ...createBackground('IDENTITY CARD', 205),
    ...createFields(56, {
      Address: '1 EXAMPLE STREET, SAMPLETOWN',
      Authority: 'NOT VALID',
    }),
    ...createFields(760, { 'Date of issue': '01 JAN 2025' }),
    createTextBlock(
      56,
      435,
      ['I<XXX0000000000', '0001010X3501010XXX', 'SPECIMEN<<ALEX'].map(line =>
        line.padEnd(30, '<'),
      ),
      { ...MACHINE_READABLE, size: 50 },
    ),
  ]);
}
