import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import { useSelector } from '../../contexts/StoreContext';
import { canDrillAlgorithm } from '../../domain/freeTier';
import { formatSolveTime } from '../../domain/solveTime';
import { useIsPremium } from '../../hooks/useIsPremium';
import { tw } from '../../utils/tw';
import { REPETITION_COUNT, selectBestDrillTimeMs } from './drill';

const BestTime = ({ timeText }) => (
  <View accessible aria-label={`Your best: ${timeText}`}>
    <AppText variant="caption" color="muted">
      Your best
    </AppText>
    <AppText variant="mono" style={tw`text-[18px]`}>
      {timeText}
    </AppText>
  </View>
);

const PracticeBar = ({ algorithm }) => {
  const navigation = useNavigation();
  const canDrill = canDrillAlgorithm(algorithm, useIsPremium());
  const bestMs = useSelector((state) => selectBestDrillTimeMs(state, algorithm.id));

  const handlePress = () => {
    if (canDrill) navigation.navigate('Practice', { algorithmId: algorithm.id });
    else navigation.navigate('Upgrade', { reason: 'practice' });
  };

  return (
    <View style={tw`flex-row items-center gap-4`}>
      {bestMs !== null && <BestTime timeText={formatSolveTime(bestMs)} />}
      <Button
        icon={canDrill ? 'timer-outline' : 'lock'}
        label="Practice"
        accessibilityHint={canDrill ? `Times ${REPETITION_COUNT} repetitions` : 'Offers Premium'}
        onPress={handlePress}
        style={tw`flex-1`}
      />
    </View>
  );
};

export default PracticeBar;
