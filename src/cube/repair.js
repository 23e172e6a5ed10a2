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

const hasPossiblePieces = (facelets, faceIndex) =>
  POSITIONS_BY_LAST_FACE[faceIndex].every((faceletIndexes) =>
    findPiece(SOLVED_FACELETS, getPieceColors(facelets, faceletIndexes)),
  );

/** Backtracks over the 4^6 face rotations and yields each distinct valid state. */
function* searchFaceRotations(facelets, faceIndex = 0, faceRotations = []) {
  if (faceIndex === FACES.length) {
    if (validateFacelets(facelets) === null) yield { facelets, faceRotations };
    return;
  }
  for (const rotation of listDistinctRotations(facelets, FACES[faceIndex])) {
    if (hasPossiblePieces(rotation.facelets, faceIndex)) {
      const nextRotations = [...faceRotations, ...rotation.faceRotations];
      yield* searchFaceRotations(rotation.facelets, faceIndex + 1, nextRotations);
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
