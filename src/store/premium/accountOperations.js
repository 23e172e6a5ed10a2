// Every operation takes `context`: the store and the `api`, `billing` and `tokenStore` services.
import { NO_PURCHASE } from '../../domain/entitlement';
import { ignorePremiumError, PremiumError } from '../../domain/PremiumError';
import { getCachedEntitlement, recordOwnership, updateEntitlement } from './entitlementActions';

/**
 * Resolves to `sendRequest(token)`. Rejects with code `unauthorized` when nobody is signed in, the
 * user changed during the request, or the token has expired. Expiry keeps the cached premium.
 */
export const sendAuthorizedRequest = async ({ store, tokenStore }, sendRequest) => {
  const { userId } = getCachedEntitlement(store);
  const isSameUser = () => getCachedEntitlement(store).userId === userId;
  if (!userId) {
    throw new PremiumError('unauthorized');
  }
  const response = await sendRequest(await tokenStore.getToken()).catch((error) => {
    if (error.code === 'unauthorized' && isSameUser()) {
      updateEntitlement(store, { userId: null });
    }
    throw error;
  });
  if (!isSameUser()) {
    throw new PremiumError('unauthorized');
  }
  return response;
};

const clearAccount = async ({ store, tokenStore }) => {
  await tokenStore.deleteToken();
  recordOwnership(store, 'account', NO_PURCHASE);
  updateEntitlement(store, { userId: null, email: null });
};

export const requestSignInCode = ({ api }, email) => api.requestCode(email);

export const signIn = async ({ store, api, tokenStore }, email, code) => {
  const { token, userId } = await api.verifyCode(email, code);
  await tokenStore.setToken(token);
  updateEntitlement(store, { userId, email });
};

/** Works offline: a session that the server is not told about expires by itself. */
export const signOut = async (context) => {
  const token = await context.tokenStore.getToken();
  await clearAccount(context);
  await context.api.signOut(token).catch(ignorePremiumError);
};

export const deleteAccount = async (context) => {
  await sendAuthorizedRequest(context, context.api.deleteAccount);
  await clearAccount(context);
  updateEntitlement(context.store, { submittedOrderRef: null });
};
