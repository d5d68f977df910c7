import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';

const SEA_LEVEL_GREY = '35%';

/** Joins Marble's elevation tiles into one greyscale WebP of the world, with the sea at zero. */
export function packRelief(shareDirectory) {
  const tileDirectory = path.join(shareDirectory, 'marble/data/maps/earth/srtm/2');
  const tilePaths = readdirSync(tileDirectory, { recursive: true })
    .filter(name => name.endsWith('.jpg'))
    .sort()
    .map(name => path.join(tileDirectory, name));
  const options = { maxBuffer: 256 * 1024 * 1024 };
  const worldImage = execFileSync(
    'montage',
    [...tilePaths, '-tile', '8x4', '-geometry', '+0+0', 'pgm:-'],
    options
  );
  return execFileSync(
    'convert',
    ['pgm:-', '-level', `${SEA_LEVEL_GREY},100%`, '-resize', '3600x', '-quality', '75', 'webp:-'],
    { ...options, input: worldImage }
  );
}
