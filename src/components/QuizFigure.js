import { View } from 'react-native';
import { YELLOW_TOP_FACELETS, applyNotation } from '../cube/facelets';
import { parseSequence } from '../cube/notation';
import { getAlgorithm, getCaseFacelets } from '../domain/algorithms';
import { dimForStage } from '../domain/stageMasks';
import { useIsCompact } from '../hooks/useIsCompact';
import { describeHold } from '../utils/cubeDescriptions';
import { describeDiagram } from '../utils/diagramDescriptions';
import { tw } from '../utils/tw';
import AlgorithmDiagram from './AlgorithmDiagram';
import AppText from './AppText';
import CubeDiagram from './CubeDiagram';
import CubePlayer from './CubePlayer';

const useDiagramSize = () => (useIsCompact() ? 136 : 208);

const describeView = (facelets, view) => {
  if (view === 'top') return 'From above, front at the bottom';
  return view === 'below' ? `From below. ${describeHold(facelets)}` : describeHold(facelets);
};

const PlayerFigure = ({ setup, moves }) => (
  <View style={useIsCompact() ? tw`h-64` : tw`h-80`}>
    <CubePlayer
      startFacelets={applyNotation(YELLOW_TOP_FACELETS, setup)}
      moves={parseSequence(moves)}
      isNotationHidden
      shouldAutoPlay
    />
  </View>
);

const DiagramFigure = ({ setup, view, stageId = 'solved' }) => {
  const size = useDiagramSize();
  const facelets = dimForStage(applyNotation(YELLOW_TOP_FACELETS, setup), stageId);

  return (
    <View style={tw`items-center gap-1`}>
      <CubeDiagram
        facelets={facelets}
        view={view}
        size={size}
        label={describeDiagram(facelets, view)}
      />
      <AppText variant="caption" color="muted" style={tw`text-center`}>
        {describeView(facelets, view)}
      </AppText>
    </View>
  );
};

const AlgorithmFigure = ({ algorithmId }) => {
  const size = useDiagramSize();
  const algorithm = getAlgorithm(algorithmId);
  const label = describeDiagram(getCaseFacelets(algorithm), 'top');

  return (
    <View style={tw`items-center`}>
      <AlgorithmDiagram algorithm={algorithm} size={size} label={label} />
    </View>
  );
};

const COMPONENT_BY_VIEW = {
  algorithm: AlgorithmFigure,
  player: PlayerFigure,
  corner: DiagramFigure,
  below: DiagramFigure,
  top: DiagramFigure,
};

/**
 * `figure.setup` is notation applied to a yellow-top cube, and `figure.stageId` picks the dimming.
 * The `algorithm` view draws the OLL or PLL case of `figure.algorithmId` instead.
 */
const QuizFigure = ({ figure }) => {
  const Figure = COMPONENT_BY_VIEW[figure.view];
  return <Figure {...figure} />;
};

export default QuizFigure;
