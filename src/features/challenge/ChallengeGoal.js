import { View } from 'react-native';
import AppText from '../../components/AppText';
import IconTile from '../../components/IconTile';
import StatTile from '../../components/StatTile';
import { REQUIRED_CORRECT_COUNT_BY_TYPE, getChallengeQuestions } from '../../domain/dailyChallenge';
import { formatSolveTime } from '../../domain/solveTime';
import { XP_REWARDS } from '../../domain/xp';
import { CHALLENGE_DESCRIPTION_BY_TYPE } from '../../utils/challengeDescriptions';
import { tw } from '../../utils/tw';

const formatTarget = (challenge) =>
  challenge.type === 'timed_solve'
    ? formatSolveTime(challenge.payload.targetMs)
    : `${REQUIRED_CORRECT_COUNT_BY_TYPE[challenge.type]}/${getChallengeQuestions(challenge).length}`;

const ChallengeGoal = ({ challenge, lastResultText }) => {
  const { title, goal, icon } = CHALLENGE_DESCRIPTION_BY_TYPE[challenge.type];

  return (
    <>
      <View style={tw`grow items-center justify-center gap-1 py-1`}>
        <IconTile icon={icon} color="streak" />
        <AppText role="heading" variant="title" style={tw`mt-1 text-center`}>
          {title}
        </AppText>
        <AppText color="muted" style={tw`text-center`}>
          {goal}
        </AppText>
      </View>
      <View style={tw`flex-row gap-2`}>
        <StatTile label="Target" value={formatTarget(challenge)} />
        {lastResultText && <StatTile label="Last try" value={lastResultText} />}
        <StatTile label="Reward" value={`${XP_REWARDS.challenge} XP`} color="primary" />
      </View>
    </>
  );
};

export default ChallengeGoal;
