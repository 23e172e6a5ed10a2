import { View } from 'react-native';
import NotationText from '../../components/NotationText';
import { useIsCompact } from '../../hooks/useIsCompact';
import { tw } from '../../utils/tw';
import { findCueIndex } from './substeps';

// All texts overlap in one row, which takes the height of the tallest. The cube below it then keeps
// its size when the visible text changes.
const OVERLAP_STYLE = { width: '100%', marginRight: '-100%' };

/** Shows the cue that contains `moveIndex`, or else the sub-step's instruction. */
const SubstepNarration = ({ substep: { instruction, cues = [] }, moveIndex }) => {
  const isCompact = useIsCompact();
  const texts = [instruction, ...cues.map((cue) => cue.text)];
  const visibleIndex = findCueIndex(cues, moveIndex) + 1;

  return (
    <View style={tw`flex-row`}>
      {texts.map((text, index) => (
        <View
          key={index}
          aria-hidden={index !== visibleIndex}
          style={[OVERLAP_STYLE, index !== visibleIndex && tw`opacity-0`]}
        >
          <NotationText
            text={text}
            style={isCompact ? tw`text-[14px] leading-[19px]` : tw`text-[17px] leading-[24px]`}
          />
        </View>
      ))}
    </View>
  );
};

export default SubstepNarration;
