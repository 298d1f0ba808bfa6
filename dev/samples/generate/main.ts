import path from 'node:path';
import sharp from 'sharp';
import { loadSkia } from '../../job/nodeServices';
import { createDeskPhoto, type SheetPose } from './deskPhoto';
import {
  createCardBack,
  createCardFront,
  createPassportPage,
} from './identityDocuments';
import { createBankStatement, createLetter } from './paperDocuments';
import { rasterizeSvg } from './svg';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '..');

/** A sample with a `pose` is also written as a photo on a desk. */
const SAMPLES: { name: string; svg: string; pose?: SheetPose }[] = [
  {
    name: 'passport',
    svg: createPassportPage(),
    pose: { scale: 0.88, rotationDegrees: 7, tiltDegrees: 24 },
  },
  {
    name: 'letter',
    svg: createLetter(),
    pose: { scale: 0.78, rotationDegrees: -8, tiltDegrees: 22 },
  },
  {
    name: 'statement',
    svg: createBankStatement(),
    pose: { scale: 0.8, rotationDegrees: 6, tiltDegrees: 17 },
  },
  { name: 'id-front', svg: createCardFront() },
  { name: 'id-back', svg: createCardBack() },
];

async function writeJpeg(name: string, bytes: Uint8Array): Promise<void> {
  await sharp(bytes)
    .jpeg({ quality: 75 })
    .toFile(path.join(OUTPUT_DIRECTORY, `${name}.jpg`));
}

async function writeSamples(): Promise<void> {
  const skia = await loadSkia();
  for (const { name, svg, pose } of SAMPLES) {
    const scan = await rasterizeSvg(svg);
    await writeJpeg(`${name}-scan`, scan);
    if (pose) {
      await writeJpeg(`${name}-photo`, await createDeskPhoto(skia, scan, pose));
    }
  }
}

void writeSamples();
