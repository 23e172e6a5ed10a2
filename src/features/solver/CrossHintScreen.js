import Button from '../../components/Button';
import Screen from '../../components/Screen';
import { isRotation } from '../../cube/notation';
import { canUseSolutionMethod } from '../../domain/freeTier';
import { useIsPremium } from '../../hooks/useIsPremium';
import { formatCount } from '../../utils/formatCount';
import ScramblePlayer from './ScramblePlayer';
import { useScrambleTimeline } from './useScrambleTimeline';

const describeCrossLength = ({ moves }) =>
  formatCount(moves.filter((move) => !isRotation(move)).length, 'move');

const CrossHintScreen = ({ navigation, route }) => {
  const { scramble } = route.params;
  const timeline = useScrambleTimeline(scramble, 'cross');
  const canUseCfop = canUseSolutionMethod('cfop', useIsPremium());

  return (
    <Screen
      title="Best cross"
      subtitle={timeline && describeCrossLength(timeline)}
      headerActions={
        <Button
          variant="text"
          label="Full solve"
          icon={canUseCfop ? 'cube-outline' : 'lock'}
          accessibilityHint="Opens the CFOP walkthrough of this scramble"
          onPress={() =>
            canUseCfop
              ? navigation.navigate('ScrambleWalkthrough', { scramble })
              : navigation.navigate('Upgrade', { reason: 'cfop' })
          }
        />
      }
      isScrollable={false}
    >
      <ScramblePlayer
        scramble={scramble}
        timeline={timeline}
        emptyTitle="The cross is already solved"
        finishMessage="That is the cross. Repeat the scramble, and try to plan all of it before your first turn."
      />
    </Screen>
  );
};

export default CrossHintScreen;
