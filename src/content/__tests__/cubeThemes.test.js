import { FACES } from '../../cube/facelets';
import { canUseTheme } from '../../domain/freeTier';
import CUBE_THEMES from '../cubeThemes.json';

const MIN_CONTRAST = 4.5;
const HUE_RANGE_BY_COLOR = {
  R: [-15, 12],
  L: [20, 38],
  D: [45, 65],
  F: [120, 165],
  B: [-165, -130],
};

const parseChannels = (hex) => hex.match(/\w\w/g).map((channel) => parseInt(channel, 16) / 255);

// WCAG 2 relative luminance.
const computeLuminance = (hex) => {
  const [red, green, blue] = parseChannels(hex).map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const computeContrast = (...hexColors) => {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

const computeHueDegrees = (hex) => {
  const [red, green, blue] = parseChannels(hex);
  return (Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue) * 180) / Math.PI;
};

it('has at least five premium themes', () => {
  expect(CUBE_THEMES.filter(({ id }) => !canUseTheme(id, false)).length).toBeGreaterThanOrEqual(5);
});

describe.each(CUBE_THEMES)('theme $id', ({ colors }) => {
  it.each(FACES)('has legible letters on %s', (color) => {
    expect(computeContrast(colors.letter, colors[color])).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  it('has legible letters on dimmed facelets', () => {
    expect(computeContrast(colors.dimmedLetter, colors.dimmed)).toBeGreaterThanOrEqual(
      MIN_CONTRAST,
    );
  });

  it('keeps white near full luminance', () => {
    expect(computeLuminance(colors.U)).toBeGreaterThan(0.9);
  });

  it.each(Object.entries(HUE_RANGE_BY_COLOR))('keeps the hue of %s', (color, [minHue, maxHue]) => {
    const hue = computeHueDegrees(colors[color]);
    expect(hue).toBeGreaterThan(minHue);
    expect(hue).toBeLessThan(maxHue);
  });
});
