const compareByDate = (first, second) => {
  if (first.createdAt < second.createdAt) return -1;
  return first.createdAt === second.createdAt ? 0 : 1;
};

const isInOrder = (solve, index, solves) =>
  index === 0 || solves[index - 1].createdAt <= solve.createdAt;

/** Returns `solves` oldest first. Most files are in order, which Hermes's sort does not exploit. */
export const sortByDate = (solves) =>
  solves.every(isInOrder) ? solves : solves.slice().sort(compareByDate);
