/** Orders solves oldest first. */
export const compareByDate = (first, second) => {
  if (first.createdAt < second.createdAt) return -1;
  return first.createdAt === second.createdAt ? 0 : 1;
};
