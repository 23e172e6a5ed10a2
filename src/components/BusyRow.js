import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { COLORS } from '../utils/tw';
import ListRow from './ListRow';

/** A row that shows a spinner, and ignores presses, until `runTask()` resolves. */
const BusyRow = ({ runTask, ...rowProps }) => {
  const [isBusy, setIsBusy] = useState(false);

  const handlePress = () => {
    setIsBusy(true);
    // The spinner must render first, since `runTask` may block the thread.
    requestIdleCallback(() => runTask().finally(() => setIsBusy(false)));
  };

  return (
    <ListRow aria-busy={isBusy} disabled={isBusy} onPress={handlePress} {...rowProps}>
      {isBusy ? <ActivityIndicator color={COLORS.primary} /> : null}
    </ListRow>
  );
};

export default BusyRow;
