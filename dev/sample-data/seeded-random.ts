export interface SeededRandom {
  /** Returns an integer from `minimum` to `maximum`, both included. */
  getInteger: (minimum: number, maximum: number) => number;
  /** Returns true with the given `probability`, from 0 to 1. */
  getBoolean: (probability: number) => boolean;
  pickItem: <Item>(items: readonly [Item, ...Item[]]) => Item;
  /** Returns an id in the format of a version 4 UUID. */
  createId: () => string;
}

const UINT32_RANGE = 2 ** 32;

/** Returns a Mulberry32 generator, which yields the same sequence for the same `seedText`. */
export function createSeededRandom(seedText: string): SeededRandom {
  let state = [...seedText].reduce((hash, text) => Math.imul(hash, 31) + text.charCodeAt(0), 0);

  function getUint32(): number {
    state = (state + 0x6d2b79f5) | 0;
    let value = Math.imul(state ^ (state >>> 15), state | 1);
    value ^= value + Math.imul(value ^ (value >>> 7), value | 61);
    return (value ^ (value >>> 14)) >>> 0;
  }

  function getInteger(minimum: number, maximum: number): number {
    return minimum + Math.floor((getUint32() / UINT32_RANGE) * (maximum - minimum + 1));
  }

  function getHexWord(): string {
    return getUint32().toString(16).padStart(8, '0');
  }

  return {
    getInteger,
    getBoolean: (probability) => getUint32() / UINT32_RANGE < probability,
    pickItem: (items) => items[getInteger(0, items.length - 1)] ?? items[0],
    createId() {
      const hex = getHexWord() + getHexWord() + getHexWord() + getHexWord();
      return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-4${hex.slice(13, 16)}-8${hex.slice(17, 20)}-${hex.slice(20)}`;
    },
  };
}
