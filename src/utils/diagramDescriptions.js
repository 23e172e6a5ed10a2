import { COLOR_NAME_BY_FACE } from '../cube/colors';
import { FACELETS_PER_FACE, FACES } from '../cube/facelets';

const FACELETS_PER_ROW = 3;

const VISIBLE_REGIONS_BY_VIEW = {
  corner: [
    { name: 'Top face', face: 'U', faceletCount: FACELETS_PER_FACE },
    { name: 'Front face', face: 'F', faceletCount: FACELETS_PER_FACE },
    { name: 'Right face', face: 'R', faceletCount: FACELETS_PER_FACE },
  ],
  below: [
    { name: 'Bottom face', face: 'D', faceletCount: FACELETS_PER_FACE },
    { name: 'Front face', face: 'F', faceletCount: FACELETS_PER_FACE },
    { name: 'Right face', face: 'R', faceletCount: FACELETS_PER_FACE },
  ],
  top: [
    { name: 'Top face', face: 'U', faceletCount: FACELETS_PER_FACE },
    { name: 'Front row', face: 'F', faceletCount: FACELETS_PER_ROW },
    { name: 'Right row', face: 'R', faceletCount: FACELETS_PER_ROW },
    { name: 'Back row', face: 'B', faceletCount: FACELETS_PER_ROW },
    { name: 'Left row', face: 'L', faceletCount: FACELETS_PER_ROW },
  ],
};

const describeRegion = (facelets, { name, face, faceletCount }) => {
  const startIndex = FACES.indexOf(face) * FACELETS_PER_FACE;
  const colors = facelets.toUpperCase().slice(startIndex, startIndex + faceletCount);
  return `${name}: ${Array.from(colors, (color) => COLOR_NAME_BY_FACE[color]).join(', ')}.`;
};

/** Lists the colors that a CubeDiagram shows in `view`, each face in reading order. */
export const describeDiagram = (facelets, view) =>
  VISIBLE_REGIONS_BY_VIEW[view].map((region) => describeRegion(facelets, region)).join(' ');
