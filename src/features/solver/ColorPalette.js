import { View } from 'react-native';
import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';
import { countFacelets } from '../../cube/faceletEdits';
import { FACELETS_PER_FACE } from '../../cube/facelets';
import { formatColorName } from '../../utils/cubeDescriptions';
import { tw } from '../../utils/tw';
import ColorTile from './ColorTile';

const ColorSwatch = ({ color, remainingCount, size, isSelected, onSelect }) => {
  const isExceeded = remainingCount < 0;
  const caption = isExceeded ? `${-remainingCount} over` : `${remainingCount} left`;
  const captionColor = remainingCount === 0 ? 'muted' : 'foreground';

  return (
    <Touchable
      role="radio"
      aria-label={`${formatColorName(color)}, ${caption}`}
      aria-checked={isSelected}
      onPress={() => onSelect(color)}
      style={tw.style(
        'flex-1 items-center justify-center rounded-xl border-2',
        isSelected ? 'border-primary bg-raised' : 'border-transparent',
      )}
    >
      <ColorTile
        color={color}
        fontSize={size / 2}
        style={[tw`mt-0.5 rounded-full`, { width: size, height: size }]}
      />
      <AppText
        variant="label"
        color={isExceeded ? 'danger' : captionColor}
        maxFontSizeMultiplier={1.2}
        numberOfLines={1}
        style={tw`text-[11px] leading-[17px]`}
      >
        {caption}
      </AppText>
    </Touchable>
  );
};

/** Selects one of `colors`, and shows how many facelets of each are still to be entered. */
const ColorPalette = ({ colors, facelets, swatchSize, selectedColor, onSelect, style }) => (
  <View role="radiogroup" aria-label="Sticker colour" style={[tw`rounded-xl bg-surface`, style]}>
    {colors.map((color) => (
      <ColorSwatch
        key={color}
        color={color}
        remainingCount={FACELETS_PER_FACE - countFacelets(facelets, color)}
        size={swatchSize}
        isSelected={color === selectedColor}
        onSelect={onSelect}
      />
    ))}
  </View>
);

export default ColorPalette;
