/** Returns a whole percentage, or `—` when `answerCount` is 0. */
export const formatAccuracy = (correctCount, answerCount) =>
  answerCount === 0 ? '—' : `${Math.round((100 * correctCount) / answerCount)}%`;
