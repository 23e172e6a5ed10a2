import { applyOwnership } from '../../domain/entitlement';
import { selectEntitlement } from '../selectors';

export const getCachedEntitlement = (store) => selectEntitlement(store.getState());

export const updateEntitlement = (store, entitlement) =>
  store.dispatch({ type: 'entitlementChanged', entitlement });

export const recordOwnership = (store, source, ownership) =>
  updateEntitlement(
    store,
    applyOwnership(getCachedEntitlement(store), source, ownership, new Date().toISOString()),
  );
