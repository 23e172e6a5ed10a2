import { useState } from 'react';
import { emailSchema } from '../../../server/src/signInSchemas';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import TextField from '../../components/TextField';
import { usePremiumOperation } from '../../hooks/usePremiumOperation';
import { requestSignInCode } from '../../store/premium/accountOperations';
import { getPremiumMessage } from '../../utils/premiumMessages';

const EmailForm = ({ initialEmail, onCodeSent }) => {
  const [text, setText] = useState(initialEmail);
  const [validationMessage, setValidationMessage] = useState();
  const { runOperation, activeOperation, errorCode } = usePremiumOperation();

  const submitEmail = async () => {
    const { data: email, error } = emailSchema.safeParse(text);
    setValidationMessage(error?.issues[0].message);
    if (!error && (await runOperation(requestSignInCode, email))) {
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
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitEmail}
        errorMessage={validationMessage ?? (errorCode && getPremiumMessage(errorCode))}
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
