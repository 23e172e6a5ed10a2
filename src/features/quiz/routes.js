export const QUIZ_ROUTES = [];
