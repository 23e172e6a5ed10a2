import Card from '../../components/Card';
import Section from '../../components/Section';
import TrendChart from '../../components/TrendChart';
import { useSelector } from '../../contexts/StoreContext';
import { selectActiveSession } from '../../store/solveSelectors';

const selectHasSeveralSessions = (state) => state.timer.sessions.length > 1;

const SolveTrend = () => {
  const session = useSelector(selectActiveSession);
  const hasSeveralSessions = useSelector(selectHasSeveralSessions);

  return (
    <Section title={hasSeveralSessions ? `Solve times · ${session.name}` : 'Solve times'}>
      <Card>
        <TrendChart />
      </Card>
    </Section>
  );
};

export default SolveTrend;
