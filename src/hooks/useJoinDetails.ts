import { useLayoutDirection } from './useLayoutDirection';

// The right-to-left mark keeps numbers on both sides of the dot from merging into one run.
const SEPARATORS = { ltr: ' · ', rtl: '\u200f · ' };

/** Returns a function that joins short texts into one line, skipping `false`. */
export function useJoinDetails(): (details: (string | false)[]) => string {
  const separator = SEPARATORS[useLayoutDirection()];
  return details => details.filter(Boolean).join(separator);
}
