/**
 * Bisects the integers from `min` to `max` for the highest one that passes.
 * Returns `min - 1` when none does.
 */
export async function findHighestPassing(
  min: number,
  max: number,
  isPassing: (value: number) => Promise<boolean>,
): Promise<number> {
  let highestPassing = min - 1;
  let lowestFailing = max + 1;
  while (lowestFailing - highestPassing > 1) {
    const value = Math.floor((highestPassing + lowestFailing) / 2);
    if (await isPassing(value)) {
      highestPassing = value;
    } else {
      lowestFailing = value;
    }
  }
  return highestPassing;
}
