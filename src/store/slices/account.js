import { FREE_STORED_SOLVE_COUNT } from '../../domain/freeTier';
import { INITIAL_STATE } from '../initialState';
import { countStoredSolves } from './solves';

export const ACCOUNT_REDUCERS = {
  settingsChanged: ({ profile }, { settings }) => ({ profile: { ...profile, ...settings } }),

  entitlementChanged: (state, action) => {
    const entitlement = { ...state.entitlement, ...action.entitlement };
    const hasHeldPremium = state.entitlement.hasHeldPremium || entitlement.premium;
    return { entitlement: { ...entitlement, hasHeldPremium } };
  },

  dataReset: ({ entitlement }) => ({ ...INITIAL_STATE, entitlement }),

  backupRestored: ({ entitlement }, { state }) => {
    const hasRestoredLargeBackup = countStoredSolves(state.solves) > FREE_STORED_SOLVE_COUNT;
    return { ...state, entitlement, timer: { ...state.timer, hasRestoredLargeBackup } };
  },
};
