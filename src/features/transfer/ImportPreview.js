import { useState } from 'react';
import { FlatList } from 'react-native';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import { countNewSolves } from '../../domain/timerExports/planImport';
import { tw } from '../../utils/tw';
import ImportActions from './ImportActions';
import PreviewSummary from './PreviewSummary';
import SessionOption from './SessionOption';
import SkippedSection from './SkippedSection';

const ImportPreview = ({ fileName, preview, onImport, onCancel }) => {
  const [excludedPlans, setExcludedPlans] = useState([]);
  const { plans } = preview;
  const hasNewSolves = countNewSolves(plans) > 0;
  const isSelected = (plan) => plan.newSolves.length > 0 && !excludedPlans.includes(plan);
  const areAllSelected = excludedPlans.length === 0;

  const togglePlan = (plan) =>
    setExcludedPlans(
      isSelected(plan) ? [...excludedPlans, plan] : excludedPlans.filter((other) => other !== plan),
    );

  const selectAllButton = (
    <Button
      variant="text"
      label={areAllSelected ? 'Select none' : 'Select all'}
      onPress={() => setExcludedPlans(areAllSelected ? plans : [])}
    />
  );

  return (
    <Screen
      title="Import"
      subtitle={fileName}
      isScrollable={false}
      headerActions={hasNewSolves && <Button variant="text" label="Cancel" onPress={onCancel} />}
      footer={
        hasNewSolves ? (
          <ImportActions plans={plans.filter(isSelected)} onImport={onImport} />
        ) : (
          <Button label="Done" onPress={onCancel} />
        )
      }
    >
      <FlatList
        data={plans}
        extraData={excludedPlans}
        keyExtractor={(_, index) => String(index)}
        renderItem={({ item }) => (
          <SessionOption
            plan={item}
            isSelected={isSelected(item)}
            onPress={() => togglePlan(item)}
          />
        )}
        ListHeaderComponent={
          <PreviewSummary preview={preview}>
            {hasNewSolves && plans.length > 1 && selectAllButton}
          </PreviewSummary>
        }
        ListFooterComponent={<SkippedSection preview={preview} />}
        contentContainerStyle={tw`px-4 pb-4 pt-1`}
      />
    </Screen>
  );
};

export default ImportPreview;
