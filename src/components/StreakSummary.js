import { View } from 'react-native';
import AppText from './AppText';
import Icon from './Icon';
import { useSelector } from '../contexts/StoreContext';
import { selectCurrentStreak, selectIsActiveToday } from '../store/selectors';
import { tw } from '../utils/tw';

const getStreakAdvice = (streak, isActiveToday) => {
  if (isActiveToday) return 'Today counts. See you tomorrow.';
  return `A solve, quiz or challenge ${streak === 0 ? 'starts one' : 'today keeps it'}.`;
};

const StreakSummary = () => {
  const streak = useSelector(selectCurrentStreak);
  const isActiveToday = useSelector(selectIsActiveToday);

  return (
    <View accessible style={tw`flex-row items-center gap-3`}>
      <View style={tw`w-[52px] items-center`}>
        <Icon name="fire" size={36} color={streak > 0 ? 'streak' : 'muted'} />
      </View>
      <View style={tw`flex-1`}>
        <AppText variant="label">{streak === 0 ? 'No streak yet' : `${streak}-day streak`}</AppText>
        <AppText variant="caption" color="muted">
          {getStreakAdvice(streak, isActiveToday)}
        </AppText>
      </View>
      {isActiveToday && <Icon name="check-circle" size={20} color="success" />}
    </View>
  );
};

export default StreakSummary;
