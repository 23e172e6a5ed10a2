import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import { useSelector } from '../../contexts/StoreContext';
import { FREE_STORED_SOLVE_COUNT } from '../../domain/freeTier';
import { MAX_STORED_SOLVE_COUNT } from '../../domain/timerExports/limits';
import {
  countNewSolves,
  getImportCapacity,
  keepNewestSolves,
} from '../../domain/timerExports/planImport';
import { useIsPremium } from '../../hooks/useIsPremium';
import { selectStoredSolveCount } from '../../store/solveSelectors';
import { formatCount, formatNumber } from '../../utils/formatCount';
import { tw } from '../../utils/tw';

const describeLimit = (storedSolveCount, isPremium) => {
  const usage = storedSolveCount === 0 ? '' : ` You have ${formatNumber(storedSolveCount)}.`;
  return isPremium
    ? `Quarterturn holds ${formatNumber(MAX_STORED_SOLVE_COUNT)} solves.${usage} Choose fewer sessions, or delete one in History.`
    : `The free version keeps ${FREE_STORED_SOLVE_COUNT} solves.${usage}`;
};

/** Offers to import the selected `plans`, or says which limit they exceed. */
const ImportActions = ({ plans, onImport }) => {
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const storedSolveCount = useSelector(selectStoredSolveCount);
  const capacity = getImportCapacity(storedSolveCount, isPremium);
  const solveCount = countNewSolves(plans);

  if (solveCount === 0) return <Button disabled label="Choose a session" />;
  if (solveCount <= capacity) {
    return (
      <Button
        label={`Import ${formatCount(solveCount, 'solve')}`}
        onPress={() => onImport(plans)}
      />
    );
  }

  return (
    <>
      <View style={tw`-mx-4 -mt-2 border-t border-border px-4 pt-2`}>
        <AppText variant="caption" style={tw`text-center`}>
          {describeLimit(storedSolveCount, isPremium)}
        </AppText>
      </View>
      {!isPremium && (
        <Button
          icon="crown"
          label="Get Premium to import all"
          onPress={() => navigation.navigate('Upgrade', { reason: 'history' })}
        />
      )}
      {!isPremium && capacity > 0 && (
        <Button
          variant="secondary"
          label={`Import the newest ${capacity}`}
          onPress={() => onImport(keepNewestSolves(plans, capacity))}
        />
      )}
    </>
  );
};

export default ImportActions;
