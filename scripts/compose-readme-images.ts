/** Composes the README's pictures from the output of the `screenshots` browser suite. */
import path from 'node:path';

import sharp from 'sharp';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const SCREEN_WIDTH = 468;
const SCREEN_HEIGHT = 1013;
const GAP = 28;
const BACKGROUND_COLOR = '#D5DCE6';
const CORNER_MASK = Buffer.from(
  `<svg width="${SCREEN_WIDTH}" height="${SCREEN_HEIGHT}"><rect width="100%" height="100%" rx="28"/></svg>`,
);

const SCREENSHOTS_BY_IMAGE = {
  overview: ['light/spots', 'light/forecast', 'light/verdict-sheet-stops', 'light/window-sheet'],
  'overview-dark': ['dark/spot-form-open-sea', 'dark/tide-rule', 'dark/alerts-on', 'dark/session'],
};

function renderScreen(screenshotName: string): Promise<Buffer> {
  return sharp(path.join(ROOT_DIRECTORY, 'screenshots', `${screenshotName}.png`))
    .resize(SCREEN_WIDTH, SCREEN_HEIGHT)
    .ensureAlpha()
    .composite([{ input: CORNER_MASK, blend: 'dest-in' }])
    .toBuffer();
}

async function composeImage([imageName, screenshotNames]: [string, string[]]): Promise<void> {
  const screens = await Promise.all(screenshotNames.map(renderScreen));
  const getLeft = (index: number) => GAP + index * (SCREEN_WIDTH + GAP);
  const size = { width: getLeft(screens.length), height: SCREEN_HEIGHT + 2 * GAP };
  await sharp({ create: { ...size, channels: 3, background: BACKGROUND_COLOR } })
    .composite(screens.map((input, index) => ({ input, left: getLeft(index), top: GAP })))
    .png({ palette: true })
    .toFile(path.join(ROOT_DIRECTORY, 'docs/images', `${imageName}.png`));
}

void Promise.all(Object.entries(SCREENSHOTS_BY_IMAGE).map(composeImage));
