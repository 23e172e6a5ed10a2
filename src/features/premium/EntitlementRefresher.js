import { useEffect } from 'react';
import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import { usePremiumContext } from '../../hooks/usePremiumContext';
import { refreshEntitlement } from '../../store/premium/purchaseOperations';

/** Refreshes the entitlement on launch, on foreground and when the store reports a change. */
const EntitlementRefresher = () => {
  const context = usePremiumContext();

  useEffect(() => {
    refreshEntitlement(context);
    const subscription = context.billing.addOwnershipListener(() => refreshEntitlement(context));
    return () => subscription.remove();
  }, [context]);
  useForegroundEffect(() => refreshEntitlement(context));

  return null;
};

export default EntitlementRefresher;
