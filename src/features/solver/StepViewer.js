import { View } from 'react-native';
import CubeViewer from '../../components/CubeViewer';
import { getCenterColor } from '../../cube/facelets';
import { WHITE } from '../../domain/stageGoals';
import { tw } from '../../utils/tw';
import StepLink from './StepLink';

/** The cube during `step`, with the step's link. The camera looks up at CFOP's cross. */
const StepViewer = ({ step, facelets, turn }) => {
  const isViewedFromBelow = step.stageId === 'cross' && getCenterColor(facelets, 'D') === WHITE;

  return (
    <View style={tw`h-32 grow`}>
      <CubeViewer facelets={facelets} turn={turn} view={isViewedFromBelow ? 'below' : 'corner'} />
      <StepLink step={step} style={tw`absolute right-0 top-0`} />
    </View>
  );
};

export default StepViewer;
