import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { NO_PURCHASE } from '../src/domain/entitlement';
import { PremiumError } from '../src/domain/PremiumError';

const STORE = 'apple';
// A store remembers a purchase across app launches.
const ORDER_REF_KEY = 'fakeBilling.orderRef';

export const CHECKOUT_OUTCOMES = [
  { outcome: 'success', label: 'Succeed' },
  { outcome: 'pending', label: 'Stay pending' },
  { outcome: 'failed', label: 'Fail' },
  { outcome: 'cancelled', label: 'Cancel' },
];

/** A Billing whose checkout ends with the outcome that `chooseOutcome()` resolves to. */
export const createFakeBilling = (chooseOutcome) => {
  const getOwnership = async () => {
    const orderRef = await AsyncStorage.getItem(ORDER_REF_KEY);
    return orderRef
      ? { premium: true, orderRef, store: STORE, receipt: `dev-receipt:${orderRef}` }
      : NO_PURCHASE;
  };

  const purchaseProduct = async () => {
    const outcome = await chooseOutcome();
    if (outcome !== 'success') {
      throw new PremiumError(outcome);
    }
    await AsyncStorage.setItem(ORDER_REF_KEY, randomUUID());
    return getOwnership();
  };

  return {
    store: STORE,
    getProduct: async () => ({ ...(await getOwnership()), displayPrice: '$4.99' }),
    getOwnership,
    purchase: purchaseProduct,
    restore: getOwnership,
    finishPurchase: async () => {},
    addOwnershipListener: () => ({ remove: () => {} }),
  };
};
