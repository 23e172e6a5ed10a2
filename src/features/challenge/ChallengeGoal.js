import { View } from 'react-native';
import CubeDiagram from '../../components/CubeDiagram';
import Headline from '../../components/Headline';
import IconTile from '../../components/IconTile';
import StatTile from '../../components/StatTile';
import { SOLVED_FACELETS } from '../../cube/facelets';
import { REQUIRED_CORRECT_COUNT_BY_TYPE, getDailyScramble } from '../../domain/dailyChallenge';
import { getScrambleFacelets } from '../../domain/scrambleFacelets';
import { formatSolveTime } from '../../domain/solveTime';
import { XP_REWARDS } from '../../domain/xp';
import { useIsCompact } from '../../hooks/useIsCompact';
import { CHALLENGE_DESCRIPTION_BY_TYPE } from '../../utils/challengeDescriptions';
import { tw } from '../../utils/tw';

const CUBE_SIZE = 184;

const formatTarget = (challenge) =>
  challenge.type === 'timed_solve'
    ? formatSolveTime(challenge.payload.targetMs)
    : `${REQUIRED_CORRECT_COUNT_BY_TYPE[challenge.type]} right`;

const ChallengeGoal = ({ challenge, isCompleted, lastResultText }) => {
  const isCompact = useIsCompact();
  const facelets = isCompleted
    ? SOLVED_FACELETS
    : getScrambleFacelets(getDailyScramble(challenge.date));
  const { title, goal, icon } = CHALLENGE_DESCRIPTION_BY_TYPE[challenge.type];

  return (
    <>
      <View style={tw`grow items-center justify-center gap-1 py-1`}>
        {isCompact ? (
          <IconTile icon={icon} color="streak" />
        ) : (
          <CubeDiagram facelets={facelets} view="corner" size={CUBE_SIZE} />
        )}
        <Headline title={title} message={goal} />
      </View>
      <View style={tw`flex-row gap-2`}>
        <StatTile label="Target" value={formatTarget(challenge)} />
        {lastResultText ? (
          <StatTile label="Last try" value={lastResultText} />
        ) : (
          <StatTile label="Reward" value={`${XP_REWARDS.challenge} XP`} color="primary" />
        )}
      </View>
    </>
  );
};

export default ChallengeGoal;
