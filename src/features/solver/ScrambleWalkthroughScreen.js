import LockedScreen from '../../components/LockedScreen';
import Screen from '../../components/Screen';
import { canUseSolutionMethod } from '../../domain/freeTier';
import { useIsPremium } from '../../hooks/useIsPremium';
import ScramblePlayer from './ScramblePlayer';

const TITLE = 'CFOP walkthrough';

const ScrambleWalkthroughScreen = ({ route }) =>
  canUseSolutionMethod('cfop', useIsPremium()) ? (
    <Screen title={TITLE} subtitle="For this scramble" isScrollable={false}>
      <ScramblePlayer
        scramble={route.params.scramble}
        methodId="cfop"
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

export default ScrambleWalkthroughScreen;
