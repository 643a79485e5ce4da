/** A repeatable stream of whole numbers (Park and Miller's generator). */
export function seededRandom(seed: number) {
  let state = (seed * 2_654_435 + 12_345) % 2_147_483_647;
  const between = (min: number, max: number) => {
    state = (state * 48_271) % 2_147_483_647;
    return min + Math.floor((state / 2_147_483_647) * (max - min + 1));
  };
  return { between, pick: <Item>(items: readonly Item[]) => items[between(0, items.length - 1)]! };
}

export type Random = ReturnType<typeof seededRandom>;
