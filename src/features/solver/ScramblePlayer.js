import { useMemo } from 'react';
import EmptyState from '../../components/EmptyState';
import ScrambleText from '../../components/ScrambleText';
import { getScrambleFacelets } from '../../domain/scrambleFacelets';
import { buildTimeline } from '../../domain/walkthrough/timeline';
import { useKeepAwakeWhileFocused } from '../../hooks/useKeepAwakeWhileFocused';
import { tw } from '../../utils/tw';
import WalkthroughPlayer from './WalkthroughPlayer';

/** `scramble` and its walkthrough in `methodId`. `emptyTitle` shows when that needs no move. */
const ScramblePlayer = ({ scramble, methodId, emptyTitle, finishMessage }) => {
  useKeepAwakeWhileFocused();
  const timeline = useMemo(() => {
    const facelets = getScrambleFacelets(scramble);
    return facelets && buildTimeline(facelets, methodId);
  }, [scramble, methodId]);

  if (!timeline) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="This scramble can't be read"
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
      <ScrambleText
        scramble={scramble}
        style={tw`px-4 pb-1 text-[13px] leading-[18px] text-muted`}
      />
      <WalkthroughPlayer timeline={timeline} finishMessage={finishMessage} />
    </>
  );
};

export default ScramblePlayer;
