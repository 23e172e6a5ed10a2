export const PREMIUM_ROUTES = [];
