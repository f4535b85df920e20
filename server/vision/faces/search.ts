import { area, boundsOf, centre, corners, padded, suppressOverlaps, type Box } from '../../geometry';
import { clamp } from '../../numbers';
import type { Pixels } from '../image';
import { findFaces, MAX_FACE_OVERLAP, type Sighting } from './finder';
import { findPersonBox } from './personBox';

/** The detector's native input side. At this size it finds faces down to a nineteenth of the photo. */
const COARSE_PASS_SIDE = 192;
/** In input pixels: the detector is reliable from the first face width, and most accurate at the second. */
const RELIABLE_FACE_WIDTH = 17;
const OPTIMAL_FACE_WIDTH = 22;
/** The fine pass's input area. 100,000 pixels cost about 12 ms, so a person's part is a tenth of their mesh's cost. */
const FINE_PASS_PIXELS = { min: 100_000, perPerson: 7_000, max: 260_000 };
/** In photo pixels. Narrower faces show too little to justify a fine pass. */
const MIN_FACE_WIDTH = 14;
/** A face that fills the frame is too large for the detector until the photo is this small, with a border. */
const CLOSE_UP_PHOTO_SIDE = 72;
const CLOSE_UP_INPUT_SIDE = 128;
/** Clear faces score above this, and most false detections below it. */
export const HIGH_CONFIDENCE = 0.7;

/** A standing adult is about ten faces tall and three wide. */
const estimateFaceWidth = (personBox: Box): number => Math.sqrt(area(personBox) / 30);

const estimateHeadRegion = (personBox: Box): Box => ({
  ...personBox,
  height: Math.min(personBox.height, 3 * estimateFaceWidth(personBox)),
});

/** A coarse pass over the whole photo, then a fine pass over the heads of the people too small for it. */
export async function searchForFaces(image: Pixels, personBoxes: Box[]): Promise<Sighting[]> {
  const { width, height } = image;
  const frame = { centre: { x: width / 2, y: height / 2 }, width, height };
  const longSide = Math.max(width, height);
  const coarseScale = COARSE_PASS_SIDE / longSide;
  const detections = await findFaces(image, frame, coarseScale);

  if (detections.every(({ confidence }) => confidence < HIGH_CONFIDENCE)) {
    const scale = CLOSE_UP_PHOTO_SIDE / longSide;
    const side = CLOSE_UP_INPUT_SIDE / scale;
    detections.push(...(await findFaces(image, { ...frame, width: side, height: side }, scale)));
  }

  const faceBoxes = detections
    .filter(({ confidence }) => confidence >= HIGH_CONFIDENCE)
    .map(({ box }) => box);
  const isReliable = (box: Box) => box.width * coarseScale >= RELIABLE_FACE_WIDTH;
  const resolvedBoxes = faceBoxes.filter(isReliable).map((box) => findPersonBox(box, personBoxes));
  const unresolvedBoxes = personBoxes.filter(
    (box) => estimateFaceWidth(box) >= MIN_FACE_WIDTH && !resolvedBoxes.includes(box),
  );
  if (unresolvedBoxes.length > 0) {
    const smallFaceBoxes = faceBoxes.filter((box) => !isReliable(box));
    const minWidth = Math.min(
      ...unresolvedBoxes.map(estimateFaceWidth),
      ...smallFaceBoxes.map((box) => box.width),
    );
    const headRegions = [
      ...unresolvedBoxes.map(estimateHeadRegion),
      ...smallFaceBoxes.map((box) => padded(box, box.width / 2)),
    ];
    const region = boundsOf(headRegions.flatMap(corners));
    const { min, perPerson, max } = FINE_PASS_PIXELS;
    const pixelBudget = clamp(perPerson * unresolvedBoxes.length, min, max);
    const scale = Math.min(OPTIMAL_FACE_WIDTH / minWidth, Math.sqrt(pixelBudget / area(region)));
    detections.push(...(await findFaces(image, { ...region, centre: centre(region) }, scale)));
  }
  return suppressOverlaps(detections, MAX_FACE_OVERLAP);
}
