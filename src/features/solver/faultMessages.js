import { COLOR_NAME_BY_FACE } from '../../cube/colors';
import { countFacelets } from '../../cube/faceletEdits';
import { FACELETS_PER_FACE, FACES, UNSET_FACELET } from '../../cube/facelets';
import { CELL_NAMES, NAME_BY_FACE, getFaceAtIndex } from './entryFaces';

const WORDING_BY_CODE = {
  duplicateCenter: {
    title: 'Two centres are the same colour',
    message: 'Each face has its own centre colour. Clear the cube and enter it again.',
  },
  invalidPiece: {
    title: 'A piece has impossible colours',
    message:
      'No real cube has these colours together, in this order. Check the highlighted stickers, and which way up you held each face.',
  },
  duplicatePiece: {
    title: 'The same piece appears twice',
    message: 'A cube has only one of each corner and edge. Check the highlighted stickers.',
  },
  edgeFlip: {
    title: 'One edge is flipped',
    message:
      'Check the highlighted stickers. If they all match your cube, an edge was put in backwards: take any edge out, flip it, and update its two stickers here.',
  },
  cornerTwist: {
    title: 'One corner is twisted',
    message:
      'Check the highlighted stickers. If they all match your cube, a corner got twisted in place: twist any corner by hand and update its three stickers here. If this message comes back, twist it once more the same way.',
  },
  permutationParity: {
    title: 'Two pieces are swapped',
    message:
      'Check the highlighted stickers. If they all match your cube, it was put together wrongly: take any two edges out, swap them, and update their stickers here.',
  },
};

// The no-break space keeps a count on the same line as its color.
const formatColorCount = (facelets, color) =>
  `${countFacelets(facelets, color)}\u00A0${COLOR_NAME_BY_FACE[color]}`;

const describeColorCounts = (facelets) => {
  const formatCounts = (isListed) =>
    FACES.filter((color) => isListed(countFacelets(facelets, color)))
      .map((color) => formatColorCount(facelets, color))
      .join(', ');
  const surplus = formatCounts((count) => count > FACELETS_PER_FACE);
  const shortage = formatCounts((count) => count < FACELETS_PER_FACE);
  const unsetCount = countFacelets(facelets, UNSET_FACELET);
  const rule = 'Each colour needs exactly 9 stickers.';

  if (!surplus) {
    return {
      title: unsetCount === 1 ? '1 sticker has no colour' : `${unsetCount} stickers have no colour`,
      message: `${rule} So far you have ${shortage}.`,
    };
  }
  const remainder = unsetCount > 0 ? `${unsetCount} with no colour` : `only ${shortage}`;
  return {
    title: 'The colour counts are wrong',
    message: `${rule} You have ${surplus} and ${remainder}. Check the highlighted stickers.`,
  };
};

/** Returns the `{ title, message }` of a fault that validateFacelets found in `facelets`. */
export const describeFault = ({ code }, facelets) =>
  code === 'colorCount' ? describeColorCounts(facelets) : WORDING_BY_CODE[code];

export const describeRepair = ({ faceRotations, recoloring }) => {
  if (recoloring) {
    const { faceletIndex, color } = recoloring;
    const cellName = CELL_NAMES[faceletIndex % FACELETS_PER_FACE];
    const faceName = NAME_BY_FACE[getFaceAtIndex(faceletIndex)];
    return `The ${cellName} sticker of the ${faceName} face is probably ${COLOR_NAME_BY_FACE[color]}.`;
  }
  const faceNames = faceRotations.map(({ face }) => NAME_BY_FACE[face]);
  const lastFaceName = faceNames.pop();
  if (faceNames.length > 0) {
    return `The ${faceNames.join(', ')} and ${lastFaceName} faces look turned.`;
  }
  const appearance = faceRotations[0].quarterTurns === 2 ? 'upside down' : 'turned a quarter turn';
  return `The ${lastFaceName} face looks ${appearance}.`;
};
