import { View } from 'react-native';
import { tw } from '../utils/tw';
import Card from './Card';
import IconButton from './IconButton';
import MoveCaption from './MoveCaption';
import SpeedSlider, { SpeedLabel } from './SpeedSlider';

const TransportButtons = ({ playback, buttonStyle }) => {
  const { isPlaying, restingIndex, moveCount, queueStep } = playback;

  return (
    <>
      <IconButton
        icon="replay"
        label="Replay"
        disabled={moveCount === 0}
        onPress={playback.restartPlayback}
        style={buttonStyle}
      />
      <IconButton
        icon="skip-previous"
        label="Previous move"
        disabled={restingIndex === 0}
        onPress={() => queueStep(-1)}
        style={buttonStyle}
      />
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? 'Pause' : 'Play'}
        color="background"
        disabled={moveCount === 0}
        onPress={isPlaying ? playback.pausePlayback : playback.startPlayback}
        style={[buttonStyle, tw`bg-primary`]}
      />
      <IconButton
        icon="skip-next"
        label="Next move"
        disabled={restingIndex === moveCount}
        onPress={() => queueStep(1)}
        style={buttonStyle}
      />
    </>
  );
};

/** The caption, the transport buttons and the speed slider; `isLarge` gives each its own row. */
const PlaybackControls = ({ playback, spokenNote, isLarge = false, isNotationHidden = false }) => {
  const { speed, setSpeed } = playback;
  const caption = (
    <MoveCaption
      playback={playback}
      spokenNote={spokenNote}
      isLarge={isLarge}
      isNotationHidden={isNotationHidden}
    />
  );

  return isLarge ? (
    <Card style={tw`px-3 pb-1 pt-3`}>
      {caption}
      <View style={tw`mb-1 mt-3 flex-row gap-2`}>
        <TransportButtons playback={playback} buttonStyle={tw`h-14 flex-1 bg-raised`} />
      </View>
      <SpeedSlider value={speed} onChange={setSpeed} />
    </Card>
  ) : (
    <Card style={tw`gap-1 p-1.5`}>
      <View style={tw`px-1.5`}>
        {caption}
        <SpeedLabel value={speed} style={tw`absolute right-1.5 top-0`} />
      </View>
      <View style={tw`flex-row`}>
        <TransportButtons playback={playback} />
        <SpeedSlider value={speed} onChange={setSpeed} isLabelHidden style={tw`mx-1.5 flex-1`} />
      </View>
    </Card>
  );
};

export default PlaybackControls;
