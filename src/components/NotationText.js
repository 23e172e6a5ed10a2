import { Text } from 'react-native';
import { getSpokenText, splitInlineNotation } from '../utils/inlineNotation';
import { tw } from '../utils/tw';
import AppText from './AppText';

// Longer notation may exceed the line width, where it must wrap between moves.
const MAX_UNBROKEN_LENGTH = 16;
const NO_BREAK_SPACE = '\u00A0';

const preventLineBreaks = (notation) =>
  notation.length <= MAX_UNBROKEN_LENGTH ? notation.replace(/ /g, NO_BREAK_SPACE) : notation;

/** Renders `text` with its backtick-delimited notation in monospace. */
const NotationText = ({ text, ...textProps }) => (
  <AppText aria-label={getSpokenText(text)} {...textProps}>
    {splitInlineNotation(text).map((segment, index) =>
      segment.isNotation ? (
        <Text key={index} style={tw`font-mono`}>
          {preventLineBreaks(segment.text)}
        </Text>
      ) : (
        segment.text
      ),
    )}
  </AppText>
);

export default NotationText;
