import { ACCOUNT_OWNERSHIP, STORE_PURCHASE } from '../../../../test/premiumServices';
import { PremiumError } from '../../../domain/PremiumError';
import { purchasePremium, restorePremium } from '../purchaseOperations';
import { createSignedInContext, createSignedOutContext, isPremium } from './createPremiumContext';

let context;

beforeEach(async () => {
  context = await createSignedInContext();
});

describe('purchasePremium', () => {
  it('posts the receipt with the session token', async () => {
    await purchasePremium(context);
    expect(context.api.verifyReceipt).toHaveBeenCalledWith('token-1', STORE_PURCHASE);
  });

  it('finishes the store transaction once the server has accepted the receipt', async () => {
    await purchasePremium(context);
    expect(context.billing.finishPurchase).toHaveBeenCalledWith(STORE_PURCHASE.orderRef);
  });

  it('blocks checkout when nobody is signed in', async () => {
    context = createSignedOutContext();
    await expect(purchasePremium(context)).rejects.toMatchObject({ code: 'unauthorized' });
    expect(context.billing.purchase).not.toHaveBeenCalled();
  });

  it('blocks checkout when the server is unreachable', async () => {
    context.api.getHealth.mockRejectedValue(new PremiumError('offline'));
    await expect(purchasePremium(context)).rejects.toMatchObject({ code: 'offline' });
    expect(context.billing.purchase).not.toHaveBeenCalled();
  });

  it("blocks checkout when the server lacks the device's store", async () => {
    context.api.getHealth.mockResolvedValue({ stores: ['google'] });
    await expect(purchasePremium(context)).rejects.toMatchObject({ code: 'checkoutUnavailable' });
    expect(context.billing.purchase).not.toHaveBeenCalled();
  });

  it('does not charge an account that already owns premium', async () => {
    context.api.getEntitlement.mockResolvedValue(ACCOUNT_OWNERSHIP);
    await purchasePremium(context);
    expect(context.billing.purchase).not.toHaveBeenCalled();
    expect(isPremium(context)).toBe(true);
  });

  it('grants premium when the paid receipt does not reach the server', async () => {
    context.api.verifyReceipt.mockRejectedValue(new PremiumError('offline'));
    await purchasePremium(context);
    expect(isPremium(context)).toBe(true);
  });

  it('leaves the store transaction open when the receipt does not reach the server', async () => {
    context.api.verifyReceipt.mockRejectedValue(new PremiumError('offline'));
    await purchasePremium(context);
    expect(context.billing.finishPurchase).not.toHaveBeenCalled();
  });

  it.each(['cancelled', 'pending', 'failed'])(
    'grants nothing when checkout is %s',
    async (code) => {
      context.billing.purchase.mockRejectedValue(new PremiumError(code));
      await expect(purchasePremium(context)).rejects.toMatchObject({ code });
      expect(isPremium(context)).toBe(false);
    },
  );
});

describe('restorePremium', () => {
  it('grants premium that the account owns', async () => {
    context.api.getEntitlement.mockResolvedValue(ACCOUNT_OWNERSHIP);
    await restorePremium(context);
    expect(isPremium(context)).toBe(true);
  });

  it('posts a purchase that only the store reports', async () => {
    context.billing.restore.mockResolvedValue(STORE_PURCHASE);
    await restorePremium(context);
    expect(context.api.verifyReceipt).toHaveBeenCalledWith('token-1', STORE_PURCHASE);
  });

  it('grants a store purchase while the server is unreachable', async () => {
    context.api.getEntitlement.mockRejectedValue(new PremiumError('offline'));
    context.api.verifyReceipt.mockRejectedValue(new PremiumError('offline'));
    context.billing.restore.mockResolvedValue(STORE_PURCHASE);
    await restorePremium(context);
    expect(isPremium(context)).toBe(true);
  });

  it('rejects with noPurchase when both sources report none', async () => {
    await expect(restorePremium(context)).rejects.toMatchObject({ code: 'noPurchase' });
  });

  it('rejects with offline when the server is unreachable and the store reports none', async () => {
    context.api.getEntitlement.mockRejectedValue(new PremiumError('offline'));
    await expect(restorePremium(context)).rejects.toMatchObject({ code: 'offline' });
  });
});
