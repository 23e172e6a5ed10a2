import { describeSequence } from '../utils/moveDescriptions';
import AppText from './AppText';

export const SCRAMBLE_ORIENTATION_TEXT = 'White top, green front';

/** Notation that a screen reader speaks in words. `scramble` must be valid notation. */
const ScrambleText = ({ scramble, ...textProps }) => (
  <AppText variant="mono" aria-label={`Scramble: ${describeSequence(scramble)}`} {...textProps}>
    {scramble}
  </AppText>
);

export default ScrambleText;
