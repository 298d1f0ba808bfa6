import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { lightColors } from '@/theme/tokens';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Dokufit/Images.xcassets';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [2, 3];

// Drawings are centred on the origin, in the units of an Android adaptive
// icon: 108 in all, of which 72 are visible and a circle of 66 is never masked.
const ADAPTIVE_SIZE = 108;
const VISIBLE_SIZE = 72;

const LEGACY_ICON_DP = 48;
const LAUNCH_LOGO_DP = 128;
/** Android centres the launch logo on a transparent canvas of this size. */
const LAUNCH_CANVAS_DP = 288;

/** A page with a check mark, inside four corner brackets. It is white, so it also works as a mask. */
const SYMBOL = `
  <mask id="cutouts">
    <rect x="-20" y="-20" width="40" height="40" fill="white"/>
    <path d="M-5.6 3.4l4 4l7.4-8.4" fill="none" stroke="black" stroke-width="3.2"/>
  </mask>
  <path mask="url(#cutouts)" fill="white"
    d="M-9.5-15.5H3v6.5a2.5 2.5 0 0 0 2.5 2.5H12V13a2.5 2.5 0 0 1-2.5 2.5h-19A2.5 2.5 0 0 1-12 13v-26a2.5 2.5 0 0 1 2.5-2.5z"/>
  <path fill="white" fill-opacity="0.55" d="M2-15.5h1l9 9v1H2z"/>
  <path fill="none" stroke="white" stroke-width="2.8"
    d="M-19-14v-4.5a4 4 0 0 1 4-4h4.5M19-14v-4.5a4 4 0 0 0-4-4h-4.5M-19 14v4.5a4 4 0 0 0 4 4h4.5M19 14v4.5a4 4 0 0 1-4 4h-4.5"/>`;

/** Leaves a margin inside a round mask. */
const INSET_SYMBOL = `<g transform="scale(0.88)">${SYMBOL}</g>`;
const ROUND_LOGO = `<circle r="${VISIBLE_SIZE / 2}" fill="${lightColors.accent}"/>${INSET_SYMBOL}`;

interface IconFile {
  outputPath: string;
  drawing: string;
  /** The side of the square that the file shows, in drawing units. */
  viewSize: number;
  pixelSize: number;
  /** The App Store refuses an icon with an alpha channel. */
  isOpaque?: boolean;
}

function listAndroidFiles(density: string, scale: number): IconFile[] {
  return [
    {
      outputPath: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
      drawing: ROUND_LOGO,
      viewSize: VISIBLE_SIZE,
      pixelSize: LEGACY_ICON_DP * scale,
    },
    {
      outputPath: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_foreground.png`,
      drawing: INSET_SYMBOL,
      viewSize: ADAPTIVE_SIZE,
      pixelSize: ADAPTIVE_SIZE * scale,
    },
    {
      outputPath: `${ANDROID_RESOURCES}/drawable-${density}/splashscreen_logo.png`,
      drawing: ROUND_LOGO,
      viewSize: (VISIBLE_SIZE * LAUNCH_CANVAS_DP) / LAUNCH_LOGO_DP,
      pixelSize: LAUNCH_CANVAS_DP * scale,
    },
  ];
}

const ICON_FILES: IconFile[] = [
  {
    outputPath: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
    drawing: SYMBOL,
    viewSize: VISIBLE_SIZE,
    pixelSize: 1024,
    isOpaque: true,
  },
  ...IOS_SCALES.map(scale => ({
    outputPath: `${IOS_ASSETS}/SplashScreenLogo.imageset/SplashScreenLogo@${scale}x.png`,
    drawing: ROUND_LOGO,
    viewSize: VISIBLE_SIZE,
    pixelSize: LAUNCH_LOGO_DP * scale,
  })),
  ...Object.entries(ANDROID_SCALES).flatMap(([density, scale]) =>
    listAndroidFiles(density, scale),
  ),
];

async function writeIconFile(file: IconFile): Promise<void> {
  const { outputPath, drawing, viewSize, pixelSize, isOpaque = false } = file;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}"
    viewBox="${-viewSize / 2} ${-viewSize / 2} ${viewSize} ${viewSize}"
    stroke-linecap="round" stroke-linejoin="round">${drawing}</svg>`;
  await mkdir(path.dirname(outputPath), { recursive: true });
  await sharp(Buffer.from(svg))
    .flatten(isOpaque && { background: lightColors.accent })
    .png({ compressionLevel: 9 })
    .toFile(outputPath);
  console.log(outputPath);
}

void Promise.all(ICON_FILES.map(writeIconFile));
