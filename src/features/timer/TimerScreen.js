import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import Badge from '../../components/Badge';
import IconButton from '../../components/IconButton';
import ScrambleCard from '../../components/ScrambleCard';
import Screen from '../../components/Screen';
import StatTile from '../../components/StatTile';
import TimerPad from '../../components/TimerPad';
import { useDispatch, useSelector } from '../../contexts/StoreContext';
import { formatSolveResult, formatSolveTime } from '../../domain/solveTime';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { selectSettings } from '../../store/selectors';
import { tw } from '../../utils/tw';
import { findPersonalBests } from './personalBests';
import SessionButton from './SessionButton';
import SolveActions from './SolveActions';
import { selectBasicStatistics, selectNewestSolve } from './statisticsSelectors';
import TimeEntryButton from './TimeEntryButton';
import { useScrambleQueue } from './useScrambleQueue';

const TimerScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const hasInspection = useSelector((state) => selectSettings(state).inspection);
  const statistics = useSelector(selectBasicStatistics);
  const newestSolve = useSelector(selectNewestSolve);
  const [isPadActive, setIsPadActive] = useState(false);
  const [lastAttempt, setLastAttempt] = useState(null);
  const { scramble, advanceScramble } = useScrambleQueue({ isPaused: isPadActive || !isFocused });

  // Null after the solve is deleted, or while another session is active.
  const lastSolve = lastAttempt && lastAttempt.solveId === newestSolve?.id ? newestSolve : null;
  const personalBests = lastSolve
    ? findPersonalBests(lastAttempt.previousStatistics, statistics)
    : [];
  const personalBestText =
    personalBests.length > 0 ? `New best: ${personalBests.join(', ')}` : null;
  // This interrupts the pad's own announcement, so it repeats the time.
  useAnnouncement(personalBestText ? [formatSolveResult(lastSolve), personalBestText] : []);

  const recordSolve = (result) => {
    const { id } = dispatch({ type: 'solveRecorded', ...result, scramble, source: 'timer' });
    setLastAttempt({ solveId: id, previousStatistics: statistics });
    advanceScramble();
  };

  const headerActions = (
    <>
      <SessionButton />
      <TimeEntryButton disabled={scramble === null} onSubmit={recordSolve} />
      <IconButton icon="history" label="History" onPress={() => navigation.navigate('History')} />
    </>
  );

  return (
    <Screen title="Timer" headerActions={headerActions} isScrollable={false}>
      {/* Scrolls only when large text overflows: an iOS bounce would cancel the hold. */}
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={tw`grow gap-2 px-4 pb-2 pt-1`}
      >
        <ScrambleCard scramble={scramble} onNewScramble={advanceScramble} />
        <TimerPad
          hasInspection={hasInspection}
          isDisabled={scramble === null}
          displayedSolve={lastSolve}
          onFinish={recordSolve}
          onActiveChange={setIsPadActive}
          style={tw`-mx-4 pt-3`}
        >
          {personalBestText && (
            <Badge icon="trophy" label={personalBestText} style={tw`absolute -top-4 self-center`} />
          )}
        </TimerPad>
        <View style={tw`min-h-11 flex-row gap-2`}>
          {lastSolve && <SolveActions solve={lastSolve} />}
        </View>
        <View style={tw`flex-row gap-2`}>
          <StatTile label="Ao5" value={formatSolveTime(statistics.ao5.currentMs)} />
          <StatTile label="Ao12" value={formatSolveTime(statistics.ao12.currentMs)} />
          <StatTile label="Best" value={formatSolveTime(statistics.single.bestMs)} />
        </View>
      </ScrollView>
    </Screen>
  );
};

export default TimerScreen;
