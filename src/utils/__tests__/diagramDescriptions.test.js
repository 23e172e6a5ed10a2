import { YELLOW_TOP_FACELETS, applyNotation } from '../../cube/facelets';
import { describeDiagram } from '../diagramDescriptions';

const FACELETS = applyNotation(YELLOW_TOP_FACELETS, 'R');

describe('describeDiagram', () => {
  it('lists the whole front face in the corner view', () => {
    expect(describeDiagram(FACELETS, 'corner')).toContain(
      'Front face: green, green, white, green, green, white, green, green, white.',
    );
  });

  it('lists the bottom face in the view from below', () => {
    expect(describeDiagram(FACELETS, 'below')).toContain('Bottom face: white, white, blue,');
  });

  it('lists one row per side in the top view', () => {
    expect(describeDiagram(FACELETS, 'top')).toContain('Back row: yellow, blue, blue.');
  });
});
