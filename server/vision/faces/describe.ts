import { boxAround, type Point } from '../../geometry';
import { quantile } from '../../numbers';
import type { Image } from '../image';
import { measureAppearance } from './appearance';
import { measureEyes } from './eyes';
import type { Face } from './face';
import { faceCentre, type Head } from './head';
import { eyeCentre } from './landmarks';
import { lumaOf, skinPatches } from './patches';
import { measurePortrait } from './portrait';

const flat = ({ x, y }: Point): Point => ({ x, y });

/** Takes every measurement of one located face. */
export async function describeFace(image: Image, head: Head, confidence: number): Promise<Face> {
  const { midline, sides } = head.seen;
  const skin = skinPatches(image, head);
  return {
    box: boxAround(faceCentre(head), 2.5 * head.span),
    confidence,
    points: {
      forehead: flat(midline.forehead),
      eyes: [flat(eyeCentre(sides[0])), flat(eyeCentre(sides[1]))],
      nose: flat(midline.nose),
      mouth: flat(midline.upperLip),
      chin: flat(midline.chin),
    },
    head: head.pose,
    eyes: measureEyes(image, head, quantile(lumaOf(image, skin.flat()), 0.6)),
    ...(await measurePortrait(image, head)),
    appearance: measureAppearance(image, head, skin),
  };
}
