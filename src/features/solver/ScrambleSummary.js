import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ScrambleText from '../../components/ScrambleText';
import { tw } from '../../utils/tw';

const ScrambleSummary = ({ scramble, isCaptionHidden = false, style }) => (
  <Card style={[tw`px-3 py-1.5`, style]}>
    {!isCaptionHidden && (
      <AppText variant="caption" color="muted">
        Scramble · white top, green front
      </AppText>
    )}
    <ScrambleText scramble={scramble} style={tw`text-[13px] leading-[18px] tracking-tighter`} />
  </Card>
);

export default ScrambleSummary;
