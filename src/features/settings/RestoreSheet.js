import { format } from 'date-fns/format';
import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import ConfirmSheet from '../../components/ConfirmSheet';
import { useStore } from '../../contexts/StoreContext';
import {
  selectCompletedLessonCount,
  selectUnlockedAchievementCount,
  selectXp,
} from '../../store/selectors';
import { selectStoredSolveCount } from '../../store/solveSelectors';
import { formatNumber } from '../../utils/formatCount';
import { tw } from '../../utils/tw';
import { useReplaceData } from './useReplaceData';

const SELECTORS_BY_LABEL = {
  XP: selectXp,
  Solves: selectStoredSolveCount,
  Lessons: selectCompletedLessonCount,
  Badges: selectUnlockedAchievementCount,
};

const ComparisonRow = ({ label, currentText, backupText, variant, ...viewProps }) => (
  <View style={tw`flex-row items-center`} {...viewProps}>
    <AppText style={tw`w-1/3`}>{label}</AppText>
    <AppText variant={variant} color="muted" style={tw`flex-1 text-right`}>
      {currentText}
    </AppText>
    <AppText variant={variant} style={tw`flex-1 text-right`}>
      {backupText}
    </AppText>
  </View>
);

const RestoreSheet = ({ backup, onClose }) => {
  const [currentState] = useState(useStore().getState);
  const { isSaving, replaceData } = useReplaceData('Backup restored', onClose);
  const rows = Object.entries(SELECTORS_BY_LABEL).map(([label, selectCount]) => ({
    label,
    currentText: formatNumber(selectCount(currentState)),
    backupText: formatNumber(selectCount(backup.state)),
  }));

  return (
    <ConfirmSheet
      title="Replace your progress?"
      message={`The backup of ${format(backup.createdAt, 'd MMM yyyy, HH:mm')} replaces all progress and settings on this phone. This cannot be undone. Premium is not affected.`}
      confirmLabel="Replace with backup"
      isBusy={isSaving}
      onConfirm={() => replaceData({ type: 'backupRestored', state: backup.state })}
      onClose={onClose}
    >
      <View style={tw`gap-1 rounded-xl bg-background p-3`}>
        <ComparisonRow aria-hidden currentText="Now" backupText="Backup" variant="overline" />
        {rows.map((row) => (
          <ComparisonRow
            key={row.label}
            accessible
            aria-label={`${row.label}: ${row.currentText} now, ${row.backupText} in the backup`}
            variant="mono"
            {...row}
          />
        ))}
      </View>
    </ConfirmSheet>
  );
};

export default RestoreSheet;
