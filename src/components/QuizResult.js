import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsCompact } from '../hooks/useIsCompact';
import { tw } from '../utils/tw';
import AppText from './AppText';
import Badge from './Badge';
import Headline from './Headline';
import ProgressRing from './ProgressRing';
import UnlockedBadges from './UnlockedBadges';

/** The score, the XP gained and the new badges. The parent supplies margins and buttons. */
const QuizResult = ({ title, message, correctCount, questionCount, xpGained, achievements }) => {
  const isCompact = useIsCompact();
  const scoreLabel = `${correctCount} of ${questionCount} correct`;
  useAnnouncement([title, scoreLabel]);

  return (
    <View style={tw`grow justify-center gap-3`}>
      <View style={tw.style('items-center gap-3', !isCompact && 'py-4')}>
        <View accessible aria-label={scoreLabel}>
          <ProgressRing
            fraction={correctCount / questionCount}
            size={isCompact ? 112 : 168}
            color="success"
          >
            <AppText variant={isCompact ? 'title' : 'display'} maxFontSizeMultiplier={1}>
              {correctCount}/{questionCount}
            </AppText>
          </ProgressRing>
        </View>
        <Headline title={title} message={message} />
        <Badge
          icon="lightning-bolt"
          label={`+${xpGained} XP`}
          style={tw`self-center px-3 py-1.5`}
        />
      </View>
      <UnlockedBadges achievements={achievements} />
    </View>
  );
};

export default QuizResult;
