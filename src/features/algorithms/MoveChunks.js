import { View } from 'react-native';
import AppText from '../../components/AppText';
import { describeSequence } from '../../utils/moveDescriptions';
import { tw } from '../../utils/tw';

/** An algorithm's notation, in the groups in which it is memorized. */
const MoveChunks = ({ chunks, style }) => (
  <View style={[tw`flex-row flex-wrap gap-1.5`, style]}>
    {chunks.map((chunk, chunkIndex) => (
      <View
        key={chunkIndex}
        accessible
        aria-label={describeSequence(chunk)}
        style={tw`max-w-full rounded-lg bg-raised px-2 py-1`}
      >
        <AppText variant="mono">{chunk}</AppText>
      </View>
    ))}
  </View>
);

export default MoveChunks;
