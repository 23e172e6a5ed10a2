import EmptyState from '../../components/EmptyState';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useKeepAwakeWhileFocused } from '../../hooks/useKeepAwakeWhileFocused';
import { tw } from '../../utils/tw';
import ScrambleSummary from './ScrambleSummary';
import WalkthroughPlayer from './WalkthroughPlayer';

/** `scramble` and its `timeline`. `emptyTitle` shows when that needs no move. */
const ScramblePlayer = ({ scramble, timeline, emptyTitle, finishMessage }) => {
  useKeepAwakeWhileFocused();
  const isCompact = useIsCompact();

  if (!timeline) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="This scramble can’t be read"
        message="It is not 3×3 notation. Go back and pick another solve."
      />
    );
  }
  if (timeline.steps.length === 0) {
    return (
      <EmptyState
        icon="check-bold"
        title={emptyTitle}
        message="There are no moves to show. Go back and pick another solve."
      />
    );
  }
  return (
    <>
      <ScrambleSummary scramble={scramble} isCaptionHidden={isCompact} style={tw`mx-4 mt-1`} />
      <WalkthroughPlayer timeline={timeline} finishMessage={finishMessage} />
    </>
  );
};

export default ScramblePlayer;
