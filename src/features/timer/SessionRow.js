import { View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import Touchable from '../../components/Touchable';
import { formatCount } from '../../utils/formatCount';
import { tw } from '../../utils/tw';

const SessionRow = ({
  session: { name, solveCount },
  isActive,
  canDelete,
  onSelect,
  onRename,
  onDelete,
}) => (
  <View
    style={tw.style(
      'flex-row items-center rounded-xl border bg-background pr-1',
      isActive ? 'border-primary' : 'border-border',
    )}
  >
    <Touchable
      role="radio"
      aria-label={`${name}, ${formatCount(solveCount, 'solve')}`}
      aria-checked={isActive}
      onPress={onSelect}
      style={tw`flex-1 flex-row items-center gap-3 py-2.5 pl-3`}
    >
      <Icon
        name={isActive ? 'radiobox-marked' : 'radiobox-blank'}
        color={isActive ? 'primary' : 'muted'}
      />
      <View style={tw`flex-1`}>
        <AppText variant="label" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="caption" color="muted">
          {formatCount(solveCount, 'solve')}
        </AppText>
      </View>
    </Touchable>
    <IconButton icon="pencil-outline" color="muted" label={`Rename ${name}`} onPress={onRename} />
    {canDelete && (
      <IconButton
        icon="trash-can-outline"
        color="muted"
        label={`Delete ${name}`}
        onPress={onDelete}
      />
    )}
  </View>
);

export default SessionRow;
