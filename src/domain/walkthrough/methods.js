import { DAISY_STAGE } from './beginner/daisy';
import { LAST_CORNERS_STAGE } from './beginner/lastCorners';
import { LAST_EDGES_STAGE } from './beginner/lastEdges';
import { MIDDLE_LAYER_STAGE } from './beginner/middleLayer';
import { WHITE_CORNERS_STAGE } from './beginner/whiteCorners';
import { WHITE_CROSS_STAGE } from './beginner/whiteCross';
import { YELLOW_CROSS_STAGE } from './beginner/yellowCross';
import { YELLOW_FACE_STAGE } from './beginner/yellowFace';
import { CROSS_STAGE } from './cfop/cross';
import { OLL_STAGE } from './cfop/oll';
import { PAIR_STAGES } from './cfop/pairs';
import { PLL_STAGE } from './cfop/pll';

const STAGES_BY_METHOD_ID = {
  beginner: [
    DAISY_STAGE,
    WHITE_CROSS_STAGE,
    WHITE_CORNERS_STAGE,
    MIDDLE_LAYER_STAGE,
    YELLOW_CROSS_STAGE,
    YELLOW_FACE_STAGE,
    LAST_CORNERS_STAGE,
    LAST_EDGES_STAGE,
  ],
  cfop: [CROSS_STAGE, ...PAIR_STAGES, OLL_STAGE, PLL_STAGE],
  cross: [CROSS_STAGE],
};

export const getMethodStages = (methodId) => {
  const stages = STAGES_BY_METHOD_ID[methodId];
  if (!stages) throw new RangeError(`unknown methodId "${methodId}"`);
  return stages;
};
