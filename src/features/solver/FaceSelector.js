import { AccessibilityInfo, View } from 'react-native';
import AppText from '../../components/AppText';
import CubeNet from '../../components/CubeNet';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { COLOR_NAME_BY_FACE } from '../../cube/colors';
import { NET_COLUMN_COUNT, NET_POSITION_BY_FACE } from '../../cube/drawing/net';
import { countFacelets, getFaceFacelets } from '../../cube/faceletEdits';
import { UNSET_FACELET } from '../../cube/facelets';
import { useIsCompact } from '../../hooks/useIsCompact';
import { formatColorName } from '../../utils/cubeDescriptions';
import { tw } from '../../utils/tw';
import { ENTRY_ORDER, NAME_BY_FACE, getAdjacentFace, getNextFace } from './entryFaces';

const COMPACT_FACE_SIZE = 44;
const REGULAR_FACE_SIZE = 52;
// Larger text wraps in the column beside the net, and pushes the face off the screen.
const MAX_FONT_SCALE = 1.15;

const describeFaceHold = (face) =>
  `${formatColorName(face)} centre\nfacing you,\n${COLOR_NAME_BY_FACE[getAdjacentFace(face, 'top')]} on top`;

const countUnsetFacelets = (facelets, face) =>
  countFacelets(getFaceFacelets(facelets, face), UNSET_FACELET);

const NetFaceButton = ({ face, unsetCount, size, isSelected, onSelect }) => {
  const { column, row } = NET_POSITION_BY_FACE[face];

  return (
    <Touchable
      role="radio"
      aria-label={`Edit the ${NAME_BY_FACE[face]} face, ${unsetCount} to go`}
      aria-checked={isSelected}
      onPress={() => onSelect(face)}
      style={[tw`absolute`, { left: column * size, top: row * size, width: size, height: size }]}
    >
      {isSelected && <View style={tw`-m-px flex-1 rounded-md border-2 border-primary`} />}
    </Touchable>
  );
};

/** The net, where a tap selects a face, beside how to hold the cube for the selected face. */
const FaceSelector = ({ facelets, selectedFace, onSelect }) => {
  const isCompact = useIsCompact();
  const faceSize = isCompact ? COMPACT_FACE_SIZE : REGULAR_FACE_SIZE;
  const nextColor = countUnsetFacelets(facelets, selectedFace) === 0 ? 'primary' : 'foreground';

  const selectFace = (face) => {
    AccessibilityInfo.announceForAccessibility(describeFaceHold(face));
    onSelect(face);
  };

  return (
    <View style={tw.style('flex-row', isCompact ? 'gap-2' : 'gap-4 pt-2')}>
      <View role="radiogroup" aria-label="Face">
        <View aria-hidden>
          <CubeNet facelets={facelets} width={faceSize * NET_COLUMN_COUNT} />
        </View>
        {ENTRY_ORDER.map((face) => (
          <NetFaceButton
            key={face}
            face={face}
            unsetCount={countUnsetFacelets(facelets, face)}
            size={faceSize}
            isSelected={face === selectedFace}
            onSelect={selectFace}
          />
        ))}
      </View>
      <View style={tw`flex-1 justify-between gap-1`}>
        <View style={tw`gap-1`}>
          <AppText variant="overline" color="muted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {NAME_BY_FACE[selectedFace]} face
          </AppText>
          <AppText
            variant="label"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={tw`text-[14px] leading-[19px]`}
          >
            {describeFaceHold(selectedFace)}
          </AppText>
        </View>
        <Touchable
          aria-label="Next face"
          onPress={() => selectFace(getNextFace(selectedFace))}
          style={tw`flex-row items-center justify-center rounded-xl bg-raised pl-2`}
        >
          <AppText
            variant="label"
            color={nextColor}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={tw`shrink text-[14px]`}
          >
            Next face
          </AppText>
          <Icon name="chevron-right" size={20} color={nextColor} />
        </Touchable>
      </View>
    </View>
  );
};

export default FaceSelector;
