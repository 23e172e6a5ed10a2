import { useWindowDimensions, View } from 'react-native';
import { tw } from '../utils/tw';
import AppText from './AppText';
import CubeNet from './CubeNet';
import ScrambleText, { SCRAMBLE_ORIENTATION_TEXT } from './ScrambleText';

const MAX_NET_WIDTH = 280;
const NET_MARGIN = 32;

/** A scramble over a large net of the `facelets` that it produces. */
const ScrambleFigure = ({ scramble, facelets }) => {
  const { width } = useWindowDimensions();

  return (
    <View style={tw`items-center gap-3`}>
      <ScrambleText scramble={scramble} style={tw`text-center text-[17px] leading-[26px]`} />
      <CubeNet facelets={facelets} width={Math.min(MAX_NET_WIDTH, width - 2 * NET_MARGIN)} />
      <AppText variant="caption" color="muted">
        {SCRAMBLE_ORIENTATION_TEXT}
      </AppText>
    </View>
  );
};

export default ScrambleFigure;
