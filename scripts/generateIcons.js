// Writes the app icons to assets/: a cube face in which four stickers merge into a quarter circle.
import path from 'node:path';
import { chromium } from '@playwright/test';
import playwrightConfig from '../playwright.config';
import tailwindConfig from '../tailwind.config';

const { colors } = tailwindConfig.theme;
const ICON_PIXELS = 1024;
const TILE_PITCH = 100;
const TILE_SIZE = 88;

const drawTile = (column, row, color) => {
  const [x, y] = [column, row].map((index) => index * TILE_PITCH - TILE_SIZE / 2);
  return `<rect x="${x}" y="${y}" width="${TILE_SIZE}" height="${TILE_SIZE}" rx="18" fill="${color}"/>`;
};

const TILES = [
  drawTile(-1, -1, colors.foreground),
  drawTile(-1, 0, colors.success),
  drawTile(-1, 1, colors.info),
  drawTile(0, 1, colors.danger),
  drawTile(1, 1, colors.streak),
].join('');

const QUARTER_CIRCLE = `<path d="M-26 26V-126A152 152 0 0 1 126 26Z" fill="${colors.primary}"
  stroke="${colors.primary}" stroke-width="36" stroke-linejoin="round"/>`;

const ICONS = [
  { fileName: 'icon.png', viewBoxSize: 440, background: colors.background },
  // Android masks an adaptive icon down to a circle of 61% of its width.
  { fileName: 'adaptive-icon.png', viewBoxSize: 680, background: 'transparent' },
];

const main = async () => {
  const browser = await chromium.launch(playwrightConfig.use.launchOptions);
  const page = await browser.newPage({ viewport: { width: ICON_PIXELS, height: ICON_PIXELS } });
  for (const { fileName, viewBoxSize, background } of ICONS) {
    const viewBox = [-viewBoxSize / 2, -viewBoxSize / 2, viewBoxSize, viewBoxSize].join(' ');
    await page.setContent(`<body style="margin: 0; background: ${background}">
      <svg display="block" viewBox="${viewBox}">${TILES}${QUARTER_CIRCLE}</svg></body>`);
    await page.screenshot({
      path: path.join(__dirname, '../assets', fileName),
      omitBackground: true,
    });
  }
  await browser.close();
};

main();
