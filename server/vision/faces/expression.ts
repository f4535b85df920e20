import { distance } from '../../geometry';
import { EXPRESSION } from '../../models/specs/faces';
import type { Image } from '../image';
import { loadModel } from '../model';
import { cutWindow } from '../window';
import { brighten } from '../brighten';
import type { Head } from './head';

export interface Expression {
  /** 0 for a straight face, 0.5 where people begin to call it a smile, 1 for a beam. */
  smile: number;
  /** The gap between the lips, in eye spans. */
  mouthGap: number;
  /** Corner to corner, in eye spans. */
  mouthWidth: number;
}

const model = await loadModel(EXPRESSION);
const HAPPY = 3;

export async function measureExpression(image: Image, head: Head): Promise<Expression> {
  const side = 2.7 * head.span;
  const window = { centre: head.place(0, 0.45), width: side, height: side, angle: head.angle };
  const { probabilities } = await model.run(brighten(cutWindow(image, window, EXPRESSION.sizes[0]), 0.2));
  const { midline, sides } = head.frontal;
  return {
    smile: probabilities[HAPPY],
    mouthGap: distance(midline.upperLip, midline.lowerLip),
    mouthWidth: distance(sides[0].mouthCorner, sides[1].mouthCorner),
  };
}
