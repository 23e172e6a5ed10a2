import { useState } from 'react';
import ConfirmSheet from '../../components/ConfirmSheet';
import ListRow from '../../components/ListRow';
import { useReplaceData } from './useReplaceData';

const ResetRow = () => {
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = () => setIsConfirming(false);
  const { isSaving, replaceData } = useReplaceData('All data was reset', closeSheet);

  return (
    <>
      <ListRow
        icon="delete-outline"
        color="danger"
        title="Reset all data"
        description="Start again from level 1"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Reset all data?"
          message="This erases your solves, lessons, XP, streak, achievements, Favorites and settings from this phone. It cannot be undone. A Premium purchase is kept."
          confirmLabel="Erase everything"
          isBusy={isSaving}
          onConfirm={() => replaceData({ type: 'dataReset' })}
          onClose={closeSheet}
        />
      )}
    </>
  );
};

export default ResetRow;
