import { useState } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { replaceFacelets } from '../../cube/faceletEdits';
import { FACES } from '../../cube/facelets';
import { useHaptics } from '../../hooks/useHaptics';
import { useIsCompact } from '../../hooks/useIsCompact';
import { tw } from '../../utils/tw';
import ColorPalette from './ColorPalette';
import FaceGrid from './FaceGrid';

const COMPACT_SWATCH_SIZE = 32;
const REGULAR_SWATCH_SIZE = 40;
const MIN_FACELET_SIZE = 44;
const FACELET_SHARE_OF_HEIGHT = 0.078;

/** The selected face and the palette, which flanks it on a short screen. */
const FaceEditor = ({ facelets, face, highlightedIndexes, onChange }) => {
  const [selectedColor, setSelectedColor] = useState(FACES[0]);
  const triggerHaptic = useHaptics();
  const isCompact = useIsCompact();
  const { height } = useWindowDimensions();

  const paintFacelet = (faceletIndex) => {
    triggerHaptic('selection');
    onChange(replaceFacelets(facelets, faceletIndex, selectedColor));
  };

  const paletteProps = {
    facelets,
    swatchSize: isCompact ? COMPACT_SWATCH_SIZE : REGULAR_SWATCH_SIZE,
    selectedColor,
    onSelect: setSelectedColor,
  };
  const grid = (
    <FaceGrid
      facelets={facelets}
      face={face}
      faceletSize={Math.max(MIN_FACELET_SIZE, Math.round(height * FACELET_SHARE_OF_HEIGHT))}
      highlightedIndexes={highlightedIndexes}
      onFaceletPress={paintFacelet}
    />
  );

  return isCompact ? (
    <View style={tw`flex-row justify-between`}>
      <ColorPalette colors={FACES.slice(0, 3)} style={tw`w-[50px] shrink`} {...paletteProps} />
      {grid}
      <ColorPalette colors={FACES.slice(3)} style={tw`w-[50px] shrink`} {...paletteProps} />
    </View>
  ) : (
    <View style={tw`gap-4 pt-1`}>
      {grid}
      <ColorPalette colors={FACES} style={tw`h-[70px] flex-row`} {...paletteProps} />
    </View>
  );
};

export default FaceEditor;
