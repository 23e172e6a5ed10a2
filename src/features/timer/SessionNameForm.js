import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../components/Button';
import TextField from '../../components/TextField';
import { tw } from '../../utils/tw';
import { validateSessionName } from './sessionName';

const SessionNameForm = ({ initialName = '', otherNames, submitLabel, onSubmit, onCancel }) => {
  const [text, setText] = useState(initialName);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const name = text.trim();
  const errorMessage = validateSessionName(name, otherNames);

  const handleSubmit = () => {
    setWasSubmitted(true);
    if (errorMessage === null) onSubmit(name);
  };

  return (
    <>
      <TextField
        label="Session name"
        placeholder="For example, One-handed"
        value={text}
        errorMessage={wasSubmitted ? errorMessage : null}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={setText}
        onSubmitEditing={handleSubmit}
      />
      <View style={tw`flex-row gap-3`}>
        <Button variant="secondary" label="Cancel" onPress={onCancel} style={tw`flex-1`} />
        <Button label={submitLabel} onPress={handleSubmit} style={tw`flex-1`} />
      </View>
    </>
  );
};

export default SessionNameForm;
