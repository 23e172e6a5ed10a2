import { View } from 'react-native';
import AppText from '../../components/AppText';
import Notice from '../../components/Notice';
import { countNewSolves } from '../../domain/timerExports/planImport';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatCount } from '../../utils/formatCount';
import { tw } from '../../utils/tw';

const describePreview = ({ plans, timerName }) => {
  if (plans.length === 0) {
    return { title: 'No 3×3 solves', detail: `This ${timerName} file has nothing to import.` };
  }
  const newSolveCount = countNewSolves(plans);
  return newSolveCount === 0
    ? { title: 'Nothing new', detail: 'You already have these solves.' }
    : { title: formatCount(newSolveCount, 'new solve'), detail: `From ${timerName}` };
};

/** `children` render at the trailing edge, under the title. */
const PreviewSummary = ({ preview, children }) => {
  const { title, detail } = describePreview(preview);
  const { warnings, unreadableRowCount } = preview;
  useAnnouncement([title, detail]);

  return (
    <View>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <View style={tw`min-h-11 flex-row items-center gap-3`}>
        <AppText color="muted" style={tw`flex-1`}>
          {detail}
        </AppText>
        {children}
      </View>
      {unreadableRowCount > 0 && (
        <Notice
          tone="danger"
          message={`${formatCount(unreadableRowCount, 'row')} couldn’t be read. See why under Skipped.`}
          style={tw`mb-2`}
        />
      )}
      {warnings.map((warning) => (
        <Notice key={warning} message={warning} style={tw`mb-2`} />
      ))}
    </View>
  );
};

export default PreviewSummary;
