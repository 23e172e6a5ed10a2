import { View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import CubeDiagram from '../../components/CubeDiagram';
import CubeNet from '../../components/CubeNet';
import NotationText from '../../components/NotationText';
import { getPermutationArrows } from '../../domain/algorithmFigures';
import { getAlgorithm } from '../../domain/algorithms';
import { tw } from '../../utils/tw';
import { getDimmedStartFacelets } from './substeps';

const DIAGRAM_SIZE = 120;
const NET_WIDTH = 256;

/** The sub-step's start state as a static picture. Its caption is the text alternative. */
const SubstepDiagram = ({ substep }) => {
  const { diagram, diagramCaption, arrowsAlgorithmId } = substep;
  const facelets = getDimmedStartFacelets(substep);
  const arrows = arrowsAlgorithmId && getPermutationArrows(getAlgorithm(arrowsAlgorithmId));
  const isNet = diagram === 'net';

  return (
    <Card style={tw`gap-2 px-3 pb-3 pt-2.5`}>
      <AppText role="heading" variant="overline" color="muted">
        What to look for
      </AppText>
      <View style={tw.style('items-center gap-3', !isNet && 'flex-row')}>
        {isNet ? (
          <CubeNet facelets={facelets} width={NET_WIDTH} />
        ) : (
          <View style={tw`items-center gap-0.5`}>
            <CubeDiagram facelets={facelets} view={diagram} size={DIAGRAM_SIZE} arrows={arrows} />
            {diagram === 'top' && (
              <AppText aria-hidden variant="caption" color="muted">
                Front
              </AppText>
            )}
          </View>
        )}
        <NotationText text={diagramCaption} style={tw`shrink text-[14px] leading-[20px]`} />
      </View>
    </Card>
  );
};

export default SubstepDiagram;
