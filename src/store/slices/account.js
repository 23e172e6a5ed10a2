import { INITIAL_STATE } from '../initialState';
import { protectLargeHistory } from './solves';

export const ACCOUNT_REDUCERS = {
  settingsChanged: ({ profile }, { settings }) => ({ profile: { ...profile, ...settings } }),

  entitlementChanged: (state, action) => {
    const entitlement = { ...state.entitlement, ...action.entitlement };
    const hasHeldPremium = state.entitlement.hasHeldPremium || entitlement.premium;
    return { entitlement: { ...entitlement, hasHeldPremium } };
  },

  dataReset: ({ entitlement }) => ({ ...INITIAL_STATE, entitlement }),

  backupRestored: ({ entitlement }, { state }) => protectLargeHistory({ ...state, entitlement }),
};
