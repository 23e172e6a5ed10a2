import { NO_PURCHASE } from '../src/domain/entitlement';

export const ACCOUNT_OWNERSHIP = { premium: true, orderRef: 'order-1' };
export const STORE_PURCHASE = { ...ACCOUNT_OWNERSHIP, store: 'apple', receipt: 'receipt-1' };

const createMemoryTokenStore = () => {
  let storedToken = null;
  return {
    getToken: async () => storedToken,
    setToken: async (token) => {
      storedToken = token;
    },
    deleteToken: async () => {
      storedToken = null;
    },
  };
};

/** Mocks for a user who owns nothing and whose every request and checkout succeeds. */
export const createPremiumServices = () => ({
  tokenStore: createMemoryTokenStore(),
  api: {
    getHealth: jest.fn(async () => ({ stores: ['apple', 'google'] })),
    requestCode: jest.fn(async () => null),
    verifyCode: jest.fn(async () => ({ token: 'token-1', userId: 'user-1' })),
    signOut: jest.fn(async () => null),
    deleteAccount: jest.fn(async () => null),
    getEntitlement: jest.fn(async () => NO_PURCHASE),
    verifyReceipt: jest.fn(async () => ACCOUNT_OWNERSHIP),
  },
  billing: {
    store: 'apple',
    getProduct: jest.fn(async () => ({ ...NO_PURCHASE, displayPrice: '€5,49' })),
    getOwnership: jest.fn(async () => NO_PURCHASE),
    purchase: jest.fn(async () => STORE_PURCHASE),
    restore: jest.fn(async () => NO_PURCHASE),
    finishPurchase: jest.fn(async () => {}),
    addOwnershipListener: jest.fn(() => ({ remove: () => {} })),
  },
});
