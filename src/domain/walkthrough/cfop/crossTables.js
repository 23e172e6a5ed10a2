// An edge's coordinate is the index, in EDGE_FACELETS, of its bottom-color facelet. A pair
// coordinate packs 2 edges, and a cross coordinate 2 pairs.
import { getCenterColor, SOLVED_FACELETS } from '../../../cube/facelets';
import { computeFaceletDestinations } from '../../../cube/geometry';
import { EDGE_FACELET_INDEXES, findPiece } from '../../../cube/pieces';

const EDGE_FACELETS = EDGE_FACELET_INDEXES.flat();
const EDGE_COORDINATE_COUNT = EDGE_FACELETS.length;
const PAIR_COORDINATE_COUNT = EDGE_COORDINATE_COUNT ** 2;
// Covers 11,377 of the 190,080 crosses. A deeper table costs more to build than its searches save.
const PRUNING_DEPTH = 4;

/** In order of preference among crosses of equal length: B is the hardest face to turn. */
export const CROSS_MOVES = ['R', 'L', 'D', 'F', 'U', 'B'].flatMap((family) =>
  [1, -1, 2].map((quarterTurns) => ({ family, quarterTurns })),
);

export const getCrossCoordinate = (facelets) =>
  ['F', 'R', 'B', 'L'].reduce((coordinate, face) => {
    const edge = getCenterColor(facelets, 'D') + getCenterColor(facelets, face);
    const [faceletIndex] = findPiece(facelets, edge);
    return coordinate * EDGE_COORDINATE_COUNT + EDGE_FACELETS.indexOf(faceletIndex);
  }, 0);

export const applyMoveTable = (coordinate, moveTable) =>
  moveTable[Math.floor(coordinate / PAIR_COORDINATE_COUNT)] * PAIR_COORDINATE_COUNT +
  moveTable[coordinate % PAIR_COORDINATE_COUNT];

/** Returns the pair coordinate after `move`, by pair coordinate. */
const buildMoveTable = (move) => {
  const destinations = computeFaceletDestinations(move);
  const edgeTable = EDGE_FACELETS.map((index) => EDGE_FACELETS.indexOf(destinations[index]));
  return edgeTable.flatMap((first) =>
    edgeTable.map((second) => first * EDGE_COORDINATE_COUNT + second),
  );
};

/** Returns a lower bound on the distance by cross coordinate, exact up to PRUNING_DEPTH. */
const buildPruningTable = (moveTables) => {
  const distances = new Uint8Array(PAIR_COORDINATE_COUNT ** 2).fill(PRUNING_DEPTH + 1);
  const queue = [getCrossCoordinate(SOLVED_FACELETS)];
  distances[queue[0]] = 0;
  for (let index = 0; distances[queue[index]] < PRUNING_DEPTH; index += 1) {
    const nextDistance = distances[queue[index]] + 1;
    for (const moveTable of moveTables) {
      const neighbor = applyMoveTable(queue[index], moveTable);
      if (distances[neighbor] > nextDistance) {
        distances[neighbor] = nextDistance;
        queue.push(neighbor);
      }
    }
  }
  return distances;
};

let crossTables = null;

/** Returns `{ moveTables, pruningTable }`, built on first use. `moveTables` follows CROSS_MOVES. */
export const getCrossTables = () => {
  if (!crossTables) {
    const moveTables = CROSS_MOVES.map(buildMoveTable);
    crossTables = { moveTables, pruningTable: buildPruningTable(moveTables) };
  }
  return crossTables;
};
