import { useState } from 'react';
import AppText from '../../components/AppText';
import BottomSheet from '../../components/BottomSheet';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import TextField from '../../components/TextField';
import { formatSolveTime, parseTimeText } from '../../domain/solveTime';
import { tw } from '../../utils/tw';

const INVALID_TIME_MESSAGE = 'Enter a time above zero, such as 12.34, 1234 or 1:02.50.';

/** Opens a form for a time from a physical timer. Closing the form keeps what was typed. */
const TimeEntryButton = ({ disabled, onSubmit }) => {
  const [isOpen, setIsOpen] = useState(false);
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState(null);
  const timeMs = parseTimeText(text);

  const handleChangeText = (nextText) => {
    setText(nextText);
    setErrorMessage(null);
  };

  const handleSubmit = () => {
    if (timeMs === null) {
      setErrorMessage(INVALID_TIME_MESSAGE);
      return;
    }
    setText('');
    setIsOpen(false);
    onSubmit({ timeMs, penalty: 'none' });
  };

  return (
    <>
      <IconButton
        icon="keyboard-outline"
        label="Type in a time"
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title="Type in a time" onClose={() => setIsOpen(false)}>
          <TextField
            label="Time"
            value={text}
            errorMessage={errorMessage}
            autoFocus
            autoCorrect={false}
            keyboardType="numbers-and-punctuation"
            returnKeyType="done"
            submitBehavior="submit"
            onChangeText={handleChangeText}
            onSubmitEditing={handleSubmit}
            style={tw`font-mono text-[22px]`}
          />
          {!errorMessage && (
            <AppText variant="caption" color="muted">
              Digits are enough: 1234 is 12.34, and 10250 is 1:02.50.
            </AppText>
          )}
          <Button
            label={timeMs === null ? 'Save' : `Save ${formatSolveTime(timeMs)}`}
            onPress={handleSubmit}
          />
        </BottomSheet>
      )}
    </>
  );
};

export default TimeEntryButton;
