import type { ReactNode } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { computeSelectionFrame } from '@/engine/edit/dragTarget';
import type { Zoom } from '@/engine/edit/zoom';
import type { Overlay } from '@/types/page';
import { HandleFrame } from './HandleFrame';
import { useLiveQuad, type DraftState } from './usePageGestures';

interface Props {
  /** In scene coordinates. */
  overlay: Overlay;
  draftState: DraftState;
  zoom: SharedValue<Zoom>;
}

export function SelectionFrame({
  overlay,
  draftState,
  zoom,
}: Props): ReactNode {
  const quad = useLiveQuad(draftState, overlay.id, overlay.quad);
  const frame = useDerivedValue(() =>
    computeSelectionFrame(quad.get(), zoom.get().scale),
  );
  return <HandleFrame quad={frame} zoom={zoom} />;
}
