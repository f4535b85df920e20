import { distance, midpoint } from '../../geometry';
import { EXPRESSION } from '../../models/specs/faces';
import { ramp } from '../../numbers';
import { brighten } from '../brighten';
import type { Image } from '../image';
import { loadModel } from '../model';
import { resampleWindow } from '../window';
import { measureEyeSmile } from './eyeSmile';
import type { Head } from './head';

export interface Expression {
  /** 0 for a neutral face, 0.5 where people begin to call it a smile, 1 for a broad smile. */
  smile: number;
  /** The same scale, from the shape of the mouth alone. */
  mouthSmile: number;
  /** The same scale, from the eyes and cheeks alone. It can fall outside 0–1. */
  eyeSmile: number;
  /** The gap between the lips, in eye spans. */
  mouthGap: number;
  /** Corner to corner, in eye spans. */
  mouthWidth: number;
}

const model = await loadModel(EXPRESSION);
const HAPPY_CLASS_INDEX = 3;

// Each range runs from the median neutral face of the London set to about the 90th percentile of its smiles.
type Range = [neutral: number, broadSmile: number];
const HAPPY_LOGIT_RANGE: Range = [-6, 4];
const MOUTH_WIDTH_RANGE: Range = [0.79, 1.04];
const CORNER_LIFT_RANGE: Range = [-0.025, 0.09];

async function classifySmile(image: Image, head: Head): Promise<number> {
  const side = 2.7 * head.span;
  const window = { centre: head.place(0, 0.45), width: side, height: side, angle: head.angle };
  const { probabilities } = await model.run(
    brighten(resampleWindow(image, window, EXPRESSION.sizes[0]), 0.2),
  );
  const probability = probabilities[HAPPY_CLASS_INDEX];
  return ramp(Math.log(probability / (1 - probability)), ...HAPPY_LOGIT_RANGE);
}

export async function measureExpression(image: Image, head: Head): Promise<Expression> {
  const { upperLip, lowerLip } = head.frontal.midline;
  const [leftCorner, rightCorner] = head.frontal.sides.map(({ mouthCorner }) => mouthCorner);
  const mouthWidth = distance(leftCorner, rightCorner);
  const cornerLift = midpoint(upperLip, lowerLip).y - midpoint(leftCorner, rightCorner).y;
  const mouthSmile = (ramp(mouthWidth, ...MOUTH_WIDTH_RANGE) + ramp(cornerLift, ...CORNER_LIFT_RANGE)) / 2;
  return {
    smile: (mouthSmile + (await classifySmile(image, head))) / 2,
    mouthSmile,
    eyeSmile: measureEyeSmile(image, head),
    mouthGap: distance(upperLip, lowerLip),
    mouthWidth,
  };
}
