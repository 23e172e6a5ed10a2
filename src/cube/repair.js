import { countFacelets, replaceFacelets, rotateFace } from './faceletEdits';
import { FACELETS_PER_FACE, FACES, SOLVED_FACELETS } from './facelets';
import { CORNER_FACELET_INDEXES, EDGE_FACELET_INDEXES, findPiece, getPieceColors } from './pieces';
import { validateFacelets } from './validation';

// Simplest first, since a symmetric face looks the same after several of them.
const FACE_QUARTER_TURNS = [0, 1, -1, 2];

// By face index: the piece positions whose colors are all known once that face is fixed.
const POSITIONS_BY_LAST_FACE = FACES.map((face) =>
  [...EDGE_FACELET_INDEXES, ...CORNER_FACELET_INDEXES].filter(
    (faceletIndexes) => SOLVED_FACELETS[Math.max(...faceletIndexes)] === face,
  ),
);

const listDistinctRotations = (facelets, face) =>
  FACE_QUARTER_TURNS.map((quarterTurns) => ({
    facelets: rotateFace(facelets, face, quarterTurns),
    faceRotations: quarterTurns === 0 ? [] : [{ face, quarterTurns }],
  })).filter(
    (rotation, index, rotations) =>
      rotations.findIndex((other) => other.facelets === rotation.facelets) === index,
  );

/** Identifies each piece that `faceIndex` completes by its lowest home index; null if impossible. */
const identifyPieces = (facelets, faceIndex) =>
  POSITIONS_BY_LAST_FACE[faceIndex].map((faceletIndexes) => {
    const homeIndexes = findPiece(SOLVED_FACELETS, getPieceColors(facelets, faceletIndexes));
    return homeIndexes && Math.min(...homeIndexes);
  });

/**
 * Yields each distinct valid state among the 4^6 face rotations. It backtracks at the first
 * impossible or repeated piece.
 */
function* searchFaceRotations(facelets, faceIndex = 0, faceRotations = [], pieceIds = []) {
  if (faceIndex === FACES.length) {
    if (validateFacelets(facelets) === null) yield { facelets, faceRotations };
    return;
  }
  for (const rotation of listDistinctRotations(facelets, FACES[faceIndex])) {
    const nextIds = pieceIds.concat(identifyPieces(rotation.facelets, faceIndex));
    if (!nextIds.includes(null) && new Set(nextIds).size === nextIds.length) {
      const nextRotations = faceRotations.concat(rotation.faceRotations);
      yield* searchFaceRotations(rotation.facelets, faceIndex + 1, nextRotations, nextIds);
    }
  }
}

const listRecolorings = (facelets, faceletIndexes) => {
  const color = FACES.find((face) => countFacelets(facelets, face) < FACELETS_PER_FACE);
  return faceletIndexes
    .map((faceletIndex) => ({
      facelets: replaceFacelets(facelets, faceletIndex, color),
      recoloring: { faceletIndex, color },
    }))
    .filter((repair) => validateFacelets(repair.facelets) === null);
};

/**
 * Returns the only valid state that rotating faces or recoloring one facelet gives, as
 * `{ facelets, faceRotations: [{ face, quarterTurns }] }` or
 * `{ facelets, recoloring: { faceletIndex, color } }`. Returns null when there are none or several,
 * or when `facelets` is valid.
 */
export const findRepair = (facelets) => {
  const fault = validateFacelets(facelets);
  if (!fault) return null;
  // Rotations keep the color counts and a recoloring changes them, so only one kind can succeed.
  const [firstRepair = null, secondRepair] =
    fault.code === 'colorCount'
      ? listRecolorings(facelets, fault.faceletIndexes)
      : searchFaceRotations(facelets);
  return secondRepair ? null : firstRepair;
};
