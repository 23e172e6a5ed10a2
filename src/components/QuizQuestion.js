import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsCompact } from '../hooks/useIsCompact';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { useScrollOverflow } from '../hooks/useScrollOverflow';
import { getSpokenText } from '../utils/inlineNotation';
import { tw } from '../utils/tw';
import IconButton from './IconButton';
import NotationText from './NotationText';
import Notice from './Notice';
import QuizChoices from './QuizChoices';
import QuizFigure from './QuizFigure';

const describeFeedback = ({ choices, answerIndex, explanation }, { correct }) =>
  correct
    ? `Correct. ${explanation}`
    : `Not quite. The answer is: ${choices[answerIndex]}. ${explanation}`;

/** `answer` is `{ choiceIndex, correct }`, or undefined until the question is answered. */
const QuizQuestion = ({ question, answer, onAnswer }) => {
  const scrollViewRef = useRef(null);
  const isCompact = useIsCompact();
  const isMotionReduced = useReducedMotion();
  const { hasOverflow, scrollViewProps } = useScrollOverflow();
  useAnnouncement([getSpokenText(answer ? describeFeedback(question, answer) : question.prompt)]);

  const scrollToEnd = () => scrollViewRef.current.scrollToEnd({ animated: !isMotionReduced });

  const handleContentSizeChange = (width, height) => {
    scrollViewProps.onContentSizeChange(width, height);
    if (answer) scrollToEnd();
  };

  return (
    <View style={tw`flex-1`}>
      <ScrollView
        ref={scrollViewRef}
        {...scrollViewProps}
        onContentSizeChange={handleContentSizeChange}
        contentContainerStyle={tw.style('px-4 pb-1', isCompact ? 'gap-2 pt-1' : 'gap-4 pt-3')}
      >
        <NotationText
          role="heading"
          variant="heading"
          text={question.prompt}
          style={isCompact ? tw`text-[16px] leading-[22px]` : tw`text-[20px] leading-[27px]`}
        />
        {question.figure && <QuizFigure figure={question.figure} />}
        <QuizChoices question={question} answer={answer} onAnswer={onAnswer} />
        {answer && (
          <Notice
            tone={answer.correct ? 'success' : 'danger'}
            title={answer.correct ? 'Correct' : 'Not quite'}
          >
            <NotationText text={question.explanation} style={tw`text-[14px] leading-[20px]`} />
          </Notice>
        )}
      </ScrollView>
      {hasOverflow && !answer && (
        <IconButton
          icon="arrow-down"
          label="Show all choices"
          color="background"
          onPress={scrollToEnd}
          style={tw`absolute bottom-2 right-2 rounded-full bg-foreground`}
        />
      )}
    </View>
  );
};

export default QuizQuestion;
