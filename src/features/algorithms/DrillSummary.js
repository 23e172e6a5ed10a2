import { View } from 'react-native';
import Headline from '../../components/Headline';
import IconTile from '../../components/IconTile';
import StatTile from '../../components/StatTile';
import { formatSolveTime } from '../../domain/solveTime';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { tw } from '../../utils/tw';
import { compareWithPreviousBest, summarizeDrill } from './drill';

const DrillSummary = ({ algorithm, solves, previousBestMs }) => {
  const { bestMs, meanMs, turnsPerSecond } = summarizeDrill(algorithm, solves);
  const { isRecord, title, message } = compareWithPreviousBest(bestMs, previousBestMs);
  useAnnouncement([title, message]);

  return (
    <View style={tw`grow items-center justify-center gap-2`}>
      <IconTile
        icon={isRecord ? 'trophy' : 'check-bold'}
        color={isRecord ? 'primary' : 'success'}
      />
      <Headline title={title} message={message} />
      <View style={tw`mt-3 flex-row gap-2 self-stretch`}>
        <StatTile label="Best" value={formatSolveTime(bestMs)} />
        <StatTile label="Mean" value={formatSolveTime(meanMs)} />
        <StatTile label="Turns/sec" value={turnsPerSecond.toFixed(1)} />
      </View>
    </View>
  );
};

export default DrillSummary;
