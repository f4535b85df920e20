import { boxAround, type Point } from '../../geometry';
import type { Image } from '../image';
import { measureAppearance } from './appearance';
import { measureEyes } from './eyes';
import type { Face } from './face';
import { faceCentre } from './head';
import { eyeCentre } from './landmarks';
import type { LocatedFace } from './locate';
import { skinPatches } from './patches';
import { measurePortrait } from './portrait';

const dropDepth = ({ x, y }: Point): Point => ({ x, y });

/** Takes every measurement of one located face. */
export async function describeFace(
  image: Image,
  { head, confidence, presenceLogit }: LocatedFace,
): Promise<Face> {
  const { midline, sides } = head.seen;
  const skinPixels = skinPatches(image, head).flat();
  return {
    box: boxAround(faceCentre(head), 2.5 * head.span),
    confidence,
    presenceLogit,
    points: {
      forehead: dropDepth(midline.forehead),
      eyes: [dropDepth(eyeCentre(sides[0])), dropDepth(eyeCentre(sides[1]))],
      nose: dropDepth(midline.nose),
      mouth: dropDepth(midline.upperLip),
      chin: dropDepth(midline.chin),
    },
    head: head.pose,
    eyes: measureEyes(image, head, skinPixels),
    ...(await measurePortrait(image, head, skinPixels)),
    appearance: measureAppearance(image, head, skinPixels),
  };
}
