import { planWrite } from '../src/store/persistence/createStateWriter';
import { buildState } from './buildState';

/** Returns the `[key, value]` pairs that storage holds after `actions`; see buildState. */
export const buildStoredPairs = (actions) => planWrite(buildState(actions), new Map(), 1).newPairs;
