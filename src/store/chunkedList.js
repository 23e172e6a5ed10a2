// A chunked list is an array of immutable arrays, oldest item first. An update copies one chunk and
// shares the others, so persistence finds what changed by identity. A chunk may be empty: it keeps
// its index, which is part of its storage key.

export const CHUNK_LENGTH = 250;

export const splitIntoChunks = (items) =>
  Array.from({ length: Math.ceil(items.length / CHUNK_LENGTH) }, (_, chunkIndex) =>
    items.slice(chunkIndex * CHUNK_LENGTH, (chunkIndex + 1) * CHUNK_LENGTH),
  );

export const joinChunks = (chunks) => [].concat(...chunks);

export const countItems = (chunks) => chunks.reduce((count, chunk) => count + chunk.length, 0);

/** Returns the last `count` items, oldest first. `count` may be Infinity. */
export const getNewestItems = (chunks, count) => {
  let chunkIndex = chunks.length;
  let itemCount = 0;
  while (chunkIndex > 0 && itemCount < count) {
    chunkIndex -= 1;
    itemCount += chunks[chunkIndex].length;
  }
  return joinChunks(chunks.slice(chunkIndex)).slice(Math.max(0, itemCount - count));
};

/** Returns `{ item, chunkIndex, itemIndex }` of the last item that satisfies `isMatch`, or null. */
export const findNewestItem = (chunks, isMatch) => {
  for (let chunkIndex = chunks.length - 1; chunkIndex >= 0; chunkIndex -= 1) {
    const chunk = chunks[chunkIndex];
    for (let itemIndex = chunk.length - 1; itemIndex >= 0; itemIndex -= 1) {
      if (isMatch(chunk[itemIndex])) return { item: chunk[itemIndex], chunkIndex, itemIndex };
    }
  }
  return null;
};

/** Returns `{ item, chunkIndex, itemIndex }` of the first item, or null for an empty list. */
export const findOldestItem = (chunks) => {
  const chunkIndex = chunks.findIndex((chunk) => chunk.length > 0);
  return chunkIndex === -1 ? null : { item: chunks[chunkIndex][0], chunkIndex, itemIndex: 0 };
};

/** Replaces the item at the given position with `items`; an empty `items` removes it. */
export const replaceItem = (chunks, { chunkIndex, itemIndex }, items) => {
  const nextChunks = chunks.slice();
  nextChunks[chunkIndex] = chunks[chunkIndex].slice();
  nextChunks[chunkIndex].splice(itemIndex, 1, ...items);
  return nextChunks;
};

export const prependItem = ([firstChunk = [], ...otherChunks], item) => [
  [item, ...firstChunk],
  ...otherChunks,
];

export const appendItem = (chunks, item) => {
  const lastChunk = chunks[chunks.length - 1];
  return lastChunk && lastChunk.length < CHUNK_LENGTH
    ? [...chunks.slice(0, -1), [...lastChunk, item]]
    : [...chunks, [item]];
};
