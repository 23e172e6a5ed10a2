import { memo } from 'react';
import { View } from 'react-native';
import { CAMERA_BY_VIEW } from '../cube/drawing/camera';
import { projectCube } from '../cube/drawing/projection';
import { drawTopView } from '../cube/drawing/topView';
import CubeDrawing from './CubeDrawing';

const createDrawing = (facelets, view, arrows) =>
  view === 'top' ? drawTopView(facelets, arrows) : projectCube(facelets, CAMERA_BY_VIEW[view]);

/**
 * A static picture. `view` is `top` (U with its side strips and optional `arrows`), `corner` (U, F
 * and R) or `below` (D, F and R). Without a `label`, screen readers skip it.
 */
const CubeDiagram = ({ facelets, view, size, arrows, theme, label }) => (
  <View accessible={Boolean(label)} aria-hidden={!label} role="img" aria-label={label}>
    <CubeDrawing
      drawing={createDrawing(facelets, view, arrows)}
      width={size}
      height={size}
      theme={theme}
    />
  </View>
);

export default memo(CubeDiagram);
