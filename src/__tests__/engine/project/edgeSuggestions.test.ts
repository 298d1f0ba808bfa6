import { convertRectToQuad } from '@/engine/geometry/shapes';
import { createProject } from '@/engine/project/createProject';
import {
  dismissSuggestions,
  listPendingPhotos,
  listSuggestedPhotos,
  revertSuggestions,
} from '@/engine/project/edgeSuggestions';
import { rotatePage } from '@/engine/project/geometryEdits';
import { createSourcePage } from '@/engine/project/pages';

const CORNERS = convertRectToQuad({ x: 0.1, y: 0.1, w: 0.8, h: 0.8 });
const PHOTO = createSourcePage({
  sourceType: 'photo',
  sourceSize: { width: 300, height: 400 },
});

function createSuggestedProject(
  page,
  suggestedCorners = { [PHOTO.id]: CORNERS },
) {
  return createProject({
    name: 'Visa papers',
    pages: [page],
    suggestedCorners,
  });
}

test.each([
  ['cropped', { crop: { x: 0.1, y: 0, w: 0.9, h: 1 } }],
  ['straightened', { straighten: 3 }],
  ['flattened', { corners: CORNERS }],
])('a photo that was %s after detection is not suggested', (_edit, edits) => {
  const project = createSuggestedProject({ ...PHOTO, ...edits });

  expect(listSuggestedPhotos(project)).toEqual([]);
});

test('a rotated photo is still suggested', () => {
  const page = rotatePage(PHOTO);

  expect(listSuggestedPhotos(createSuggestedProject(page))).toEqual([page]);
});

test('one side of a combined ID card is suggested', () => {
  const project = createSuggestedProject({
    id: 'card',
    sourceType: 'composite',
    front: { ...PHOTO, id: 'front' },
    back: PHOTO,
  });

  expect(listSuggestedPhotos(project)).toEqual([PHOTO]);
});

test.each(['scan', 'pdf'])('detection skips a %s page', sourceType => {
  const project = createSuggestedProject({ ...PHOTO, sourceType }, {});

  expect(listPendingPhotos(project)).toEqual([]);
});

test('dismissing also covers the photos that are still pending', () => {
  const project = createSuggestedProject(PHOTO, {});

  expect(dismissSuggestions(project)).toEqual({ [PHOTO.id]: null });
});

test('reverting keeps corners that were reviewed after flattening', () => {
  const page = { ...PHOTO, corners: CORNERS };
  const project = createSuggestedProject(page, { [page.id]: null });

  expect(revertSuggestions(project, [page.id])).toEqual([page]);
});
