import { useEffect, useEffectEvent, useRef } from 'react';
import { useIsPremium } from '../../hooks/useIsPremium';
import { usePremiumOperation } from '../../hooks/usePremiumOperation';
import { restorePremium } from '../../store/premium/purchaseOperations';
import OfferSheet from './OfferSheet';
import SignInSheet from './SignInSheet';
import UnlockedSheet from './UnlockedSheet';

/** Route parameters: `reason` names the limit that was reached; `shouldRestore` starts a restore. */
const UpgradeScreen = ({ navigation, route }) => {
  const { reason, shouldRestore } = route.params ?? {};
  const isPremium = useIsPremium();
  const { runOperation, activeOperation, errorCode } = usePremiumOperation();
  const lastOperationRef = useRef(null);

  const closeSheet = () => navigation.goBack();

  const startOperation = (operation) => {
    lastOperationRef.current = operation;
    runOperation(operation, { isCanceled: () => !navigation.isFocused() });
  };

  const startRestore = useEffectEvent(() => startOperation(restorePremium));
  useEffect(() => {
    if (shouldRestore) {
      startRestore();
    }
  }, [shouldRestore]);

  if (isPremium) {
    return <UnlockedSheet onClose={closeSheet} />;
  }
  if (errorCode === 'unauthorized') {
    return (
      <SignInSheet
        onSignedIn={() => startOperation(lastOperationRef.current)}
        onClose={closeSheet}
      />
    );
  }
  return (
    <OfferSheet
      reason={reason}
      activeOperation={activeOperation}
      errorCode={errorCode}
      onStartOperation={startOperation}
      onClose={closeSheet}
    />
  );
};

export default UpgradeScreen;
