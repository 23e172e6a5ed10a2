import { View } from 'react-native';
import AlgorithmDiagram from '../../components/AlgorithmDiagram';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import CubePlayer from '../../components/CubePlayer';
import Notice from '../../components/Notice';
import LockedScreen from '../../components/LockedScreen';
import Screen from '../../components/Screen';
import { parseSequence } from '../../cube/notation';
import { getDimmedCaseFacelets } from '../../domain/algorithmFigures';
import { countTurns, getAlgorithm } from '../../domain/algorithms';
import { canOpenAlgorithm } from '../../domain/freeTier';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useIsPremium } from '../../hooks/useIsPremium';
import { describeSequence } from '../../utils/moveDescriptions';
import { tw } from '../../utils/tw';
import { CATEGORIES } from './categories';
import { getSetupNotation } from './drill';
import FavoriteButton from './FavoriteButton';
import MoveChunks from './MoveChunks';
import PracticeBar from './PracticeBar';

const DIAGRAM_SIZE = 88;
// Holds the longest algorithm, of 21 moves.
const MOVE_ROW_COUNT = 3;

const DescriptionCard = ({ algorithm }) => (
  <Card style={tw`gap-3`}>
    <View style={tw`flex-row items-center gap-3`}>
      <AlgorithmDiagram algorithm={algorithm} size={DIAGRAM_SIZE} />
      <MoveChunks chunks={algorithm.chunks} style={tw`flex-1`} />
    </View>
    <AppText>{algorithm.description}</AppText>
  </Card>
);

const SetupCard = ({ notation }) => (
  <Card style={tw`gap-1`}>
    <AppText role="heading" variant="label">
      Set it up on your cube
    </AppText>
    <AppText variant="caption" color="muted">
      Start solved, with yellow on top.
    </AppText>
    <AppText variant="mono" aria-label={describeSequence(notation)}>
      {notation}
    </AppText>
  </Card>
);

const AlgorithmDetailScreen = ({ route }) => {
  const algorithm = getAlgorithm(route.params.algorithmId);
  const category = CATEGORIES[algorithm.category];
  const isPremium = useIsPremium();
  const isCompact = useIsCompact();

  if (!canOpenAlgorithm(algorithm, isPremium)) {
    return (
      <LockedScreen
        title={algorithm.name}
        message="Premium opens every trigger and every F2L, OLL and PLL case."
        upgradeReason="algorithms"
      />
    );
  }

  return (
    <Screen
      title={algorithm.name}
      subtitle={`${category.label} · ${countTurns(algorithm)} turns`}
      headerActions={<FavoriteButton algorithm={algorithm} />}
      footer={<PracticeBar algorithm={algorithm} />}
    >
      <View style={isCompact ? tw`h-[340px]` : tw`h-[450px]`}>
        <CubePlayer
          startFacelets={getDimmedCaseFacelets(algorithm)}
          moves={parseSequence(algorithm.moves)}
          moveRowCount={isCompact ? 1 : MOVE_ROW_COUNT}
        />
      </View>
      <DescriptionCard algorithm={algorithm} />
      <Notice title={category.title} message={category.glossary} />
      <SetupCard notation={getSetupNotation(algorithm)} />
    </Screen>
  );
};

export default AlgorithmDetailScreen;
