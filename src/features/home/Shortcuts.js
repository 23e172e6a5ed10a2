import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import CubeDiagram from '../../components/CubeDiagram';
import Icon from '../../components/Icon';
import { useSelector } from '../../contexts/StoreContext';
import { applyNotation, SOLVED_FACELETS } from '../../cube/facelets';
import { formatSolveTime } from '../../domain/solveTime';
import { selectBestTimeMs } from '../../store/solveSelectors';
import { tw } from '../../utils/tw';
import ShortcutCard from './ShortcutCard';

const ILLUSTRATION_FACELETS = applyNotation(SOLVED_FACELETS, "R U' F2 D L' B");

const Shortcuts = () => {
  const navigation = useNavigation();
  const bestTimeMs = useSelector(selectBestTimeMs);

  return (
    <View style={tw`flex-row gap-3`}>
      <ShortcutCard
        title="Solve my cube"
        description="Enter its colours, follow the moves"
        onPress={() => navigation.navigate('Solver')}
      >
        <CubeDiagram facelets={ILLUSTRATION_FACELETS} view="corner" size={100} />
      </ShortcutCard>
      <ShortcutCard
        title="Time a solve"
        description={
          bestTimeMs === null
            ? 'Scramble, and set your first time'
            : 'Scramble, and beat your best time'
        }
        onPress={() => navigation.navigate('Timer')}
      >
        <Icon name="timer-outline" size={28} color="success" />
        <AppText
          variant="mono"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={tw`text-[22px] leading-[32px]`}
        >
          {formatSolveTime(bestTimeMs ?? 0)}
        </AppText>
      </ShortcutCard>
    </View>
  );
};

export default Shortcuts;
