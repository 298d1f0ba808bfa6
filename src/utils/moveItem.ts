export function moveItem<Item>(
  items: Item[],
  fromIndex: number,
  toIndex: number,
): Item[] {
  'worklet';
  const result = items.filter((_item, index) => index !== fromIndex);
  result.splice(toIndex, 0, items[fromIndex]);
  return result;
}
