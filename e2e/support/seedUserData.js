import { buildStoredPairs } from '../../test/buildStoredPairs';

/**
 * Stores the result of `actions` before the first page load; call it before `page.goto`.
 * A reload keeps later changes, so it stands in for a restart of the app.
 */
export const seedUserData = (page, actions) =>
  page.addInitScript((pairs) => {
    if (sessionStorage.getItem('isSeeded')) return;
    sessionStorage.setItem('isSeeded', 'true');
    pairs.forEach(([key, value]) => localStorage.setItem(key, value));
  }, buildStoredPairs(actions));
