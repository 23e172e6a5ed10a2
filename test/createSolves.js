const FIRST_SOLVE_TIMESTAMP_MS = Date.parse('2027-01-04T12:00:00Z');
const DNF_TIME_MS = 20_000;

export const DNF = Infinity;

/** Builds timer solves, oldest first and a minute apart, from times in seconds or `DNF`. */
export const createSolves = (timesInSeconds) =>
  timesInSeconds.map((seconds, index) => ({
    id: `solve-${index}`,
    timeMs: seconds === DNF ? DNF_TIME_MS : Math.round(seconds * 1000),
    penalty: seconds === DNF ? 'dnf' : 'none',
    scramble: "R U R' U'",
    createdAt: new Date(FIRST_SOLVE_TIMESTAMP_MS + index * 60_000).toISOString(),
    source: 'timer',
  }));
