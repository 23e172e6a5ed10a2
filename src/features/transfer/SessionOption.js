import { View } from 'react-native';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import { formatCount } from '../../utils/formatCount';
import { tw } from '../../utils/tw';

const describeTarget = ({ name, target }) => {
  if (target.id) return `joins “${target.name}”`;
  return target.name === name ? 'new session' : `new session “${target.name}”`;
};

const describePlan = (plan) =>
  [
    formatCount(plan.newSolves.length, 'solve'),
    describeTarget(plan),
    plan.duplicateCount > 0 && `${formatCount(plan.duplicateCount, 'duplicate')} skipped`,
  ]
    .filter(Boolean)
    .join(' · ');

const SessionOption = ({ plan, isSelected, onPress }) => (
  <View style={tw`mb-2`}>
    {plan.newSolves.length === 0 ? (
      <ListRow
        title={plan.name}
        description={`${formatCount(plan.duplicateCount, 'solve')} · already here`}
      >
        <Icon name="check" color="success" />
      </ListRow>
    ) : (
      <ListRow
        role="checkbox"
        aria-checked={isSelected}
        title={plan.name}
        description={describePlan(plan)}
        onPress={onPress}
      >
        <Icon
          name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={isSelected ? 'primary' : 'muted'}
        />
      </ListRow>
    )}
  </View>
);

export default SessionOption;
