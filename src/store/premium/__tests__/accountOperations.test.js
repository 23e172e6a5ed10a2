import { ACCOUNT_OWNERSHIP } from '../../../../test/premiumServices';
import { PremiumError } from '../../../domain/PremiumError';
import { deleteAccount, signOut } from '../accountOperations';
import { getCachedEntitlement } from '../entitlementActions';
import { purchasePremium, restorePremium } from '../purchaseOperations';
import { createSignedInContext, isPremium } from './createPremiumContext';

let context;

beforeEach(async () => {
  context = await createSignedInContext();
});

it('keeps the session token out of the persisted state', () => {
  expect(JSON.stringify(context.store.getState())).not.toContain('token-1');
});

describe.each([
  ['signOut', signOut],
  ['deleteAccount', deleteAccount],
])('%s', (_, endSession) => {
  it('deletes the token', async () => {
    await endSession(context);
    expect(await context.tokenStore.getToken()).toBeNull();
  });

  it('ends premium that only the account owns', async () => {
    context.api.getEntitlement.mockResolvedValue(ACCOUNT_OWNERSHIP);
    await restorePremium(context);
    await endSession(context);
    expect(isPremium(context)).toBe(false);
  });

  it("keeps premium that the device's store owns", async () => {
    await purchasePremium(context);
    await endSession(context);
    expect(isPremium(context)).toBe(true);
  });
});

it('signs out while the server is unreachable', async () => {
  context.api.signOut.mockRejectedValue(new PremiumError('offline'));
  await signOut(context);
  expect(getCachedEntitlement(context.store).userId).toBeNull();
});

it('stays signed in when account deletion fails', async () => {
  context.api.deleteAccount.mockRejectedValue(new PremiumError('offline'));
  await expect(deleteAccount(context)).rejects.toMatchObject({ code: 'offline' });
  expect(getCachedEntitlement(context.store).userId).toBe('user-1');
});
