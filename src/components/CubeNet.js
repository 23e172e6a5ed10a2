import { memo } from 'react';
import { View } from 'react-native';
import { NET_COLUMN_COUNT, NET_ROW_COUNT, drawNet } from '../cube/drawing/net';
import { describeHold } from '../utils/cubeDescriptions';
import CubeDrawing from './CubeDrawing';

/** The six faces, unfolded. The height is 3/4 of `width`. */
const CubeNet = ({ facelets, width }) => (
  <View accessible role="img" aria-label={`Unfolded cube. ${describeHold(facelets)}`}>
    <CubeDrawing
      drawing={drawNet(facelets)}
      width={width}
      height={(width * NET_ROW_COUNT) / NET_COLUMN_COUNT}
    />
  </View>
);

export default memo(CubeNet);
