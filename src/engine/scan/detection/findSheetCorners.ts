import type { Quad } from '@/types/geometry';
import { isConvexQuad } from '../isConvexQuad';
import { splitColorPlanes } from './colorPlanes';
import { computeEdgeMap } from './edgeMap';
import { findCandidates } from './findCandidates';
import { findLines } from './findLines';
import { isPrintedBox } from './isPrintedBox';
import { computeLineProfile, createBorderProfiles } from './lineProfile';
import {
  clampToUnitSquare,
  convertToFractions,
  convertToPixels,
  orderFromTopLeft,
} from './quad';
import { refitCorners } from './refitCorners';
import type { RgbaImage } from './rgbaImage';
import { selectCandidate } from './selectCandidate';
import { suppressText } from './suppressText';

// The longer side of each copy. The pixel constants in this directory assume them.
export const COARSE_DIMENSION = 256;
export const FINE_DIMENSION = 768;

export interface DetectionCopies {
  coarse: RgbaImage;
  fine: RgbaImage;
}

/** The pixel work of `detectCorners`: searches `coarse`, then refits on `fine`. */
export function findSheetCorners({
  coarse,
  fine,
}: DetectionCopies): Quad | null {
  const planes = splitColorPlanes(coarse);
  const planesWithoutText = suppressText(planes);
  const edgeMap = computeEdgeMap(planesWithoutText);
  const profiles = [
    ...findLines(edgeMap).map(line => computeLineProfile(edgeMap, line)),
    ...createBorderProfiles(edgeMap),
  ];
  const candidate = selectCandidate(findCandidates(profiles, edgeMap), edgeMap);
  if (!candidate) {
    return null;
  }

  const estimate = convertToPixels(
    convertToFractions(candidate.corners, coarse),
    fine,
  );
  const refitted = refitCorners(fine, estimate, candidate.sides);
  const corners = clampToUnitSquare(
    convertToFractions(orderFromTopLeft(refitted), fine),
  );
  const isSheet =
    isConvexQuad(corners) &&
    !isPrintedBox(convertToPixels(corners, coarse), planes, planesWithoutText);
  return isSheet ? corners : null;
}
