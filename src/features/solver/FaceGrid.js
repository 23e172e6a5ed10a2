import { View } from 'react-native';
import { getFirstFaceletIndex } from '../../cube/faceletEdits';
import { useCubeTheme } from '../../hooks/useCubeTheme';
import { tw } from '../../utils/tw';
import ColorTile from './ColorTile';
import { getAdjacentFace } from './entryFaces';
import FaceletButton from './FaceletButton';

const EDGE_THICKNESS = 15;
const BODY_PADDING = 4;
const CELL_INDEX_ROWS = [
  [0, 1, 2],
  [3, 4, 5],
  [6, 7, 8],
];

const AdjacentColor = ({ face, side, length }) => (
  <ColorTile
    color={getAdjacentFace(face, side)}
    fontSize={11}
    style={[
      tw.style(`rounded-${side[0]}-lg`),
      side === 'top' || side === 'bottom'
        ? { width: length, height: EDGE_THICKNESS }
        : { width: EDGE_THICKNESS, height: length },
    ]}
  />
);

/** One face at touch size, with the center color of each adjacent face on its edges. */
const FaceGrid = ({ facelets, face, faceletSize, highlightedIndexes, onFaceletPress }) => {
  const { colors } = useCubeTheme();

  const renderFacelet = (cellIndex) => {
    const faceletIndex = getFirstFaceletIndex(face) + cellIndex;
    return (
      <FaceletButton
        key={cellIndex}
        faceletIndex={faceletIndex}
        color={facelets[faceletIndex]}
        size={faceletSize}
        isHighlighted={highlightedIndexes.includes(faceletIndex)}
        onPress={onFaceletPress}
      />
    );
  };

  return (
    <View style={tw`items-center`}>
      <AdjacentColor face={face} side="top" length={faceletSize} />
      <View style={tw`flex-row items-center`}>
        <AdjacentColor face={face} side="left" length={faceletSize} />
        <View style={[tw`rounded-xl`, { padding: BODY_PADDING, backgroundColor: colors.body }]}>
          {CELL_INDEX_ROWS.map((cellIndexes, rowIndex) => (
            <View key={rowIndex} style={tw`flex-row`}>
              {cellIndexes.map(renderFacelet)}
            </View>
          ))}
        </View>
        <AdjacentColor face={face} side="right" length={faceletSize} />
      </View>
      <AdjacentColor face={face} side="bottom" length={faceletSize} />
    </View>
  );
};

export default FaceGrid;
