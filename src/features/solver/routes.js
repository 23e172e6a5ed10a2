export const SOLVER_ROUTES = [];
