import type { FlawCode, Purpose, Weights } from '@winnow/contract';

import { CAUSES, type Cause } from './causes';

/** The content that a purpose requires in a photo. */
export type ContentRequirement = 'one_face' | 'two_people' | 'group' | 'person' | 'scenery' | 'pet';

export interface Emphasis {
  /** Factors on the content type's weights. */
  weights?: Partial<Weights>;
  /** Factors on the points of a cause, or of every cause of a flaw. */
  points?: Partial<Record<Cause | FlawCode, number>>;
  requiredContent?: ContentRequirement;
}

const smiles = (factor: number) => ({ weak_smile: factor, flat_mood: factor, forced_smile: factor });
const gaze = (factor: number) => ({ looking_away: factor, gaze_off: factor, head_angle: factor });
const clutter = (factor: number) => ({ cluttered_bg: factor, busy_background: factor });

export const EMPHASES: Record<Purpose, Emphasis> = {
  social: { weights: { impact: 1.15 } },
  profile: {
    weights: { face: 1.3, pose: 0.7 },
    points: { subject_small: 2, eyes_unseen: 2, ...gaze(1.2) },
    requiredContent: 'one_face',
  },
  selfie: {
    weights: { face: 1.4, pose: 0.6, background: 0.7 },
    points: { cropped_limbs: 0, posture: 0.5 },
    requiredContent: 'person',
  },
  story: { weights: { impact: 2, technical: 0.7 }, points: gaze(0.6) },
  dating: {
    weights: { face: 1.3 },
    points: { ...smiles(1.4), stranger: 1.5, eyes_unseen: 2, subject_small: 1.5 },
    requiredContent: 'one_face',
  },
  friends: {
    weights: { face: 1.2, background: 0.7 },
    points: { ...smiles(1.2), subject_missing: 1.4, posture: 0.5 },
    requiredContent: 'group',
  },
  travel: {
    weights: { background: 1.4, impact: 1.4, face: 0.8 },
    points: { ...gaze(0.1), ...clutter(0.3), subject_small: 0.2, eyes_unseen: 0.3 },
  },
  outfit: {
    weights: { pose: 2, face: 0.6 },
    points: { body_partial: 4, cropped_limbs: 1.5, subject_small: 0.3, ...gaze(0.3), ...smiles(0.4) },
    requiredContent: 'person',
  },
  couple: {
    weights: { face: 1.15, impact: 1.2 },
    points: { stranger: 1.5, subject_missing: 1.5 },
    requiredContent: 'two_people',
  },
  professional: {
    weights: { face: 1.3, technical: 1.5, impact: 0.6 },
    points: { ...clutter(1.5), posture: 1.4, ...gaze(1.3), ...smiles(0.7) },
    requiredContent: 'one_face',
  },
  event: {
    weights: { impact: 1.4, background: 0.6 },
    points: { stranger: 0.2, ...clutter(0.4), ...gaze(0.6) },
  },
  portrait: {
    weights: { face: 1.25, technical: 1.1 },
    points: { face_light: 1.3, face_soft: 1.2, object_from_head: 1.3 },
    requiredContent: 'person',
  },
  landscape: {
    weights: { background: 1.7, face: 0.5, pose: 0.5 },
    points: { tilted: 1.3, subject_small: 0, ...clutter(0.3), ...gaze(0.1) },
    requiredContent: 'scenery',
  },
  pet: {
    weights: { technical: 1.2, background: 0.6 },
    points: { subject_small: 1.5, subject_cut: 1.5 },
    requiredContent: 'pet',
  },
};

/** How much a cause counts under an emphasis. Showing less than the whole body counts only where asked. */
export function factorOf(cause: Cause, { points = {} }: Emphasis): number {
  return points[cause] ?? points[CAUSES[cause].flaw ?? cause] ?? (cause === 'body_partial' ? 0 : 1);
}
