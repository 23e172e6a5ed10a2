import { View } from 'react-native';
import { usePlayback } from '../hooks/usePlayback';
import { tw } from '../utils/tw';
import CubeViewer from './CubeViewer';
import MoveList from './MoveList';
import PlaybackControls from './PlaybackControls';

const LARGE_MOVE_ROW_COUNT = 3;

/**
 * Plays `moves` from `startFacelets` and fills its parent. It takes the options of usePlayback and
 * the `view` of CubeViewer. `isLarge` suits a parent at least 560 points high.
 */
const CubePlayer = ({
  view,
  isLarge = false,
  moveRowCount = isLarge ? LARGE_MOVE_ROW_COUNT : 1,
  isNotationHidden = false,
  ...playbackOptions
}) => {
  const playback = usePlayback(playbackOptions);

  return (
    <View style={tw`flex-1 gap-1.5`}>
      {!isNotationHidden && <MoveList playback={playback} rowCount={moveRowCount} />}
      <CubeViewer facelets={playback.facelets} turn={playback.turn} view={view} />
      <PlaybackControls playback={playback} isLarge={isLarge} isNotationHidden={isNotationHidden} />
    </View>
  );
};

export default CubePlayer;
