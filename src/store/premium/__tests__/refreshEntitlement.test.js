import { millisecondsInDay } from 'date-fns/constants';
import { ACCOUNT_OWNERSHIP, STORE_PURCHASE } from '../../../../test/premiumServices';
import { NO_PURCHASE } from '../../../domain/entitlement';
import { PremiumError } from '../../../domain/PremiumError';
import { signOut } from '../accountOperations';
import { getCachedEntitlement } from '../entitlementActions';
import { refreshEntitlement } from '../purchaseOperations';
import { createSignedInContext, isPremium } from './createPremiumContext';

let context;

const refreshAfterDays = (dayCount) => {
  jest.advanceTimersByTime(dayCount * millisecondsInDay);
  return refreshEntitlement(context);
};

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-03-01T12:00:00Z') });
  context = await createSignedInContext();
});

afterEach(() => jest.useRealTimers());

describe('with premium from the account', () => {
  beforeEach(async () => {
    context.api.getEntitlement.mockResolvedValue(ACCOUNT_OWNERSHIP);
    await refreshEntitlement(context);
  });

  it.each(['offline', 'unauthorized'])('keeps the cache for 30 days after %s', async (code) => {
    context.api.getEntitlement.mockRejectedValue(new PremiumError(code));
    await refreshAfterDays(30);
    expect(isPremium(context)).toBe(true);
  });

  it('ends premium after 31 days without verification', async () => {
    context.api.getEntitlement.mockRejectedValue(new PremiumError('offline'));
    await refreshAfterDays(31);
    expect(isPremium(context)).toBe(false);
  });

  it('renews an expired cache when the server answers', async () => {
    await refreshAfterDays(90);
    expect(isPremium(context)).toBe(true);
  });

  it('ends premium when the server reports none', async () => {
    context.api.getEntitlement.mockResolvedValue(NO_PURCHASE);
    await refreshEntitlement(context);
    expect(isPremium(context)).toBe(false);
  });

  it('clears userId and keeps email when the token has expired', async () => {
    context.api.getEntitlement.mockRejectedValue(new PremiumError('unauthorized'));
    await refreshEntitlement(context);
    expect(getCachedEntitlement(context.store)).toMatchObject({
      userId: null,
      email: 'ann@example.com',
    });
  });

  it('discards a response that arrives after sign-out', async () => {
    context.api.getEntitlement.mockImplementation(async () => {
      await signOut(context);
      return ACCOUNT_OWNERSHIP;
    });
    await refreshEntitlement(context);
    expect(isPremium(context)).toBe(false);
  });
});

describe("with a purchase in the device's store", () => {
  beforeEach(() => context.billing.getOwnership.mockResolvedValue(STORE_PURCHASE));

  it('grants premium without the server', async () => {
    context.api.getEntitlement.mockRejectedValue(new PremiumError('offline'));
    context.api.verifyReceipt.mockRejectedValue(new PremiumError('offline'));
    await refreshEntitlement(context);
    expect(isPremium(context)).toBe(true);
  });

  it('posts the receipt again after a failure', async () => {
    context.api.verifyReceipt.mockRejectedValueOnce(new PremiumError('offline'));
    await refreshEntitlement(context);
    await refreshEntitlement(context);
    expect(context.api.verifyReceipt).toHaveBeenCalledTimes(2);
  });

  it('does not post an accepted receipt again', async () => {
    await refreshEntitlement(context);
    await refreshEntitlement(context);
    expect(context.api.verifyReceipt).toHaveBeenCalledTimes(1);
  });
});
