import { joinChunks, splitIntoChunks } from '../chunkedList';
import { createTimerSession } from '../initialState';

export const getTimerSession = (timer, sessionId) =>
  timer.sessions.find((session) => session.id === sessionId);

export const updateTimerSession = (timer, sessionId, fields) => ({
  ...timer,
  sessions: timer.sessions.map((session) =>
    session.id === sessionId ? { ...session, ...fields } : session,
  ),
});

const addTimerSession = ({ timer, solves }, id, name) => ({
  timer: { ...timer, sessions: [...timer.sessions, createTimerSession(id, name)] },
  solves: { ...solves, [id]: [] },
});

/** Merges two arrays of solves that are each ordered oldest first. */
const mergeByDate = (storedSolves, importedSolves) => {
  const merged = [];
  let storedIndex = 0;
  importedSolves.forEach((solve) => {
    while (
      storedIndex < storedSolves.length &&
      storedSolves[storedIndex].createdAt <= solve.createdAt
    ) {
      merged.push(storedSolves[storedIndex]);
      storedIndex += 1;
    }
    merged.push(solve);
  });
  return merged.concat(storedSolves.slice(storedIndex));
};

const importSession = (state, { id, name, solves: importedSolves }) => {
  const isNewSession = !getTimerSession(state.timer, id);
  const { timer, solves } = isNewSession ? addTimerSession(state, id, name) : state;
  const mergedSolves = mergeByDate(joinChunks(solves[id]), importedSolves);
  return { timer, solves: { ...solves, [id]: splitIntoChunks(mergedSolves) } };
};

export const TIMER_SESSION_REDUCERS = {
  timerSessionCreated: (state, { id, name }) => {
    const { timer, solves } = addTimerSession(state, id, name);
    return { timer: { ...timer, activeSessionId: id }, solves };
  },

  timerSessionRenamed: ({ timer }, { sessionId, name }) => ({
    timer: updateTimerSession(timer, sessionId, { name }),
  }),

  timerSessionSelected: ({ timer }, { sessionId }) =>
    getTimerSession(timer, sessionId) ? { timer: { ...timer, activeSessionId: sessionId } } : {},

  timerSessionDeleted: ({ timer, solves }, { sessionId }) => {
    const sessions = timer.sessions.filter((session) => session.id !== sessionId);
    if (sessions.length === 0) return {};

    const activeSessionId =
      timer.activeSessionId === sessionId ? sessions[0].id : timer.activeSessionId;
    return {
      timer: { ...timer, sessions, activeSessionId },
      solves: Object.fromEntries(sessions.map(({ id }) => [id, solves[id]])),
    };
  },

  solvesImported: ({ timer, solves }, { sessions }) =>
    sessions.reduce(importSession, { timer, solves }),
};
