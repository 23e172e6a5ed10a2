// A record is the unit of storage: a whole slice (`profile`), or one chunk of a chunked list
// (`quizAttempts/0`, `solves/<session id>/12`).

import { createTimerSession, INITIAL_STATE } from '../initialState';
import { ITEM_SCHEMAS, SLICE_SCHEMAS } from './schemas';

const CHUNK_NAME_PATTERN = /^(solves\/.+|drillSolves|solverRuns|quizAttempts)\/(\d{1,4})$/;
const SOLVES_PREFIX = 'solves/';
const WHOLE_SLICE_NAMES = Object.keys(SLICE_SCHEMAS);
const LIST_SLICE_NAMES = Object.keys(ITEM_SCHEMAS).filter((sliceName) => sliceName !== 'solves');

export const getSliceName = (recordName) => recordName.split('/')[0];

export const isChunkName = (recordName) => CHUNK_NAME_PATTERN.test(recordName);

export const isRecordName = (name) => WHOLE_SLICE_NAMES.includes(name) || isChunkName(name);

/** Returns a Map from record name to value. A slice that has never changed has no record. */
export const convertStateToRecords = (state) => {
  const records = new Map();
  const addChunks = (listName, chunks) =>
    chunks.forEach((chunk, chunkIndex) => records.set(`${listName}/${chunkIndex}`, chunk));

  for (const name of WHOLE_SLICE_NAMES) {
    if (state[name] !== INITIAL_STATE[name]) records.set(name, state[name]);
  }
  for (const name of LIST_SLICE_NAMES) addChunks(name, state[name]);
  for (const { id } of state.timer.sessions) addChunks(SOLVES_PREFIX + id, state.solves[id]);
  return records;
};

/** Returns a Map from list name to its chunks. A missing chunk becomes an empty one. */
const groupChunks = (records) => {
  const chunksByList = new Map();
  for (const [name, chunk] of records) {
    if (!isChunkName(name)) continue;
    const [, listName, chunkIndex] = CHUNK_NAME_PATTERN.exec(name);
    const chunks = chunksByList.get(listName) ?? [];
    while (chunks.length < Number(chunkIndex)) chunks.push([]);
    chunks[Number(chunkIndex)] = chunk;
    chunksByList.set(listName, chunks);
  }
  return chunksByList;
};

/** Adds a session for each list of solves that lacks one, as after an unreadable `timer` record. */
const addMissingSessions = (timer, listNames) => {
  const missingSessions = listNames
    .filter((listName) => listName.startsWith(SOLVES_PREFIX))
    .map((listName) => listName.slice(SOLVES_PREFIX.length))
    .filter((sessionId) => !timer.sessions.some(({ id }) => id === sessionId))
    .map((sessionId, index) => createTimerSession(sessionId, `Recovered ${index + 1}`));
  if (missingSessions.length === 0) return timer;
  return { ...timer, sessions: [...timer.sessions, ...missingSessions] };
};

export const convertRecordsToState = (records) => {
  const chunksByList = groupChunks(records);
  const getChunks = (listName) => chunksByList.get(listName) ?? [];

  const state = { ...INITIAL_STATE };
  for (const name of WHOLE_SLICE_NAMES) state[name] = records.get(name) ?? INITIAL_STATE[name];
  for (const name of LIST_SLICE_NAMES) state[name] = getChunks(name);
  state.timer = addMissingSessions(state.timer, [...chunksByList.keys()]);
  state.solves = Object.fromEntries(
    state.timer.sessions.map(({ id }) => [id, getChunks(SOLVES_PREFIX + id)]),
  );
  return state;
};
