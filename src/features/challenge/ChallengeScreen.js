import { useState } from 'react';
import { useDispatch } from '../../contexts/StoreContext';
import { CHALLENGE_DESCRIPTION_BY_TYPE } from '../../utils/challengeDescriptions';
import ChallengeOverview from './ChallengeOverview';
import QuizAttempt from './QuizAttempt';
import TimedAttempt from './TimedAttempt';
import { useDailyChallenge } from './useDailyChallenge';

const ChallengeScreen = ({ route }) => {
  const dispatch = useDispatch();
  const archiveDate = route.params?.date;
  const { challenge, status } = useDailyChallenge(archiveDate);
  const [isAttemptOpen, setIsAttemptOpen] = useState(false);
  const [lastResultText, setLastResultText] = useState(null);
  const Attempt = challenge.type === 'timed_solve' ? TimedAttempt : QuizAttempt;

  const recordAttempt = ({ isGoalMet, solve, resultText }) => {
    dispatch({ type: 'challengeAttempted', date: challenge.date, isGoalMet, solve });
    setLastResultText(resultText);
  };

  return isAttemptOpen ? (
    <Attempt
      title={CHALLENGE_DESCRIPTION_BY_TYPE[challenge.type].title}
      challenge={challenge}
      onResult={recordAttempt}
      onClose={() => setIsAttemptOpen(false)}
    />
  ) : (
    <ChallengeOverview
      challenge={challenge}
      status={status}
      lastResultText={lastResultText}
      isFromArchive={Boolean(archiveDate)}
      onStart={() => setIsAttemptOpen(true)}
    />
  );
};

export default ChallengeScreen;
