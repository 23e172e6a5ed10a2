import { useState } from 'react';
import BottomSheet from '../../components/BottomSheet';
import BusyRow from '../../components/BusyRow';
import Notice from '../../components/Notice';
import { useServices } from '../../contexts/ServicesContext';
import { BackupError, readBackupFile } from '../../store/persistence/backup';
import RestoreSheet from './RestoreSheet';

const READ_FAILURE_MESSAGE = 'The file couldn’t be opened. Save it to this phone and try again.';

const RestoreRow = () => {
  const { files } = useServices();
  const [backup, setBackup] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);

  const chooseBackup = async () => {
    try {
      const file = await files.pickFile();
      if (file) setBackup(await readBackupFile(file));
    } catch (error) {
      setErrorMessage(error instanceof BackupError ? error.message : READ_FAILURE_MESSAGE);
    }
  };

  return (
    <>
      <BusyRow
        icon="tray-arrow-down"
        title="Restore from a backup"
        description="Replace this phone’s progress"
        runTask={chooseBackup}
      />
      {errorMessage && (
        <BottomSheet title="Couldn’t restore" onClose={() => setErrorMessage(null)}>
          <Notice isAlert tone="danger" title="Nothing was changed" message={errorMessage} />
        </BottomSheet>
      )}
      {backup && <RestoreSheet backup={backup} onClose={() => setBackup(null)} />}
    </>
  );
};

export default RestoreRow;
