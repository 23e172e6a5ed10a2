import { useNavigation } from '@react-navigation/native';
import Badge from '../../components/Badge';
import NavigationCard from '../../components/NavigationCard';
import { useSelector } from '../../contexts/StoreContext';
import { getChallengeStatus, getChallengeType } from '../../domain/dailyChallenge';
import { XP_REWARDS } from '../../domain/xp';
import { useLocalDate } from '../../hooks/useLocalDate';
import { selectDailyChallenges } from '../../store/selectors';
import { CHALLENGE_DESCRIPTION_BY_TYPE } from '../../utils/challengeDescriptions';
import { tw } from '../../utils/tw';

const BADGE_BY_STATUS = {
  new: { label: `Earn ${XP_REWARDS.challenge} XP`, icon: 'lightning-bolt', color: 'streak' },
  attempted: { label: 'Try again', icon: 'refresh', color: 'streak' },
  goalMet: { label: 'Ready to complete', icon: 'flag-checkered', color: 'primary' },
  completed: { label: 'Completed', icon: 'check', color: 'success' },
};

const DailyChallengeCard = () => {
  const navigation = useNavigation();
  const localDate = useLocalDate();
  const challenges = useSelector(selectDailyChallenges);
  const { title, icon } = CHALLENGE_DESCRIPTION_BY_TYPE[getChallengeType(localDate)];
  const badge = BADGE_BY_STATUS[getChallengeStatus(challenges[localDate])];

  return (
    <NavigationCard
      icon={icon}
      color="streak"
      title="Daily challenge"
      description={title}
      accessibilityHint={`${title}. ${badge.label}`}
      onPress={() => navigation.navigate('Challenge')}
    >
      <Badge {...badge} style={tw`mt-1`} />
    </NavigationCard>
  );
};

export default DailyChallengeCard;
