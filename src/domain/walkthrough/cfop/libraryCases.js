import library from '../../../content/algorithms.json';
import { getCaseFacelets } from '../../algorithms';

/** Returns the ids of the library's `f2l`, `oll` or `pll` set. */
export const getAlgorithmIds = (setName) =>
  library.map(({ id }) => id).filter((id) => id.startsWith(`${setName}-`));

/**
 * Returns `findAlgorithm(facelets, algorithms)`, which finds the algorithm whose case has the same
 * `getCaseKey(facelets)` as the cube. An algorithm's key is computed on first use.
 */
export const createCaseFinder = (getCaseKey) => {
  const caseKeyByAlgorithmId = {};

  return (facelets, algorithms) => {
    const caseKey = getCaseKey(facelets);
    return algorithms.find((algorithm) => {
      caseKeyByAlgorithmId[algorithm.id] ??= getCaseKey(getCaseFacelets(algorithm));
      return caseKeyByAlgorithmId[algorithm.id] === caseKey;
    });
  };
};
