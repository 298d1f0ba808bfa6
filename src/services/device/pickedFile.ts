/** Names a file that has no name of its own by its position in the selection. */
export function createPositionName(index: number): string {
  return `#${index + 1}`;
}
