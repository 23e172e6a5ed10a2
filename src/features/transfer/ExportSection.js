import ListRow from '../../components/ListRow';
import Section from '../../components/Section';
import ShareFileRow from '../../components/ShareFileRow';
import { useSelector } from '../../contexts/StoreContext';
import { formatCsTimerJson } from '../../domain/timerExports/formats/csTimerJson';
import { formatQuarterturnCsv } from '../../domain/timerExports/formats/quarterturnCsv';
import { selectLocalDate } from '../../store/selectors';
import { selectStoredSolveCount } from '../../store/solveSelectors';
import { formatCount } from '../../utils/formatCount';
import { listStoredSessions } from './listStoredSessions';

const FAILURE_TITLE = 'Couldn’t export your solves';

// csTimer's own exports are JSON in a .txt file.
const createCsTimerFile = (state) => ({
  name: `quarterturn-solves-${selectLocalDate(state)}.txt`,
  text: formatCsTimerJson(listStoredSessions(state)),
  mimeType: 'text/plain',
});

const createCsvFile = (state) => ({
  name: `quarterturn-solves-${selectLocalDate(state)}.csv`,
  text: formatQuarterturnCsv(listStoredSessions(state)),
  mimeType: 'text/csv',
});

const ExportSection = () => {
  const solveCount = useSelector(selectStoredSolveCount);

  if (solveCount === 0) {
    return (
      <Section title="Export">
        <ListRow
          icon="timer-outline"
          title="No solves to export yet"
          description="Time a solve, then come back."
        />
      </Section>
    );
  }

  return (
    <Section title="Export" detail={formatCount(solveCount, 'solve')}>
      <ShareFileRow
        icon="code-json"
        title="Export for csTimer"
        description="Every session, as JSON"
        failureTitle={FAILURE_TITLE}
        createFile={createCsTimerFile}
      />
      <ShareFileRow
        icon="table"
        title="Export for a spreadsheet"
        description="Every session, as CSV"
        failureTitle={FAILURE_TITLE}
        createFile={createCsvFile}
      />
    </Section>
  );
};

export default ExportSection;
