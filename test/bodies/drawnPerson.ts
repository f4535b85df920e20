import sharp from 'sharp';

import { asCopy, samplePath } from '../photos';
import { orientPose, POSES, type Offset, type Pose } from './poses';

const SKIN = '#e9a988';
const SKIN_SHADOW = '#a9684c';
/** The head of the middle person in sample 3, and the same region in face widths from the centre of her face. */
const HEAD_REGION = { left: 1070, top: 130, width: 300, height: 385 };
const HEAD_RECTANGLE = 'x="-.52" y="-1.05" width="1.22" height="1.57"';

/** The distance from the wrist to the fingertips, and the sideways offset of the outer fingertips. */
const HAND_SHAPES = { relaxed: { length: 1.02, spread: 0.02 }, splayed: { length: 1.02, spread: 0.25 } };

async function drawHead(): Promise<string> {
  const { width, height } = HEAD_REGION;
  const mask = Buffer.from(
    `<svg width="${width}" height="${height}"><ellipse cx="50%" cy="50%" rx="50%" ry="50%"/></svg>`,
  );
  const png = await sharp(samplePath(3))
    .extract(HEAD_REGION)
    .ensureAlpha()
    .composite([{ input: mask, blend: 'dest-in' }])
    .png()
    .toBuffer();
  return `<image transform="rotate(-6)" ${HEAD_RECTANGLE} href="data:image/png;base64,${png.toString('base64')}"/>`;
}

const drawStroke = (points: Offset[], width: number, colour: string, fill = 'none') =>
  `<polyline points="${points.join(' ')}" stroke="${colour}" stroke-width="${width}" fill="${fill}"/>`;

const drawOutlinedStroke = (points: Offset[], width: number, colour: string, outline: string) =>
  drawStroke(points, width + 0.04, outline) + drawStroke(points, width, colour);

function drawHand([elbowX, elbowY]: Offset, [x, y]: Offset, shape: keyof typeof HAND_SHAPES): string {
  const { length, spread } = HAND_SHAPES[shape];
  const fingers = [-1, -0.33, 0.33, 1].map((position): Offset[] => [
    [0.5, 0.19 * position],
    [length - 0.12 * Math.abs(position), (0.2 + spread) * position],
  ]);
  const thumb: Offset[] = [
    [0.15, -0.12],
    [0.33, -0.33],
    [0.55, -0.42 - spread],
  ];
  const digits = [...fingers, thumb].map((points) => drawOutlinedStroke(points, 0.105, SKIN, SKIN_SHADOW));
  const angle = (Math.atan2(y - elbowY, x - elbowX) * 180) / Math.PI;
  return `<g transform="translate(${x} ${y}) rotate(${angle})">${digits.join('')}<path d="M0 -.16L.55 -.25V.25L.2 .24L0 .16Z" fill="${SKIN}"/></g>`;
}

interface DrawnPerson {
  pose?: Pose;
  /** The centre of the face and its width, in pixels. */
  x?: number;
  y?: number;
  faceWidth?: number;
  hands?: keyof typeof HAND_SHAPES;
}

/** SVG of a person in a T-shirt and jeans, with a photographed head. */
async function drawPerson({
  pose = POSES.relaxed,
  x = 300,
  y = 150,
  faceWidth = 56,
  hands = 'relaxed',
}: DrawnPerson) {
  const sides = orientPose(pose);
  const [left, right] = sides;
  const parts = [
    ...sides.flatMap(({ hip, knee, ankle }) => [
      drawStroke([ankle, [1.5 * ankle[0], ankle[1] + 0.45]], 0.5, '#2b2018'),
      drawStroke([hip, knee], 0.95, '#2d4468'),
      drawStroke([knee, ankle], 0.65, '#2d4468'),
    ]),
    drawStroke(
      [
        [0, 0],
        [0, left.shoulder[1]],
      ],
      0.55,
      SKIN,
    ),
    drawStroke(
      [left.shoulder, right.shoulder, right.hip, left.hip, left.shoulder],
      0.7,
      '#b03038',
      '#b03038',
    ),
    await drawHead(),
    ...sides.flatMap(({ shoulder, elbow, wrist }) => [
      drawOutlinedStroke([shoulder, elbow], 0.58, '#b03038', '#701820'),
      drawOutlinedStroke([elbow, wrist], 0.36, SKIN, SKIN_SHADOW),
      drawHand(elbow, wrist, hands),
    ]),
  ];
  return `<g transform="translate(${x} ${y}) scale(${faceWidth})" stroke-linecap="round" stroke-linejoin="round">${parts.join('')}</g>`;
}

/** SVG of overlapping boxes in many colours, like full shelves. */
export const CLUTTER = Array.from({ length: 900 }, (_, index) => {
  const colour = `hsl(${(index * 47) % 360} 70% ${20 + ((index * 29) % 65)}%)`;
  return `<rect x="${(index * 137) % 607}" y="${(index * index * 31) % 769}" width="${14 + (index % 30)}" height="${44 - (index % 27)}" fill="${colour}"/>`;
}).join('');

/** A JPEG, 600 px wide, of `people` in front of a plain wall and the SVG `background`. */
export async function drawPhoto(
  people: DrawnPerson[],
  { height = 768, background = '' } = {},
): Promise<Buffer> {
  const foreground = await Promise.all(people.map(drawPerson));
  const svg = `<svg width="600" height="${height}"><rect width="100%" height="100%" fill="#cfd4d8"/>${background}${foreground.join('')}</svg>`;
  return asCopy(sharp(Buffer.from(svg)));
}
