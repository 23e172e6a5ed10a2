import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import Button from '../../components/Button';
import { useDispatch } from '../../contexts/StoreContext';
import { useHaptics } from '../../hooks/useHaptics';
import { tw } from '../../utils/tw';

/** `status` is a result of getChallengeStatus, or `expired`. */
const ChallengeActions = ({ date, status, onStart }) => {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const triggerHaptic = useHaptics();

  const completeChallenge = () => {
    triggerHaptic('success');
    dispatch({ type: 'challengeCompleted', date });
  };

  if (status === 'expired') {
    return (
      <Button label="Open today’s challenge" onPress={() => navigation.replace('Challenge')} />
    );
  }
  if (status === 'completed') {
    return <Button variant="secondary" label="Done" onPress={() => navigation.goBack()} />;
  }
  if (status === 'goalMet') {
    return <Button label="Complete" icon="check" onPress={completeChallenge} />;
  }
  return (
    <View style={tw`flex-row gap-2`}>
      <Button
        variant="secondary"
        label="Complete"
        accessibilityHint="Available once you meet the goal"
        disabled
        style={tw`flex-1`}
      />
      <Button
        label={status === 'new' ? 'Start' : 'Try again'}
        onPress={onStart}
        style={tw`flex-1`}
      />
    </View>
  );
};

export default ChallengeActions;
