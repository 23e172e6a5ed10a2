import { View } from 'react-native';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { COLOR_NAME_BY_FACE } from '../../cube/colors';
import { FACELETS_PER_FACE } from '../../cube/facelets';
import { tw } from '../../utils/tw';
import ColorTile from './ColorTile';
import { CELL_NAMES, isCenterIndex } from './entryFaces';

/** One facelet of the face being entered. A center is fixed, so it is not a button. */
const FaceletButton = ({ faceletIndex, color, size, isHighlighted, onPress }) => {
  const cellName = CELL_NAMES[faceletIndex % FACELETS_PER_FACE];
  const label = `Sticker ${cellName}, ${COLOR_NAME_BY_FACE[color] ?? 'no colour'}`;
  const isCenter = isCenterIndex(faceletIndex);
  const style = { width: size, height: size, padding: size * 0.04 };
  const tile = (
    <ColorTile
      color={color}
      fontSize={size * 0.42}
      style={[tw`flex-1`, { borderRadius: size * (isCenter ? 0.3 : 0.14) }]}
    />
  );

  if (isCenter) {
    return (
      <View accessible role="img" aria-label={`${label}, fixed`} style={style}>
        {tile}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={isHighlighted ? `${label}, check this one` : label}
      accessibilityHint="Gives it the selected colour"
      onPress={() => onPress(faceletIndex)}
      style={style}
    >
      {tile}
      {isHighlighted && (
        <View style={tw`absolute right-0 top-0 rounded-full bg-background`}>
          <Icon name="alert-circle" size={Math.round(size * 0.33)} color="danger" />
        </View>
      )}
    </Touchable>
  );
};

export default FaceletButton;
