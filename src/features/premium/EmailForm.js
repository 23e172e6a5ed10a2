import { emailSchema } from '../../../server/src/signInSchemas';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import TextField from '../../components/TextField';
import { requestSignInCode } from '../../store/premium/accountOperations';
import { useSignInForm } from './useSignInForm';

const EmailForm = ({ initialEmail, onCodeSent }) => {
  const { fieldProps, parseField, runOperation, activeOperation } = useSignInForm(
    emailSchema,
    initialEmail,
  );

  const submitEmail = async () => {
    const email = parseField();
    if (email && (await runOperation(requestSignInCode, email))) {
      onCodeSent(email);
    }
  };

  return (
    <>
      <AppText color="muted">
        Your email address lets you restore Premium on any phone. No password needed.
      </AppText>
      <TextField
        label="Email address"
        {...fieldProps}
        onSubmitEditing={submitEmail}
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        autoFocus
      />
      <Button label="Send code" isBusy={activeOperation !== null} onPress={submitEmail} />
    </>
  );
};

export default EmailForm;
