import { useState } from 'react';
import { View } from 'react-native';
import { SIGN_IN_CODE_LENGTH, signInCodeSchema } from '../../../server/src/signInSchemas';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import TextField from '../../components/TextField';
import { usePremiumOperation } from '../../hooks/usePremiumOperation';
import { requestSignInCode, signIn } from '../../store/premium/accountOperations';
import { getPremiumMessage } from '../../utils/premiumMessages';
import { tw } from '../../utils/tw';

const CodeForm = ({ email, onSignedIn, onChangeEmail }) => {
  const [text, setText] = useState('');
  const [validationMessage, setValidationMessage] = useState();
  const [hasResentCode, setHasResentCode] = useState(false);
  const { runOperation, activeOperation, errorCode } = usePremiumOperation();

  const submitCode = async () => {
    const { data: code, error } = signInCodeSchema.safeParse(text);
    setValidationMessage(error?.issues[0].message);
    if (!error && (await runOperation(signIn, email, code))) {
      onSignedIn();
    }
  };

  const resendCode = async () => {
    setValidationMessage(undefined);
    if (await runOperation(requestSignInCode, email)) {
      setText('');
      setHasResentCode(true);
    }
  };

  return (
    <>
      <AppText color="muted" aria-live="polite">
        We sent a {hasResentCode ? 'new' : `${SIGN_IN_CODE_LENGTH}-digit`} code to {email}.
      </AppText>
      <TextField
        label="Code"
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitCode}
        errorMessage={validationMessage ?? (errorCode && getPremiumMessage(errorCode))}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={tw`font-mono text-[22px] tracking-[6px]`}
      />
      <Button label="Sign in" isBusy={activeOperation === signIn} onPress={submitCode} />
      <View style={tw`flex-row flex-wrap justify-between`}>
        <Button
          variant="text"
          label="Send a new code"
          isBusy={activeOperation === requestSignInCode}
          onPress={resendCode}
        />
        <Button variant="text" label="Change email" onPress={onChangeEmail} />
      </View>
    </>
  );
};

export default CodeForm;
