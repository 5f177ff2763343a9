export interface Random {
  /** A number from `min` up to, but excluding, `max`. */
  nextFloat: (min: number, max: number) => number;
  nextBoolean: () => boolean;
  pickItem: <const Item>(items: readonly [Item, ...Item[]]) => Item;
}

/** A deterministic generator: FNV-1a of `seed`, then the Mulberry32 sequence. */
export function createRandom(seed: string): Random {
  let state = 0x811c9dc5;
  for (let index = 0; index < seed.length; index++) {
    state = Math.imul(state ^ seed.charCodeAt(index), 0x01000193);
  }

  function nextFraction(): number {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  }

  return {
    nextFloat: (min, max) => min + nextFraction() * (max - min),
    nextBoolean: () => nextFraction() < 0.5,
    pickItem: (items) => items[Math.floor(nextFraction() * items.length)] ?? items[0],
  };
}
