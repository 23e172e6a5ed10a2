import { usePremiumContext } from '../../hooks/usePremiumContext';
import { refreshEntitlement } from '../../store/premium/purchaseOperations';
import SignInSheet from './SignInSheet';

const SignInScreen = ({ navigation }) => {
  const context = usePremiumContext();

  const handleSignedIn = () => {
    refreshEntitlement(context);
    // The user can close the sheet while the request is in flight.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };

  return <SignInSheet onSignedIn={handleSignedIn} onClose={() => navigation.goBack()} />;
};

export default SignInScreen;
