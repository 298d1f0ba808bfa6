import sharp from 'sharp';
import type { PickedFile } from '@/services/pickers';
import { resolveDataPath } from '@/storage/paths';
import type { Quad } from '@/types/geometry';
import type { SourcePage } from '@/types/page';
import type { Project } from '@/types/project';
import { createPickedFile } from '@dev/shared/pickedFile';
import { loadStoredProjects, storeProject } from './app';
import { decodeBitmap, getColorName } from './bitmap';
import { createSolidImage, importTestImage } from './fixtures/images';
import type { TestServices } from './testServices';

export const SHEET_CORNERS: Quad = [
  { x: 0.25, y: 0.15 },
  { x: 0.8, y: 0.2 },
  { x: 0.85, y: 0.85 },
  { x: 0.1, y: 0.8 },
];

/** A 600x800 JPEG of a blank sheet at `SHEET_CORNERS` on a dark desk. */
export function createSheetPhoto(): Promise<Buffer> {
  const points = SHEET_CORNERS.map(({ x, y }) => `${x * 600},${y * 800}`);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="800">
    <rect width="100%" height="100%" fill="#543"/>
    <polygon points="${points.join(' ')}" fill="#eee"/>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

export async function createColorFile(
  { fileSystem }: TestServices,
  color: string,
): Promise<PickedFile> {
  const bytes = await createSolidImage(color).jpeg().toBuffer();
  return createPickedFile(fileSystem, `${color}.jpg`, bytes);
}

/** Matches corners within 0.005 of `corners`. */
export function matchCorners(corners: Quad) {
  return corners.map(({ x, y }) => ({
    x: expect.closeTo(x),
    y: expect.closeTo(y),
  }));
}

/** Returns the pages of the only stored project. */
export async function loadStoredPages(
  services: TestServices,
): Promise<SourcePage[]> {
  const projects = await loadStoredProjects(services);
  expect(projects).toHaveLength(1);
  return projects[0].pages as SourcePage[];
}

/** Names the colour at the centre of each stored page's source. */
export async function loadPageColors(
  services: TestServices,
): Promise<string[]> {
  const { fileSystem } = services;
  return Promise.all(
    (await loadStoredPages(services)).map(async ({ sourcePath }) => {
      const bytes = await fileSystem.readFile(
        resolveDataPath(fileSystem, sourcePath),
      );
      return getColorName(await decodeBitmap(bytes), 0.5, 0.5);
    }),
  );
}

/** Stores a project of `pageCount` scans that share one source. */
export async function storeLongProject(
  services: TestServices,
  pageCount: number,
): Promise<Project> {
  const bytes = await createSolidImage('white').jpeg().toBuffer();
  const page = await importTestImage(services, bytes);
  const pages = Array.from({ length: pageCount }, (_value, index) => ({
    ...page,
    id: `page-${index}`,
    sourceType: 'scan' as const,
  }));
  return storeProject(services, { pages });
}
