export const ALGORITHMS_ROUTES = [];
