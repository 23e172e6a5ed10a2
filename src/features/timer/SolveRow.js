import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { memo } from 'react';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { formatSolveTime, getEffectiveTimeMs } from '../../domain/solveTime';
import { tw } from '../../utils/tw';
import SwipeToDelete from './SwipeToDelete';
import { useSolveDeletion } from './useSolveDeletion';

const SCREEN_READER_ACTIONS = [{ name: 'delete', label: 'Delete' }];

const SolveRow = ({ solve, isBest, isMotionReduced }) => {
  const navigation = useNavigation();
  const deleteWithUndo = useSolveDeletion();
  const timeText = formatSolveTime(getEffectiveTimeMs(solve));
  const dateText = format(solve.createdAt, 'd MMM yyyy, HH:mm');
  const isPlusTwo = solve.penalty === 'plus2';
  const labelParts = [`Solve ${timeText}`, isPlusTwo && 'includes +2', isBest && 'best', dateText];

  return (
    <SwipeToDelete isMotionReduced={isMotionReduced} onDelete={() => deleteWithUndo(solve)}>
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        accessibilityActions={SCREEN_READER_ACTIONS}
        onAccessibilityAction={() => deleteWithUndo(solve)}
        onPress={() => navigation.navigate('SolveDetail', { solveId: solve.id })}
        style={tw`mx-4 gap-0.5 border-b border-border py-2.5`}
      >
        <View style={tw`flex-row items-center gap-2`}>
          <AppText
            variant="mono"
            color={solve.penalty === 'dnf' ? 'danger' : 'foreground'}
            style={tw`text-[19px] leading-[26px]`}
          >
            {timeText}
          </AppText>
          {isPlusTwo && <Badge label="+2" color="streak" style={tw`self-center`} />}
          {isBest && <Icon name="trophy" size={18} color="primary" />}
          <AppText variant="caption" color="muted" style={tw`flex-1 text-right`}>
            {dateText}
          </AppText>
          <Icon name="chevron-right" size={18} color="muted" style={tw`-mx-1`} />
        </View>
        <AppText
          variant="mono"
          color="muted"
          numberOfLines={1}
          style={tw`text-[12px] leading-[18px] tracking-[-0.8px]`}
        >
          {solve.scramble || 'No scramble'}
        </AppText>
      </Touchable>
    </SwipeToDelete>
  );
};

export default memo(SolveRow);
