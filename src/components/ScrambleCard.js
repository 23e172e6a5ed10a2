import { useState } from 'react';
import { View } from 'react-native';
import { getScrambleFacelets } from '../domain/scrambleFacelets';
import { useIsCompact } from '../hooks/useIsCompact';
import { tw } from '../utils/tw';
import AppText from './AppText';
import BottomSheet from './BottomSheet';
import Button from './Button';
import Card from './Card';
import CubeNet from './CubeNet';
import LoadingState from './LoadingState';
import ScrambleFigure from './ScrambleFigure';
import ScrambleText, { SCRAMBLE_ORIENTATION_TEXT } from './ScrambleText';
import Touchable from './Touchable';

// Larger text would push the timer off a short screen. The enlarged scramble scales in full.
const COMPACT_LAYOUT = {
  netWidth: 100,
  maxFontScale: 1.1,
  textClassNames: 'text-[15px] leading-[21px] tracking-tighter',
};
const REGULAR_LAYOUT = {
  netWidth: 152,
  maxFontScale: 1.3,
  buttonIcon: 'refresh',
  textClassNames: 'text-[19px] leading-[28px] tracking-tight',
};

/** `scramble` is null while one is being prepared. `onNewScramble` is optional. */
const ScrambleCard = ({ scramble, onNewScramble }) => {
  const { netWidth, maxFontScale, buttonIcon, textClassNames } = useIsCompact()
    ? COMPACT_LAYOUT
    : REGULAR_LAYOUT;
  const [isEnlarged, setIsEnlarged] = useState(false);

  if (scramble === null) {
    return (
      <Card style={tw`p-0`}>
        <LoadingState message="Preparing a scramble…" />
      </Card>
    );
  }

  const facelets = getScrambleFacelets(scramble);

  return (
    <Card style={tw`gap-2 p-3`}>
      <ScrambleText
        scramble={scramble}
        maxFontSizeMultiplier={maxFontScale}
        style={tw.style('text-center', textClassNames)}
      />
      <View style={tw`flex-row items-center gap-2`}>
        <Touchable aria-label="Enlarge scramble" onPress={() => setIsEnlarged(true)}>
          <CubeNet facelets={facelets} width={netWidth} />
        </Touchable>
        <View style={tw`flex-1 gap-1.5`}>
          <AppText
            variant="caption"
            color="muted"
            maxFontSizeMultiplier={maxFontScale}
            style={tw`text-center`}
          >
            {SCRAMBLE_ORIENTATION_TEXT}
          </AppText>
          {onNewScramble && (
            <Button
              variant="secondary"
              icon={buttonIcon}
              label="New scramble"
              onPress={onNewScramble}
              style={tw`min-h-11 gap-1.5 px-1`}
            />
          )}
        </View>
      </View>
      {isEnlarged && (
        <BottomSheet title="Scramble" onClose={() => setIsEnlarged(false)}>
          <ScrambleFigure scramble={scramble} facelets={facelets} />
        </BottomSheet>
      )}
    </Card>
  );
};

export default ScrambleCard;
