import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  computeEdgePercentages,
  getEdgePositions,
  moveCropEdges,
  normalizeRect,
  type CropEdge,
} from '@/engine/edit/cropEdits';
import { updateOverlay } from '@/engine/edit/overlayEdits';
import { listOverlaySteps } from '@/engine/edit/overlaySteps';
import {
  convertToSource,
  listEditableOverlays,
  type Scene,
} from '@/engine/edit/scene';
import { computeBounds } from '@/engine/geometry/shapes';
import { FULL_RECT } from '@/engine/project/pages';
import { controlHeight } from '@/theme';
import type { Overlay } from '@/types/page';
import { SceneElement } from './SceneElement';
import type { PageEditor } from './usePageEditor';

const CROP_EDGES: CropEdge[] = ['top', 'left', 'right', 'bottom'];
/** In fractions of the page. */
const CROP_STEP = 0.02;

interface Props {
  editor: PageEditor;
  scene: Scene;
}

function CropEdgeElement({
  editor,
  scene,
  edge,
}: Props & { edge: CropEdge }): ReactNode {
  const { t } = useTranslation();
  const { x, y, w, h } = scene.cropRect;
  const size = controlHeight.minimum;
  const start = getEdgePositions(scene.cropRect)[edge] - size / 2;
  const isVertical = edge === 'left' || edge === 'right';

  function moveEdge(step: number): void {
    editor.editPage(page => {
      const crop = moveCropEdges(
        page.crop,
        [edge],
        { x: step, y: step },
        FULL_RECT,
      );
      return { ...page, crop: normalizeRect(crop, FULL_RECT) };
    });
  }

  return (
    <SceneElement
      scene={scene}
      rect={
        isVertical ? { x: start, y, w: size, h } : { x, y: start, w, h: size }
      }
      // iOS gives role="slider" no adjustable trait.
      accessibilityRole="adjustable"
      aria-label={t(`pageTool.crop.edges.${edge}`)}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(100 * getEdgePositions(editor.page.crop)[edge])}
      actions={[
        { name: 'increment', performAction: () => moveEdge(CROP_STEP) },
        { name: 'decrement', performAction: () => moveEdge(-CROP_STEP) },
      ]}
    />
  );
}

function OverlayElement({
  editor,
  scene,
  overlay,
  index,
}: Props & { overlay: Overlay; index: number }): ReactNode {
  const { t } = useTranslation();
  const { id } = overlay;
  const bounds = computeBounds(overlay.quad);

  function getLabel(): string {
    if (scene.tool === 'redact') {
      return t('pageTool.redact.box', { number: index + 1 });
    }
    const annotation = editor.page.annotations[index];
    return 'text' in annotation
      ? annotation.text
      : t(`pageTool.add.kinds.${annotation.kind}`);
  }

  return (
    <SceneElement
      scene={scene}
      rect={bounds}
      role="button"
      aria-label={getLabel()}
      aria-selected={id === editor.selectedOverlayId}
      onAccessibilityTap={() => editor.selectOverlay(id)}
      aria-valuetext={t(
        'pageTool.position',
        computeEdgePercentages(bounds, scene.pageRect),
      )}
      actions={[
        {
          name: 'activate',
          label: t('pageTool.select'),
          performAction: () => editor.selectOverlay(id),
        },
        ...listOverlaySteps(scene, overlay.quad).map(({ name, quad }) => ({
          name,
          label: t(`pageTool.steps.${name}`),
          performAction: () =>
            editor.editPage(page =>
              updateOverlay(page, { id, quad: convertToSource(scene, quad) }),
            ),
        })),
      ]}
    />
  );
}

/** Gives screen readers an action for everything that a drag on the canvas does. */
export function AccessibleScene({ editor, scene }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SceneElement
        scene={scene}
        rect={scene.pageRect}
        role="img"
        aria-label={t('common.pageNumber', { number: editor.pageIndex + 1 })}
      />
      {scene.tool === 'crop' &&
        CROP_EDGES.map(edge => (
          <CropEdgeElement
            key={edge}
            editor={editor}
            scene={scene}
            edge={edge}
          />
        ))}
      {listEditableOverlays(scene).map((overlay, index) => (
        <OverlayElement
          key={overlay.id}
          editor={editor}
          scene={scene}
          overlay={overlay}
          index={index}
        />
      ))}
    </>
  );
}
