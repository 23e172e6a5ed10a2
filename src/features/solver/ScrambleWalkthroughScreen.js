import LockedScreen from '../../components/LockedScreen';
import Screen from '../../components/Screen';
import { canUseSolutionMethod } from '../../domain/freeTier';
import { useIsPremium } from '../../hooks/useIsPremium';
import ScramblePlayer from './ScramblePlayer';
import { useScrambleTimeline } from './useScrambleTimeline';

const TITLE = 'CFOP walkthrough';

const ScrambleWalkthroughScreen = ({ route }) => {
  const { scramble } = route.params;
  const timeline = useScrambleTimeline(scramble, 'cfop');

  return canUseSolutionMethod('cfop', useIsPremium()) ? (
    <Screen title={TITLE} subtitle="For this scramble" isScrollable={false}>
      <ScramblePlayer
        scramble={scramble}
        timeline={timeline}
        emptyTitle="This cube is already solved"
      />
    </Screen>
  ) : (
    <LockedScreen
      title={TITLE}
      message="See the cross, four pairs, OLL and PLL for any scramble, with every case named."
      upgradeReason="cfop"
    />
  );
};

export default ScrambleWalkthroughScreen;
