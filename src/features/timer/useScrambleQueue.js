import { useEffect, useState } from 'react';
import { useSelector } from '../../contexts/StoreContext';
import { useToast } from '../../contexts/ToastContext';
import { generateMoveScramble } from '../../cube/scramble';
import { useCubeSolver } from '../../hooks/useCubeSolver';
import { selectSettings } from '../../store/selectors';

// The scramble on screen and the one after it.
const QUEUE_LENGTH = 2;
const FALLBACK_TOAST = {
  tone: 'danger',
  message: 'Could not prepare a random-state scramble. Using 20 random moves instead.',
};

const createMoveScramble = () => generateMoveScramble(Math.random);

const selectIsRandomState = (state) => selectSettings(state).randomStateScrambles;

/**
 * Returns `{ scramble, advanceScramble }`. Random-state scrambles need a search, which runs ahead of
 * time and never while `isPaused`; `scramble` is null until one is ready.
 */
export const useScrambleQueue = ({ isPaused }) => {
  const isRandomState = useSelector(selectIsRandomState);
  const { generateStateScramble } = useCubeSolver();
  const showToast = useToast();
  const [moveScramble, setMoveScramble] = useState(createMoveScramble);
  const [stateScrambles, setStateScrambles] = useState([]);

  useEffect(() => {
    if (!isRandomState || isPaused || stateScrambles.length >= QUEUE_LENGTH) return undefined;

    const controller = new AbortController();
    const enqueueScramble = (scramble) => setStateScrambles((queue) => [...queue, scramble]);
    generateStateScramble(controller.signal).then(
      ({ scramble }) => enqueueScramble(scramble),
      () => {
        if (controller.signal.aborted) return;
        showToast(FALLBACK_TOAST);
        enqueueScramble(createMoveScramble());
      },
    );
    return () => controller.abort();
  }, [isRandomState, isPaused, stateScrambles, generateStateScramble, showToast]);

  return isRandomState
    ? {
        scramble: stateScrambles[0] ?? null,
        advanceScramble: () => setStateScrambles((queue) => queue.slice(1)),
      }
    : { scramble: moveScramble, advanceScramble: () => setMoveScramble(createMoveScramble()) };
};
