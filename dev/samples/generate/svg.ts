import sharp from 'sharp';
import type { Size } from '@/types/geometry';

export const A4_SIZE: Size = { width: 1240, height: 1754 };

interface TextStyle {
  size?: number;
  color?: string;
  weight?: 'normal' | 'bold';
  family?: string;
  anchor?: 'start' | 'middle' | 'end';
}

export function createSvg({ width, height }: Size, elements: string[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${elements.join('')}</svg>`;
}

export function createText(
  x: number,
  y: number,
  text: string,
  {
    size = 25,
    color = '#1c1f26',
    weight = 'normal',
    family = 'Helvetica, sans-serif',
    anchor = 'start',
  }: TextStyle = {},
): string {
  return `<text x="${x}" y="${y}" font-size="${size}" fill="${color}" font-weight="${weight}" font-family="${family}" text-anchor="${anchor}"><![CDATA[${text}]]></text>`;
}

export function createTextBlock(
  x: number,
  y: number,
  lines: string[],
  { size = 25, ...style }: TextStyle = {},
): string {
  return lines
    .map((line, index) =>
      createText(x, y + index * size * 1.5, line, { size, ...style }),
    )
    .join('');
}

export function createSignature(x: number, y: number): string {
  return `<path transform="translate(${x} ${y})" fill="none" stroke="#1d3a8f" stroke-width="3.5" stroke-linecap="round"
    d="M0 70C30 20 55-20 58 5S50 80 62 60 20 45 85 42s-5 35 15 18 15-30 18-8 20-5 28-12-5 35 18 12 30-70 22-40-8 60 10 40 20 12 80-10"/>`;
}

/** Returns PNG bytes. Text uses the system's fonts. */
export function rasterizeSvg(svg: string): Promise<Uint8Array> {
  return sharp(Buffer.from(svg)).png().toBuffer();
}
