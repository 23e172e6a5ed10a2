import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import { ICON_BY_TONE } from '../../components/tones';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { tw } from '../../utils/tw';
import { describeFault } from './faultMessages';
import ScrambleSummary from './ScrambleSummary';

const StatusRow = ({ tone, title, actionLabel, onAction }) => {
  useAnnouncement([title]);

  return (
    <Card style={tw`min-h-14 flex-row items-center gap-2 py-1 pl-3 pr-1`}>
      <Icon name={ICON_BY_TONE[tone]} color={tone} />
      <AppText role="alert" variant="label" color={tone} style={tw`flex-1`}>
        {title}
      </AppText>
      {onAction && <Button variant="text" label={actionLabel} onPress={onAction} />}
    </Card>
  );
};

/** The most urgent fact about the net: a failure, the result of a check, its scramble or a tip. */
const EntryStatus = ({ draft, check, solver }) => {
  const { failedTask } = solver;

  if (failedTask) {
    const isTimeout = failedTask.error.code === 'timeout';
    return (
      <StatusRow
        tone="danger"
        title={isTimeout ? 'The search ran out of time' : 'The solver could not start'}
        actionLabel="Retry"
        onAction={failedTask.name === 'solve' ? solver.openSolution : solver.randomizeDraft}
      />
    );
  }
  if (check.fault && !check.isSheetOpen) {
    const { title } = describeFault(check.fault, draft.facelets);
    return <StatusRow tone="danger" title={title} actionLabel="Help" onAction={check.checkEntry} />;
  }
  if (check.isAlreadySolved) return <StatusRow tone="success" title="Already solved" />;
  if (check.isRepaired) {
    return (
      <StatusRow
        tone="success"
        title="Fixed. Compare it with your cube."
        actionLabel="Undo fix"
        onAction={draft.undoChange}
      />
    );
  }
  if (draft.scramble) return <ScrambleSummary scramble={draft.scramble} />;
  if (solver.hasLastRun) return null;
  return (
    <AppText variant="caption" color="muted" style={tw`text-center`}>
      Pick a colour, then tap the stickers that have it.
    </AppText>
  );
};

export default EntryStatus;
