import type { Page } from '@/types/page';
import { sumValues } from '@/utils/sumValues';

/** The share of a page's remaining work that each step completes. */
const STEP_SHARES = { estimate: 0.25, prepare: 0.4, encode: 0.4, finish: 0.95 };

export type ReportStep = (page: Page, step: keyof typeof STEP_SHARES) => void;

/**
 * The number of steps is unknown in advance, so each completes a share of what
 * remains: the fraction always rises and stays below 1. `copyablePages` count
 * as work only from when one of them is rasterised.
 */
export function createProgressTracker(
  pages: Page[],
  copyablePages: Page[],
  onProgress?: (fraction: number) => void,
): ReportStep {
  const remainingWork = new Map(pages.map(page => [page, 1]));
  copyablePages.forEach(page => remainingWork.delete(page));
  let fraction = 0;

  return (page, step) => {
    if (!remainingWork.has(page)) {
      copyablePages.forEach(copyablePage => remainingWork.set(copyablePage, 1));
    }
    const pageWork = remainingWork.get(page) ?? 0;
    const stepWork = pageWork * STEP_SHARES[step];
    const totalWork = sumValues([...remainingWork.values()]);
    remainingWork.set(page, pageWork - stepWork);
    fraction += ((1 - fraction) * stepWork) / totalWork;
    onProgress?.(fraction);
  };
}
