import { globSync } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import { basename, dirname, join, sep } from 'node:path';
import { chunk, groupBy } from 'es-toolkit';
import sharp from 'sharp';
import { SCREENSHOT_DIRECTORY } from './screenshot-directory.ts';

const SHEET_DIRECTORY = join(SCREENSHOT_DIRECTORY, 'sheets');
const CAPTURES_PER_SHEET = 5;
const TILE_WIDTH = 390;
const TILE_MARGIN = 6;
const CAPTION_HEIGHT = 36;
const BACKGROUND_COLOR = '#D9DEE7';

function createTile(capturePath: string): Promise<Buffer> {
  const caption = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${TILE_WIDTH}" height="${CAPTION_HEIGHT}">
      <text x="50%" y="24" text-anchor="middle" font-family="sans-serif" font-size="18">
        ${basename(capturePath, '.png')}
      </text>
    </svg>`;
  return sharp(join(SCREENSHOT_DIRECTORY, capturePath))
    .resize(TILE_WIDTH)
    .extend({
      top: TILE_MARGIN,
      left: TILE_MARGIN,
      right: TILE_MARGIN,
      bottom: CAPTION_HEIGHT,
      background: BACKGROUND_COLOR,
    })
    .composite([{ input: Buffer.from(caption), gravity: 'south' }])
    .toBuffer();
}

async function writeSheet(name: string, capturePaths: string[]): Promise<void> {
  const tiles = await Promise.all(capturePaths.map(createTile));
  const sheet =
    tiles.length === 1 ? sharp(tiles[0]) : sharp(tiles, { join: { across: tiles.length } });
  await sheet.png().toFile(join(SHEET_DIRECTORY, `${name}.png`));
}

/** Writes `screenshots/sheets/<configuration>-<area>-<number>.png`. */
async function writeContactSheets(): Promise<void> {
  await rm(SHEET_DIRECTORY, { recursive: true, force: true });
  await mkdir(SHEET_DIRECTORY, { recursive: true });
  const capturePaths = globSync('*/*/*.png', { cwd: SCREENSHOT_DIRECTORY });

  for (const [directory, areaPaths] of Object.entries(
    groupBy(capturePaths.sort(), (path) => dirname(path)),
  )) {
    for (const [index, sheetPaths] of chunk(areaPaths, CAPTURES_PER_SHEET).entries()) {
      await writeSheet(`${directory.replace(sep, '-')}-${index + 1}`, sheetPaths);
    }
  }
}

await writeContactSheets();
