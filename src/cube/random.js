// A random source is a function that returns a number in [0, 1), such as Math.random.
const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;
const WEYL_INCREMENT = 0x9e3779b9;

/** 32-bit FNV-1a. */
const hashText = (text) =>
  text
    .split('')
    .reduce(
      (hash, character) => Math.imul(hash ^ character.charCodeAt(0), FNV_PRIME),
      FNV_OFFSET_BASIS,
    );

/** MurmurHash3's 32-bit finalizer. */
const mixBits = (value) => {
  let bits = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
  bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
  return (bits ^ (bits >>> 16)) >>> 0;
};

/**
 * Returns a SplitMix32 random source for a number or string `seed`. Daily challenges derive from
 * its output, so the sequence of a seed must not change between releases.
 */
export const createSeededRandom = (seed) => {
  let state = mixBits(hashText(String(seed)));
  return () => {
    state = (state + WEYL_INCREMENT) >>> 0;
    return mixBits(state) / 2 ** 32;
  };
};

/** Returns an integer in [0, bound). */
export const getRandomInteger = (bound, random) => Math.floor(random() * bound);

/** Returns a uniformly shuffled copy of `items` (Fisher-Yates). */
export const shuffleArray = (items, random) => {
  const shuffled = [...items];
  for (let index = shuffled.length - 1; index > 0; index -= 1) {
    const swapIndex = getRandomInteger(index + 1, random);
    [shuffled[index], shuffled[swapIndex]] = [shuffled[swapIndex], shuffled[index]];
  }
  return shuffled;
};
