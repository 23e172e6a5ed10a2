/**
 * The seed of `Math.random` in screen and end-to-end tests: a positive integer, because V8 treats
 * 0 as unseeded. A test must pass with any seed.
 */
export const TEST_SEED = process.env.TEST_SEED ?? '1';
