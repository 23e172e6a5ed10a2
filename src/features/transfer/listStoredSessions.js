import { joinChunks } from '../../store/chunkedList';

/** Returns `[{ id, name, solves }]` with every stored solve, also those that the free tier hides. */
export const listStoredSessions = ({ timer, solves }) =>
  timer.sessions.map(({ id, name }) => ({ id, name, solves: joinChunks(solves[id]) }));
