/** Returns the index of the first item of `sortedValues` that is not below `value`. */
const findLowerBound = (sortedValues, length, value) => {
  let lowIndex = 0;
  let highIndex = length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    if (sortedValues[middleIndex] < value) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
};

/**
 * Replaces `oldValue` with `newValue` in place, keeping `sortedValues` in ascending order.
 * `length` is a parameter because reading it from a typed array is a function call on Hermes.
 */
export const replaceSortedValue = (sortedValues, length, oldValue, newValue) => {
  const oldIndex = findLowerBound(sortedValues, length, oldValue);
  const insertionIndex = findLowerBound(sortedValues, length, newValue);
  if (insertionIndex > oldIndex) {
    sortedValues.copyWithin(oldIndex, oldIndex + 1, insertionIndex);
    sortedValues[insertionIndex - 1] = newValue;
  } else {
    sortedValues.copyWithin(insertionIndex + 1, insertionIndex, oldIndex);
    sortedValues[insertionIndex] = newValue;
  }
};
