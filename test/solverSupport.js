import { createSeededRandom } from '../src/cube/random';
import { generateRandomFacelets } from '../src/cube/scramble';

/** Every edge flipped in its own position: a fully symmetric state that needs 20 moves. */
export const SUPERFLIP_FACELETS = 'UBULURUFURURFRBRDRFUFLFRFDFDFDLDRDBDLULBLFLDLBUBRBLBDB';

export const generateRandomStates = (stateCount, seed) => {
  const random = createSeededRandom(seed);
  return Array.from({ length: stateCount }, () => generateRandomFacelets(random));
};

export const runGenerator = (generator) => {
  let step = generator.next();
  while (!step.done) step = generator.next();
  return step.value;
};
