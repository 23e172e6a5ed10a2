import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Section from '../../components/Section';
import { formatCount } from '../../utils/formatCount';
import { tw } from '../../utils/tw';
import DetailRow from './DetailRow';

const SkippedSection = ({ preview: { otherPuzzles, unreadableRows, unreadableRowCount } }) => {
  if (otherPuzzles.length + unreadableRowCount === 0) return null;
  const unlistedRowCount = unreadableRowCount - unreadableRows.length;

  return (
    <Section title="Skipped">
      {otherPuzzles.length > 0 && (
        <Card style={tw`gap-2.5`}>
          <AppText color="muted">
            Other puzzles and events. Quarterturn keeps 3×3 times only.
          </AppText>
          {otherPuzzles.map(({ name, solveCount }) => (
            <DetailRow key={name} label={name} value={formatCount(solveCount, 'solve')} />
          ))}
        </Card>
      )}
      {unreadableRowCount > 0 && (
        <Card style={tw`gap-2.5`}>
          <AppText color="muted">
            Unreadable rows. You can correct them and import the file again.
          </AppText>
          {unreadableRows.map(({ location, reason }, index) => (
            <DetailRow key={index} label={location} value={reason} />
          ))}
          {unlistedRowCount > 0 && (
            <DetailRow label="Not listed" value={formatCount(unlistedRowCount, 'more row')} />
          )}
        </Card>
      )}
    </Section>
  );
};

export default SkippedSection;
