import { View } from 'react-native';
import AppText from '../../components/AppText';
import { canOpenAlgorithm } from '../../domain/freeTier';
import { useIsPremium } from '../../hooks/useIsPremium';
import { formatCount } from '../../utils/formatCount';
import { tw } from '../../utils/tw';

const ResultCount = ({ results }) => {
  const isPremium = useIsPremium();
  const lockedCount = results.filter((algorithm) => !canOpenAlgorithm(algorithm, isPremium)).length;

  return (
    <View style={tw`flex-row flex-wrap justify-between gap-x-3 pb-2 pt-1`}>
      <AppText variant="overline" color="muted">
        {formatCount(results.length, 'algorithm')}
      </AppText>
      {lockedCount > 0 && (
        <AppText variant="overline" color="muted">
          {lockedCount} locked
        </AppText>
      )}
    </View>
  );
};

export default ResultCount;
