import { useEffect, useMemo } from 'react';
import { View } from 'react-native';
import CubeViewer from '../../components/CubeViewer';
import MoveList from '../../components/MoveList';
import PlaybackControls from '../../components/PlaybackControls';
import { parseSequence } from '../../cube/notation';
import { usePlayback } from '../../hooks/usePlayback';
import { getSpokenText } from '../../utils/inlineNotation';
import { tw } from '../../utils/tw';
import SubstepNarration from './SubstepNarration';
import { findStartingCue, getDimmedStartFacelets } from './substeps';

/** All pages of a lesson share `selectedSpeed`; null selects the default from Settings. */
const SubstepPlayer = ({ substep, minHeight, isActive, selectedSpeed, onSpeedChange }) => {
  const startFacelets = useMemo(() => getDimmedStartFacelets(substep), [substep]);
  const moves = useMemo(() => parseSequence(substep.moves), [substep]);
  const { setSpeed, ...playback } = usePlayback({ startFacelets, moves, isActive });
  const startingCue = findStartingCue(substep, playback.currentMoveIndex);

  useEffect(() => {
    setSpeed(selectedSpeed);
  }, [setSpeed, selectedSpeed]);

  return (
    <View style={[tw`gap-1.5`, { minHeight }]}>
      <SubstepNarration substep={substep} moveIndex={playback.currentMoveIndex} />
      <MoveList playback={playback} />
      <View style={tw`h-36 grow`}>
        <CubeViewer facelets={playback.facelets} turn={playback.turn} view={substep.view} />
      </View>
      <PlaybackControls
        playback={{ ...playback, setSpeed: onSpeedChange }}
        spokenNote={startingCue && getSpokenText(startingCue.text)}
      />
    </View>
  );
};

export default SubstepPlayer;
