import { useNavigation } from '@react-navigation/native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import ScrambleFigure from '../../components/ScrambleFigure';
import { canUseSolutionMethod } from '../../domain/freeTier';
import { getScrambleFacelets } from '../../domain/scrambleFacelets';
import { useIsPremium } from '../../hooks/useIsPremium';
import { tw } from '../../utils/tw';

/** A stored solve's scramble, with the ways to study it. `scramble` may be any text. */
const ScrambleAnalysis = ({ scramble }) => {
  const navigation = useNavigation();
  const canUseCfop = canUseSolutionMethod('cfop', useIsPremium());
  const facelets = getScrambleFacelets(scramble);

  if (scramble.trim() === '') return <Notice message="No scramble was saved with this solve." />;
  if (facelets === null) {
    return (
      <Notice message="This scramble is not 3×3 notation, so it cannot be drawn.">
        <AppText variant="mono">{scramble}</AppText>
      </Notice>
    );
  }

  const openWalkthrough = () =>
    canUseCfop
      ? navigation.navigate('ScrambleWalkthrough', { scramble })
      : navigation.navigate('Upgrade', { reason: 'cfop' });

  return (
    <>
      <Card>
        <ScrambleFigure scramble={scramble} facelets={facelets} />
      </Card>
      <ListRow
        icon="plus-thick"
        title="Best cross"
        description="The fewest moves for this scramble"
        onPress={() => navigation.navigate('CrossHint', { scramble })}
      />
      <ListRow
        icon="cube-outline"
        title="CFOP walkthrough"
        description="Cross, F2L, OLL and PLL"
        onPress={openWalkthrough}
      >
        {canUseCfop ? null : <Badge icon="lock" label="Premium" style={tw`self-center`} />}
      </ListRow>
    </>
  );
};

export default ScrambleAnalysis;
