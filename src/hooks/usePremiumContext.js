import { useMemo } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { useStore } from '../contexts/StoreContext';

/** Returns the `context` argument of the operations in store/premium/. */
export const usePremiumContext = () => {
  const store = useStore();
  const { api, billing, tokenStore } = useServices();

  return useMemo(() => ({ store, api, billing, tokenStore }), [store, api, billing, tokenStore]);
};
