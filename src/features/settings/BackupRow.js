import ShareFileRow from '../../components/ShareFileRow';
import { formatBackup } from '../../store/persistence/backup';
import { selectLocalDate } from '../../store/selectors';

const createBackupFile = (state) => ({
  name: `quarterturn-backup-${selectLocalDate(state)}.json`,
  text: formatBackup(state, new Date().toISOString()),
  mimeType: 'application/json',
});

const BackupRow = () => (
  <ShareFileRow
    icon="tray-arrow-up"
    title="Back up progress"
    description="Save everything to one file"
    failureTitle="Couldn’t create the backup"
    createFile={createBackupFile}
  />
);

export default BackupRow;
