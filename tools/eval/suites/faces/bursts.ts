import type { LabelledPhoto } from '../../data';
import { plainSharpness, rightWinners, shareOf } from '../../figures';
import type { Context, Row, Suite } from '../../suite';
import { resizePhoto, type JudgedTile } from '../portrait/judgedPhotos';

/** In pixels: a face in a full-length group photo. */
const SMALL_FACE_WIDTH = 34;

const isFlawless = ({ label }: LabelledPhoto) => label.winner === '1';
const isLabelledClosed = ({ label }: LabelledPhoto) => label.flaw.split(';').includes('eyes_closed');
const isFlaggedClosed = ({ result }: JudgedTile) => result.flaws.includes('eyes_closed');

async function judgeBurst({ engine }: Context, burst: LabelledPhoto[]): Promise<JudgedTile[]> {
  const results = await engine.judge(burst.map(({ jpeg }) => jpeg));
  return burst.map((photo, index) => ({
    ...photo,
    caption: `${photo.name} ${photo.label.flaw}`,
    result: results[index],
  }));
}

/** Labels list only the clear flaws, so the flawless frames are the only ones known to have open eyes. */
async function measureEyeFlags(context: Context, sheetName: string, bursts: LabelledPhoto[][]) {
  const frames = (await Promise.all(bursts.map((burst) => judgeBurst(context, burst)))).flat();
  const closedFrames = frames.filter(isLabelledClosed);
  const openFrames = frames.filter(isFlawless);
  await context.sheet(sheetName, [
    ...closedFrames.filter((frame) => !isFlaggedClosed(frame)),
    ...openFrames.filter(isFlaggedClosed),
  ]);
  return {
    recall: shareOf(closedFrames.map(isFlaggedClosed)),
    falseFlags: { ...shareOf(openFrames.map(isFlaggedClosed)), lowerIsBetter: true },
  };
}

async function measurePairAccuracy(context: Context, bursts: LabelledPhoto[][]) {
  const pairs = [];
  for (const burst of bursts) {
    const frames = await Promise.all(
      (await judgeBurst(context, burst)).map(async (frame) => ({
        ...frame,
        sharpness: await plainSharpness(frame.jpeg),
      })),
    );
    const flawedFrames = frames.filter((frame) => !isFlawless(frame));
    pairs.push(
      ...frames
        .filter(isFlawless)
        .flatMap((flawless) => flawedFrames.map((flawed) => ({ flawless, flawed }))),
    );
  }
  const misses = pairs.filter(({ flawless, flawed }) => flawless.result.rank > flawed.result.rank);
  await context.sheet(
    'pairs',
    misses.flatMap(({ flawless, flawed }) => [flawless, flawed]),
  );
  return {
    ...shareOf(pairs.map((pair) => !misses.includes(pair))),
    baseline: shareOf(pairs.map(({ flawless, flawed }) => flawless.sharpness > flawed.sharpness)).value,
  };
}

async function evaluateGroupBursts(context: Context): Promise<Row[]> {
  const bursts = context.data.series('group-bursts').filter((burst) => burst.some(isFlawless));
  const winners = await rightWinners(context, 'winners', bursts);
  const pairs = await measurePairAccuracy(context, bursts);
  const { recall, falseFlags } = await measureEyeFlags(context, 'eyes', bursts);
  return [
    { measure: 'group-bursts: a flawless frame wins', ...winners, target: 1, floor: 1 },
    { measure: 'group-bursts: flawless beats flawed, in pairs', ...pairs, target: 0.92, floor: 0.92 },
    { measure: 'group-bursts: eyes_closed on closed frames', ...recall, floor: 0.88 },
    { measure: 'group-bursts: eyes_closed on flawless frames', ...falseFlags, floor: 0 },
  ];
}

async function createSmallFaceBurst({ engine }: Context, burst: LabelledPhoto[]): Promise<LabelledPhoto[]> {
  const { width, faces } = await engine.measure(burst[0].jpeg);
  const scale = SMALL_FACE_WIDTH / faces[0].box.width;
  return Promise.all(burst.map((photo) => resizePhoto(photo, Math.round(scale * width))));
}

async function evaluateBlinkBursts(context: Context): Promise<Row[]> {
  const bursts = context.data.series('blink-bursts');
  const winners = await rightWinners(context, 'winners', bursts);
  const flags = await measureEyeFlags(context, 'eyes', bursts);
  const smallBursts = await Promise.all(bursts.map((burst) => createSmallFaceBurst(context, burst)));
  const smallWinners = await rightWinners(context, 'small winners', smallBursts);
  const smallFlags = await measureEyeFlags(context, 'small eyes', smallBursts);
  const smallName = `blink-bursts at ${SMALL_FACE_WIDTH} px`;
  return [
    { measure: 'blink-bursts: right winners', ...winners, target: 0.98, floor: 0.98 },
    { measure: 'blink-bursts: eyes_closed on closed frames', ...flags.recall, target: 0.95, floor: 0.95 },
    { measure: 'blink-bursts: eyes_closed on open frames', ...flags.falseFlags, floor: 0 },
    { measure: `${smallName}: right winners`, ...smallWinners, floor: 0.85 },
    { measure: `${smallName}: eyes_closed on closed frames`, ...smallFlags.recall, floor: 0.7 },
    { measure: `${smallName}: eyes_closed on open frames`, ...smallFlags.falseFlags, floor: 0.04 },
  ];
}

export const GROUP_BURSTS_SUITE: Suite = { name: 'group-bursts', run: evaluateGroupBursts };
export const BLINK_BURSTS_SUITE: Suite = { name: 'blink-bursts', run: evaluateBlinkBursts };
