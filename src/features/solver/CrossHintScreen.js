import Button from '../../components/Button';
import Screen from '../../components/Screen';
import { canUseSolutionMethod } from '../../domain/freeTier';
import { useIsPremium } from '../../hooks/useIsPremium';
import ScramblePlayer from './ScramblePlayer';

const CrossHintScreen = ({ navigation, route }) => {
  const { scramble } = route.params;
  const canUseCfop = canUseSolutionMethod('cfop', useIsPremium());

  return (
    <Screen
      title="Best cross"
      subtitle="For this scramble"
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
        methodId="cross"
        emptyTitle="The cross is already solved"
        finishMessage="That is the cross. Repeat the scramble, and try to plan all of it before your first turn."
      />
    </Screen>
  );
};

export default CrossHintScreen;
