import { centre } from '../geometry';
import type { Judgement } from '../judge';
import type { Cause } from '../judge/causes';
import { ramp } from '../numbers';
import type { Variant } from './sentences';

/** "In the middle" is true within this share of the group's width from its centre. */
const MIDDLE_REACH = 0.25;

export const groupOrNot = ({ shot }: Judgement): Variant[] => (shot.contentType === 'group' ? ['group'] : []);

/** The wordings that fit the people a cause is about, the most exact first. Left is the photo's left. */
export function whoHas(photo: Judgement, cause: Cause): Variant[] {
  const { subjects } = photo.shot.cast;
  const affected = subjects.filter(({ person }) =>
    photo.findings.some((one) => one.cause === cause && one.person === person),
  );
  if (subjects.length < 2 || affected.length === 0) return groupOrNot(photo);
  if (affected.length > 1) return ['several', 'group'];

  const across = subjects.map(({ face }) => centre(face.box).x);
  const place = ramp(centre(affected[0].face.box).x, Math.min(...across), Math.max(...across));
  if (place === 0) return ['left', 'group'];
  if (place === 1) return ['right', 'group'];
  return Math.abs(place - 0.5) <= MIDDLE_REACH ? ['middle', 'group'] : ['group'];
}
