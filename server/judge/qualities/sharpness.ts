import { quantile, ramp } from '../../numbers';
import { isSameScene } from '../scene/sameScene';
import type { Check, Shot } from '../shot';

const getSharpness = ({ scene: { focus } }: Shot) =>
  quantile(
    focus.sharpness.map((value, tile) => value * Math.sqrt(focus.evidence[tile])),
    0.9,
  );

export const checkSharpness: Check = (shot, set) => {
  const sharpness = getSharpness(shot);
  const best = Math.max(...set.filter((other) => isSameScene(shot, other)).map(getSharpness), 0.01);
  const severity = Math.max(ramp(sharpness, 0.17, 0.06), ramp(sharpness / best, 0.92, 0.3));
  return [{ cause: severity > 0.3 ? 'blurred' : 'soft', points: 80 * severity }];
};
