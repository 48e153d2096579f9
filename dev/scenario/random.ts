/** Repeatable made-up data: the same seed gives the same values. */
export function seededRandom(seed: number) {
  let state = (Math.abs(seed) % 2_147_483_646) + 1;
  const below = (bound: number) => {
    state = (state * 48_271) % 2_147_483_647;
    return state % bound;
  };
  return {
    below,
    between: (low: number, high: number) => low + below(high - low + 1),
    pick: <T>(items: readonly T[]) => items[below(items.length)] as T,
  };
}

export type Random = ReturnType<typeof seededRandom>;
