import { useState } from 'react';
import { FlatList } from 'react-native';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import { useSelector } from '../../contexts/StoreContext';
import {
  getChallengeStatus,
  getChallengeType,
  listPreviousDates,
} from '../../domain/dailyChallenge';
import { useLocalDate } from '../../hooks/useLocalDate';
import { selectDailyChallenges } from '../../store/selectors';
import { CHALLENGE_DESCRIPTION_BY_TYPE } from '../../utils/challengeDescriptions';
import { tw } from '../../utils/tw';
import { formatChallengeDate } from './formatChallengeDate';

const PAGE_DAY_COUNT = 30;

const ArchiveRow = ({ date, isCompleted, onPress }) => {
  const { title, icon } = CHALLENGE_DESCRIPTION_BY_TYPE[getChallengeType(date)];
  const dateText = formatChallengeDate(date);

  return (
    <ListRow
      aria-label={isCompleted ? `${dateText}, completed` : dateText}
      icon={icon}
      title={dateText}
      description={title}
      onPress={onPress}
    >
      {isCompleted ? <Icon name="check-circle" color="success" /> : null}
    </ListRow>
  );
};

const ChallengeArchiveScreen = ({ navigation }) => {
  const localDate = useLocalDate();
  const challenges = useSelector(selectDailyChallenges);
  const [dayCount, setDayCount] = useState(PAGE_DAY_COUNT);

  return (
    <Screen title="Past challenges" subtitle="Catch up on any day" isScrollable={false}>
      <FlatList
        data={listPreviousDates(localDate, dayCount)}
        keyExtractor={(date) => date}
        renderItem={({ item: date }) => (
          <ArchiveRow
            date={date}
            isCompleted={getChallengeStatus(challenges[date]) === 'completed'}
            onPress={() => navigation.navigate('Challenge', { date })}
          />
        )}
        onEndReached={() => setDayCount(dayCount + PAGE_DAY_COUNT)}
        onEndReachedThreshold={1}
        contentContainerStyle={tw`gap-2 px-4 pb-4 pt-1`}
      />
    </Screen>
  );
};

export default ChallengeArchiveScreen;
