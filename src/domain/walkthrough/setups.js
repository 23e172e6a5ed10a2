// A setup is what may precede a rule: at most one U turn and one y rotation.
import { parseSequence } from '../../cube/notation';

const combineSetups = (firstSetups, secondSetups) =>
  firstSetups.flatMap((first) => secondSetups.map((second) => [...first, ...second]));

export const TOP_SETUPS = ['', 'U', "U'", 'U2'].map(parseSequence);
export const ROTATION_SETUPS = ['', 'y', "y'", 'y2'].map(parseSequence);
export const TOP_THEN_ROTATION_SETUPS = combineSetups(TOP_SETUPS, ROTATION_SETUPS);
export const ROTATION_THEN_TOP_SETUPS = combineSetups(ROTATION_SETUPS, TOP_SETUPS);
