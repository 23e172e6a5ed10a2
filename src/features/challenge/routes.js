export const CHALLENGE_ROUTES = [];
