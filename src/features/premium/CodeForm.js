import { useState } from 'react';
import { View } from 'react-native';
import { SIGN_IN_CODE_LENGTH, signInCodeSchema } from '../../../server/src/signInSchemas';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import TextField from '../../components/TextField';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { requestSignInCode, signIn } from '../../store/premium/accountOperations';
import { tw } from '../../utils/tw';
import { useSignInForm } from './useSignInForm';

const CodeForm = ({ email, onSignedIn, onChangeEmail }) => {
  const [hasResentCode, setHasResentCode] = useState(false);
  const { fieldProps, parseField, clearField, runOperation, activeOperation } =
    useSignInForm(signInCodeSchema);
  const message = `We sent a ${hasResentCode ? 'new' : `${SIGN_IN_CODE_LENGTH}-digit`} code to ${email}.`;

  useAnnouncement([message]);

  const submitCode = async () => {
    const code = parseField();
    if (code && (await runOperation(signIn, email, code))) {
      onSignedIn();
    }
  };

  const resendCode = async () => {
    clearField();
    if (await runOperation(requestSignInCode, email)) {
      setHasResentCode(true);
    }
  };

  return (
    <>
      <AppText color="muted">{message}</AppText>
      <TextField
        label="Code"
        {...fieldProps}
        onSubmitEditing={submitCode}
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
