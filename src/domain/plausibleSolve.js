const MIN_PLAUSIBLE_SOLVE_MS = 3000;

/** False for a time so short that it must be an accidental stop. */
export const isPlausibleSolve = ({ timeMs }) => timeMs >= MIN_PLAUSIBLE_SOLVE_MS;
