import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Keyboard, View } from 'react-native';
import AlgorithmDiagram from '../../components/AlgorithmDiagram';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { canOpenAlgorithm } from '../../domain/freeTier';
import { useIsPremium } from '../../hooks/useIsPremium';
import { describeSequence } from '../../utils/moveDescriptions';
import { tw } from '../../utils/tw';
import FavoriteButton from './FavoriteButton';

const DIAGRAM_SIZE = 72;
const NO_BREAK_SPACE = '\u00A0';

/** Returns notation that wraps between chunks only. */
const joinUnbreakableChunks = (chunks) =>
  chunks.map((chunk) => chunk.replace(/ /g, NO_BREAK_SPACE)).join(' ');

const LockLabel = () => (
  <View style={tw`flex-row items-center gap-1`}>
    <Icon name="lock" size={15} color="muted" />
    <AppText variant="caption" color="muted">
      Premium
    </AppText>
  </View>
);

const AlgorithmRow = ({ algorithm }) => {
  const navigation = useNavigation();
  const isUnlocked = canOpenAlgorithm(algorithm, useIsPremium());

  const handlePress = () => {
    Keyboard.dismiss();
    if (isUnlocked) navigation.navigate('AlgorithmDetail', { algorithmId: algorithm.id });
    else navigation.navigate('Upgrade', { reason: 'algorithms' });
  };

  return (
    <Card style={tw`mb-2 flex-row p-0`}>
      <Touchable
        aria-label={isUnlocked ? algorithm.name : `${algorithm.name}, locked`}
        accessibilityHint={isUnlocked ? describeSequence(algorithm.moves) : 'Offers Premium'}
        onPress={handlePress}
        style={tw`flex-1 flex-row items-center gap-3 py-2 pl-2`}
      >
        <AlgorithmDiagram algorithm={algorithm} size={DIAGRAM_SIZE} />
        <View style={tw`flex-1 gap-1`}>
          <AppText variant="label">{algorithm.name}</AppText>
          {isUnlocked ? (
            <AppText variant="mono" color="muted" style={tw`text-[13px] leading-[18px]`}>
              {joinUnbreakableChunks(algorithm.chunks)}
            </AppText>
          ) : (
            <LockLabel />
          )}
        </View>
      </Touchable>
      <FavoriteButton algorithm={algorithm} style={tw`w-12`} />
    </Card>
  );
};

export default memo(AlgorithmRow);
