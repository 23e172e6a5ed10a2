import { createStoreBilling } from '../storeBilling';

const NATIVE_PURCHASE = { state: 'purchased', orderRef: 'GPA.1', receipt: 'purchase-token' };
const EXPECTED_OWNERSHIP = {
  premium: true,
  orderRef: 'GPA.1',
  store: 'google',
  receipt: 'purchase-token',
};

let nativeModule;
let billing;

beforeEach(() => {
  nativeModule = {
    store: 'google',
    getProduct: jest.fn(async () => ({ displayPrice: '£4.99' })),
    purchase: jest.fn(async () => NATIVE_PURCHASE),
    getPurchases: jest.fn(async () => []),
    syncPurchases: jest.fn(async () => {}),
  };
  billing = createStoreBilling(nativeModule);
});

describe('getProduct', () => {
  it('returns the price of quarterturn_premium', async () => {
    expect(await billing.getProduct()).toEqual({
      premium: false,
      orderRef: null,
      displayPrice: '£4.99',
    });
    expect(nativeModule.getProduct).toHaveBeenCalledWith('quarterturn_premium');
  });

  it('rejects with failed when the store lacks the product', async () => {
    nativeModule.getProduct.mockResolvedValue(null);
    await expect(billing.getProduct()).rejects.toMatchObject({ code: 'failed' });
  });
});

describe('purchase', () => {
  it('returns the store and the receipt', async () => {
    expect(await billing.purchase()).toEqual(EXPECTED_OWNERSHIP);
  });

  it('uses the purchase token as orderRef when the order id is null', async () => {
    nativeModule.purchase.mockResolvedValue({ ...NATIVE_PURCHASE, orderRef: null });
    expect(await billing.purchase()).toMatchObject({ orderRef: 'purchase-token' });
  });

  it('rejects with pending when payment awaits approval', async () => {
    nativeModule.purchase.mockResolvedValue({ state: 'pending' });
    await expect(billing.purchase()).rejects.toMatchObject({ code: 'pending' });
  });

  it('returns the existing purchase on ERR_ALREADY_OWNED', async () => {
    nativeModule.purchase.mockRejectedValue({ code: 'ERR_ALREADY_OWNED' });
    nativeModule.getPurchases.mockResolvedValue([NATIVE_PURCHASE]);
    expect(await billing.purchase()).toEqual(EXPECTED_OWNERSHIP);
  });

  it.each([
    ['ERR_CANCELLED', 'cancelled'],
    ['ERR_NETWORK', 'offline'],
    ['ERR_BILLING', 'failed'],
  ])('maps %s to %s', async (nativeCode, expectedCode) => {
    nativeModule.purchase.mockRejectedValue({ code: nativeCode });
    await expect(billing.purchase()).rejects.toMatchObject({ code: expectedCode });
  });
});

describe('restore', () => {
  it('returns a purchase that appears after synchronizing', async () => {
    nativeModule.syncPurchases.mockImplementation(async () => {
      nativeModule.getPurchases.mockResolvedValue([NATIVE_PURCHASE]);
    });
    expect(await billing.restore()).toEqual(EXPECTED_OWNERSHIP);
  });

  it('does not count a pending purchase', async () => {
    nativeModule.getPurchases.mockResolvedValue([{ state: 'pending' }]);
    expect(await billing.restore()).toMatchObject({ premium: false });
  });
});

it('does not prompt for credentials in getOwnership', async () => {
  await billing.getOwnership();
  expect(nativeModule.syncPurchases).not.toHaveBeenCalled();
});
