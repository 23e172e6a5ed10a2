import { View } from 'react-native';
import AppText from '../../components/AppText';
import CubeViewer from '../../components/CubeViewer';
import { getCenterColor } from '../../cube/facelets';
import { WHITE } from '../../domain/stageGoals';
import { tw } from '../../utils/tw';
import StepLink from './StepLink';

/** The cube during `step`, with the step's link. The camera looks up at CFOP's cross. */
const StepViewer = ({ step, facelets, turn }) => {
  const isViewedFromBelow = step.stageId === 'cross' && getCenterColor(facelets, 'D') === WHITE;

  return (
    <View style={tw`flex-1`}>
      <CubeViewer facelets={facelets} turn={turn} view={isViewedFromBelow ? 'below' : 'corner'} />
      {isViewedFromBelow && (
        <AppText
          variant="caption"
          color="muted"
          style={tw`absolute left-0 top-0 text-[12px] leading-[15px]`}
        >
          {'Seen from\nbelow'}
        </AppText>
      )}
      <StepLink step={step} style={tw`absolute right-0 top-0`} />
    </View>
  );
};

export default StepViewer;
