import { useState } from 'react';
import { Keyboard } from 'react-native';
import SheetLayout from '../../components/SheetLayout';
import { useSelector } from '../../contexts/StoreContext';
import { selectEntitlement } from '../../store/selectors';
import CodeForm from './CodeForm';
import EmailForm from './EmailForm';

/** A press on the scrim keeps the sheet open, since closing it discards the typed address. */
const SignInSheet = ({ onSignedIn, onClose }) => {
  const { email: previousEmail } = useSelector(selectEntitlement);
  const [email, setEmail] = useState(previousEmail ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  const handleCodeSent = (recipient) => {
    setEmail(recipient);
    setIsCodeSent(true);
  };

  return (
    <SheetLayout title="Sign in" onClose={onClose} onScrimPress={() => Keyboard.dismiss()}>
      {isCodeSent ? (
        <CodeForm
          email={email}
          onSignedIn={onSignedIn}
          onChangeEmail={() => setIsCodeSent(false)}
        />
      ) : (
        <EmailForm initialEmail={email} onCodeSent={handleCodeSent} />
      )}
    </SheetLayout>
  );
};

export default SignInSheet;
