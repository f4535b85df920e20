import type { JudgedPhoto, UnitBox } from '@winnow/contract';
import sharp from 'sharp';

export interface Tile {
  jpeg: Uint8Array;
  caption: string;
  /** Its subjects and flaws are drawn on the photo, and its scores and reason written below. */
  result?: JudgedPhoto;
}

const SIDE = 320;
const LINE = 14;
const CELL = { width: SIDE + 4, height: SIDE + 5 * LINE };
const COLUMNS = 6;
const TILES_A_PAGE = 18;
const EYE_COLOURS = { open: 'lime', closed: 'red', unknown: 'yellow' };

const escaped = (text: string) => text.replace(/[<>&]/g, (character) => `&#${character.charCodeAt(0)};`);

const label = (text: string, x: number, y: number, colour: string) =>
  `<text x="${x}" y="${y}" fill="${colour}" font-size="11" font-family="sans-serif">${escaped(text)}</text>`;

function linesAbout({
  rank,
  score,
  contentType,
  face,
  pose,
  background,
  technical,
  impact,
  flaws,
  reason,
}: JudgedPhoto) {
  const parts = `F${face ?? '–'} P${pose ?? '–'} B${background} T${technical} I${impact}`;
  return [`#${rank} ${score} ${contentType} ${parts}`, flaws.join(' '), reason];
}

async function drawTile({ jpeg, caption, result }: Tile, index: number) {
  const { data, info } = await sharp(jpeg, { autoOrient: true })
    .resize(SIDE, SIDE, { fit: 'inside' })
    .toBuffer({ resolveWithObject: true });
  const outline = ({ x, y, width, height }: UnitBox, colour: string, text: string) =>
    `<g transform="translate(${x * info.width} ${y * info.height})">${label(text, 0, -2, colour)}
      <rect width="${width * info.width}" height="${height * info.height}" fill="none" stroke="${colour}"/></g>`;
  const marks = [
    ...(result?.flawPlaces ?? []).map(({ box, flaw }) => outline(box, 'magenta', `\u2003${flaw}`)),
    ...(result?.subjects ?? []).map(({ box, eyes, person }) =>
      outline(box, EYE_COLOURS[eyes], String(person)),
    ),
    ...[caption, ...(result ? linesAbout(result) : [])].map((line, row) =>
      label(line, 0, info.height + LINE * (row + 1), 'white'),
    ),
  ];
  const drawing = Buffer.from(`<svg width="${SIDE}" height="${CELL.height}">${marks.join('')}</svg>`);
  const place = { left: (index % COLUMNS) * CELL.width, top: Math.floor(index / COLUMNS) * CELL.height };
  return [data, drawing].map((input) => ({ input, ...place }));
}

/** Writes `stem-1.jpg`, `stem-2.jpg` and so on. */
export async function writeSheets(stem: string, tiles: Tile[]): Promise<void> {
  for (let first = 0; first < tiles.length; first += TILES_A_PAGE) {
    const page = tiles.slice(first, first + TILES_A_PAGE);
    const size = { width: COLUMNS * CELL.width, height: Math.ceil(page.length / COLUMNS) * CELL.height };
    await sharp({ create: { ...size, channels: 3, background: 'black' } })
      .composite((await Promise.all(page.map(drawTile))).flat())
      .toFile(`${stem}-${first / TILES_A_PAGE + 1}.jpg`);
  }
}
