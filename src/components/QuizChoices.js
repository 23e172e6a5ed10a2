import { View, useWindowDimensions } from 'react-native';
import { useIsCompact } from '../hooks/useIsCompact';
import { getPlainText, getSpokenText } from '../utils/inlineNotation';
import { tw } from '../utils/tw';
import Card from './Card';
import Icon from './Icon';
import NotationText from './NotationText';

const MONO_CHARACTER_WIDTH = 9;
// The margins, padding and icon of a choice in one of two columns.
const COLUMN_INSET_WIDTH = 72;

const APPEARANCE_BY_STATE = {
  open: { textColor: 'foreground' },
  correct: { tone: 'success', icon: 'check-circle', labelPrefix: 'Correct answer: ' },
  incorrect: { tone: 'danger', icon: 'close-circle', labelPrefix: 'Your answer, wrong: ' },
  unselected: { textColor: 'muted' },
};

const getChoiceState = (choiceIndex, question, answer) => {
  if (!answer) return 'open';
  if (choiceIndex === question.answerIndex) return 'correct';
  return choiceIndex === answer.choiceIndex ? 'incorrect' : 'unselected';
};

const canFitTwoColumns = (choices, { width, fontScale }) => {
  const maxLength = (width / 2 - COLUMN_INSET_WIDTH) / (MONO_CHARACTER_WIDTH * fontScale);
  return choices.every((choice) => getPlainText(choice).length <= maxLength);
};

const QuizChoice = ({ text, state, onPress, style }) => {
  const { tone, icon, textColor, labelPrefix = '' } = APPEARANCE_BY_STATE[state];

  return (
    <Card
      aria-label={labelPrefix + getSpokenText(text)}
      onPress={onPress}
      style={[
        tw`flex-row items-center gap-1.5 px-3 py-2.5`,
        tone && tw.style(`border-${tone} bg-${tone}/10`),
        style,
      ]}
    >
      <NotationText variant="label" color={textColor} text={text} style={tw`flex-1`} />
      <View style={tw`w-5`}>{icon && <Icon name={icon} size={20} color={tone} />}</View>
    </Card>
  );
};

/** Under a figure, short choices use two columns, so that both fit a small screen. */
const QuizChoices = ({ question, answer, onAnswer }) => {
  const isCompact = useIsCompact();
  const dimensions = useWindowDimensions();
  const hasTwoColumns = question.figure && canFitTwoColumns(question.choices, dimensions);

  return (
    <View style={tw.style('flex-row flex-wrap gap-2', answer && 'pointer-events-none')}>
      {question.choices.map((choice, choiceIndex) => (
        <QuizChoice
          key={choice}
          text={choice}
          state={getChoiceState(choiceIndex, question, answer)}
          onPress={() => onAnswer(choiceIndex)}
          style={tw.style(hasTwoColumns ? 'w-2/5 grow' : 'w-full', !isCompact && 'min-h-14')}
        />
      ))}
    </View>
  );
};

export default QuizChoices;
