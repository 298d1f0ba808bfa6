import type { Annotation, Overlay, Redaction, SourcePage } from '@/types/page';

export function addRedaction(
  page: SourcePage,
  redaction: Redaction,
): SourcePage {
  return { ...page, redactions: [...page.redactions, redaction] };
}

export function addAnnotation(
  page: SourcePage,
  annotation: Annotation,
): SourcePage {
  return { ...page, annotations: [...page.annotations, annotation] };
}

/** Merges `changes` into the redaction or annotation that has its id. */
export function updateOverlay(
  page: SourcePage,
  changes: Overlay | Annotation,
): SourcePage {
  function applyChanges<Item extends Overlay>(overlay: Item): Item {
    return overlay.id === changes.id ? { ...overlay, ...changes } : overlay;
  }
  return {
    ...page,
    redactions: page.redactions.map(applyChanges),
    annotations: page.annotations.map(applyChanges),
  };
}

export function removeOverlay(page: SourcePage, overlayId: string): SourcePage {
  return {
    ...page,
    redactions: page.redactions.filter(({ id }) => id !== overlayId),
    annotations: page.annotations.filter(({ id }) => id !== overlayId),
  };
}
