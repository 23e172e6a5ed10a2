/**
 * Hoare's quickselect. Reorders `values` from `startIndex` on, in place, so that no item before
 * `rank` exceeds an item at or after it.
 */
const partitionAtRank = (values, rank, startIndex) => {
  let lowIndex = startIndex;
  let highIndex = values.length - 1;
  while (lowIndex < highIndex) {
    const pivot = values[(lowIndex + highIndex) >> 1];
    let leftIndex = lowIndex;
    let rightIndex = highIndex;
    while (leftIndex <= rightIndex) {
      while (values[leftIndex] < pivot) leftIndex += 1;
      while (values[rightIndex] > pivot) rightIndex -= 1;
      if (leftIndex <= rightIndex) {
        const leftValue = values[leftIndex];
        values[leftIndex] = values[rightIndex];
        values[rightIndex] = leftValue;
        leftIndex += 1;
        rightIndex -= 1;
      }
    }
    if (rightIndex < rank) lowIndex = leftIndex;
    if (rank < leftIndex) highIndex = rightIndex;
  }
};

/**
 * Returns `values`, unordered, without the `trimCount` lowest and the `trimCount` highest.
 * It takes linear time on average, where a sort would dominate History's statistics.
 */
export const trimExtremes = (values, trimCount) => {
  const partitionedValues = values.slice();
  const endIndex = values.length - trimCount;
  partitionAtRank(partitionedValues, trimCount, 0);
  partitionAtRank(partitionedValues, endIndex, trimCount);
  return partitionedValues.slice(trimCount, endIndex);
};
