import { useState } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FACES } from '../../cube/facelets';
import { useHaptics } from '../../hooks/useHaptics';
import { useIsCompact } from '../../hooks/useIsCompact';
import { tw } from '../../utils/tw';
import ColorPalette from './ColorPalette';
import FaceGrid from './FaceGrid';

// The reserved width and height are what Enter Cube needs for everything but the 3×3 facelets.
const COMPACT_LAYOUT = {
  swatchSize: 32,
  minFaceletSize: 44,
  reservedWidth: 188,
  reservedHeight: 436,
};
const REGULAR_LAYOUT = {
  swatchSize: 40,
  minFaceletSize: 56,
  reservedWidth: 70,
  reservedHeight: 566,
};
const MAX_FACELET_SIZE = 96;

const useFaceletSize = ({ minFaceletSize, reservedWidth, reservedHeight }) => {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const faceSize = Math.min(width - reservedWidth, height - top - bottom - reservedHeight);
  return Math.min(MAX_FACELET_SIZE, Math.max(minFaceletSize, Math.floor(faceSize / 3)));
};

/** The selected face and the palette, which flanks it on a short screen. */
const FaceEditor = ({ facelets, face, highlightedIndexes, onPaint }) => {
  const [selectedColor, setSelectedColor] = useState(FACES[0]);
  const triggerHaptic = useHaptics();
  const isCompact = useIsCompact();
  const layout = isCompact ? COMPACT_LAYOUT : REGULAR_LAYOUT;
  const faceletSize = useFaceletSize(layout);

  const paintFacelet = (faceletIndex) => {
    triggerHaptic('selection');
    onPaint(faceletIndex, selectedColor);
  };

  const paletteProps = {
    facelets,
    swatchSize: layout.swatchSize,
    selectedColor,
    onSelect: setSelectedColor,
  };
  const grid = (
    <FaceGrid
      facelets={facelets}
      face={face}
      faceletSize={faceletSize}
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
