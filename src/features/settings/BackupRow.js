import { useServices } from '../../contexts/ServicesContext';
import { useStore } from '../../contexts/StoreContext';
import { useToast } from '../../contexts/ToastContext';
import { formatBackup } from '../../store/persistence/backup';
import { selectLocalDate } from '../../store/selectors';
import BusyRow from './BusyRow';

const BackupRow = () => {
  const store = useStore();
  const { files } = useServices();
  const showToast = useToast();

  const shareBackup = async () => {
    const state = store.getState();
    try {
      await files.shareTextFile({
        name: `quarterturn-backup-${selectLocalDate(state)}.json`,
        text: formatBackup(state, new Date().toISOString()),
        mimeType: 'application/json',
      });
    } catch {
      showToast({
        title: 'Couldn’t create the backup',
        message: 'Free up some storage and try again.',
        tone: 'danger',
      });
    }
  };

  return (
    <BusyRow
      icon="tray-arrow-up"
      title="Back up progress"
      description="Save everything to one file"
      runTask={shareBackup}
    />
  );
};

export default BackupRow;
