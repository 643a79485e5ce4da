/** The list with `item` in place of the one that shares its key, or added at the end. */
export function upsert<Item>(list: readonly Item[], item: Item, key: keyof Item): Item[] {
  return list.some((each) => each[key] === item[key])
    ? list.map((each) => (each[key] === item[key] ? item : each))
    : [...list, item];
}

export function withoutId<Item extends { id: string }>(list: readonly Item[], id: string): Item[] {
  return list.filter((each) => each.id !== id);
}

export function integersIn({ min, max }: { min: number; max: number }): number[] {
  return Array.from({ length: max - min + 1 }, (_, offset) => min + offset);
}
