import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import Card from '../../components/Card';
import DoubleTapGuard from '../../components/DoubleTapGuard';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import StreakSummary from '../../components/StreakSummary';
import { canOpenChallengeArchive } from '../../domain/freeTier';
import { XP_REWARDS } from '../../domain/xp';
import { useIsPremium } from '../../hooks/useIsPremium';
import { useLocalDate } from '../../hooks/useLocalDate';
import ChallengeActions from './ChallengeActions';
import ChallengeGoal from './ChallengeGoal';
import { formatChallengeDate } from './formatChallengeDate';

const NOTICE_BY_STATUS = {
  attempted: { tone: 'danger', title: 'Not this time', message: 'Try again as often as you like.' },
  goalMet: { tone: 'success', title: 'Goal met', message: 'Tap Complete to collect your XP.' },
  completed: {
    tone: 'success',
    title: 'Challenge completed',
    message: `You earned ${XP_REWARDS.challenge} XP.`,
  },
  expired: {
    tone: 'info',
    title: 'This challenge has ended',
    message: 'A new one is ready. Premium keeps past days open.',
  },
};

const ArchiveLink = ({ isUnlocked }) => {
  const navigation = useNavigation();
  const openArchive = () =>
    isUnlocked
      ? navigation.navigate('ChallengeArchive')
      : navigation.navigate('Upgrade', { reason: 'archive' });

  return (
    <ListRow
      icon="calendar-month-outline"
      title="Past challenges"
      description={isUnlocked ? 'Catch up on any day' : 'Part of Premium'}
      onPress={openArchive}
    >
      {isUnlocked ? null : <Icon name="lock" size={20} color="muted" />}
    </ListRow>
  );
};

/** `isFromArchive` hides the link to the archive, which is then the previous screen. */
const ChallengeOverview = ({ challenge, status, lastResultText, isFromArchive, onStart }) => {
  const isToday = useLocalDate() === challenge.date;
  const hasArchive = canOpenChallengeArchive(useIsPremium());
  const displayedStatus = isToday || hasArchive ? status : 'expired';
  const notice = NOTICE_BY_STATUS[displayedStatus];

  const footer = (
    <View>
      <ChallengeActions date={challenge.date} status={displayedStatus} onStart={onStart} />
      <DoubleTapGuard key={displayedStatus} />
    </View>
  );

  return (
    <Screen
      title={isToday ? 'Today’s challenge' : 'Past challenge'}
      subtitle={formatChallengeDate(challenge.date)}
      footer={footer}
    >
      <ChallengeGoal
        challenge={challenge}
        isCompleted={status === 'completed'}
        lastResultText={lastResultText}
      />
      {notice && <Notice isAlert {...notice} />}
      {isToday && (
        <Card>
          <StreakSummary />
        </Card>
      )}
      {!isToday && hasArchive && (
        <Notice message="A past challenge earns XP, but does not change your streak." />
      )}
      {!isFromArchive && <ArchiveLink isUnlocked={hasArchive} />}
    </Screen>
  );
};

export default ChallengeOverview;
