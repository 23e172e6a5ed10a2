import { CAMERA_BY_VIEW, orbitCamera, zoomCamera } from '../camera';

describe('camera', () => {
  it.each([
    [0.1, 0.6],
    [1.5, 1.5],
    [10, 2],
  ])('limits a zoom factor of %d to %d', (zoomFactor, expectedZoom) => {
    expect(zoomCamera(CAMERA_BY_VIEW.corner, zoomFactor).zoom).toBe(expectedZoom);
  });

  it.each([10, -10])('stops short of the pole after a pitch change of %d', (pitchChange) => {
    const { pitch } = orbitCamera(CAMERA_BY_VIEW.corner, 0, pitchChange);
    expect(Math.abs(pitch)).toBeLessThan(Math.PI / 2);
  });
});
