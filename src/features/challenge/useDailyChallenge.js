import { useEffect, useState } from 'react';
import { useSelector, useStore } from '../../contexts/StoreContext';
import {
  createDailyChallenge,
  getChallengeStatus,
  isChallengeBundled,
} from '../../domain/dailyChallenge';
import { selectDailyChallenges, selectLocalDate } from '../../store/selectors';
import { selectRecentSolves } from '../../store/solveSelectors';

/**
 * Returns `{ challenge, status }` for `requestedDate`, which defaults to the date of mounting, so
 * midnight does not replace an attempt in progress. The challenge is stored when it is first shown,
 * which fixes its target time. A stored challenge whose content was removed is generated again.
 */
export const useDailyChallenge = (requestedDate) => {
  const { dispatch, getState } = useStore();
  const [generatedChallenge] = useState(() => {
    const state = getState();
    return createDailyChallenge(requestedDate ?? selectLocalDate(state), selectRecentSolves(state));
  });
  const storedChallenge = useSelector(selectDailyChallenges)[generatedChallenge.date];
  const isStoredChallengeValid = storedChallenge && isChallengeBundled(storedChallenge);

  useEffect(() => {
    dispatch({ type: 'challengeOpened', challenge: generatedChallenge });
  }, [dispatch, generatedChallenge]);

  return {
    challenge: isStoredChallengeValid ? storedChallenge : generatedChallenge,
    status: getChallengeStatus(storedChallenge),
  };
};
