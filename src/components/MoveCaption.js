import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { describeMove } from '../utils/moveDescriptions';
import { tw } from '../utils/tw';
import AppText from './AppText';

const describeCurrentMove = ({ moves, currentMoveIndex, direction }) => {
  if (currentMoveIndex < 0) return 'Starting position';
  const description = describeMove(moves[currentMoveIndex]);
  return direction < 0 ? `Undo: ${description}` : description;
};

/**
 * The current move in words, and the step counter. Screen readers hear every turn, also when
 * `isNotationHidden`, since speech replaces the animation for them. `spokenNote` joins that
 * announcement, because on iOS a second one would interrupt it.
 */
const MoveCaption = ({ playback, spokenNote, isLarge, isNotationHidden }) => {
  const description = describeCurrentMove(playback);
  const stepNumber = playback.currentMoveIndex + 1;
  useAnnouncement(playback.turn ? [description, `Step ${stepNumber}`, spokenNote] : []);

  return (
    <View style={isLarge && tw`items-center`}>
      <AppText variant="overline" color="muted">
        Step {stepNumber}/{playback.moveCount}
      </AppText>
      {!isNotationHidden && (
        <AppText variant={isLarge ? 'heading' : 'label'} numberOfLines={1} adjustsFontSizeToFit>
          {description}
        </AppText>
      )}
    </View>
  );
};

export default MoveCaption;
