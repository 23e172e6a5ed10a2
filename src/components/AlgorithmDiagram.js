import { memo } from 'react';
import { getDimmedCaseFacelets, getPermutationArrows } from '../domain/algorithmFigures';
import CubeDiagram from './CubeDiagram';

const VIEW_BY_CATEGORY = { trigger: 'corner', cfop: 'corner', oll: 'top', pll: 'top' };

/** Draws the case that `algorithm` solves. Without a `label`, screen readers skip it. */
const AlgorithmDiagram = ({ algorithm, size, label }) => (
  <CubeDiagram
    facelets={getDimmedCaseFacelets(algorithm)}
    view={VIEW_BY_CATEGORY[algorithm.category]}
    arrows={algorithm.category === 'pll' ? getPermutationArrows(algorithm) : undefined}
    size={size}
    label={label}
  />
);

export default memo(AlgorithmDiagram);
