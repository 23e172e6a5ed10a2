import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ProgressBar from '../../components/ProgressBar';
import Screen from '../../components/Screen';
import { tw } from '../../utils/tw';

const ReadingProgress = ({ fileName, fraction, onCancel }) => (
  <Screen
    title="Import"
    subtitle={fileName}
    footer={<Button variant="secondary" label="Cancel" onPress={onCancel} />}
  >
    <EmptyState
      icon="file-search-outline"
      title="Reading your solves"
      message="Nothing is added until you confirm."
    >
      <ProgressBar label="Reading your solves" fraction={fraction} style={tw`self-stretch`} />
    </EmptyState>
  </Screen>
);

export default ReadingProgress;
