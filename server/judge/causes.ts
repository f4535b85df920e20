import type { FlawCode, SubScore } from '@winnow/contract';

interface CauseRule {
  /** The sub-score that a finding's points come off. */
  costs: SubScore;
  /** The spec's flaw that it is reported as. Without one it is a matter of degree, and gets no tag. */
  flaw?: FlawCode;
}

const RULES = {
  eyes_shut: { costs: 'face', flaw: 'eyes_closed' },
  eyes_half_shut: { costs: 'face', flaw: 'eyes_closed' },
  forced_smile: { costs: 'face', flaw: 'forced_smile' },
  looking_away: { costs: 'face', flaw: 'looking_away' },
  face_blur: { costs: 'face', flaw: 'face_blur' },
  face_dark: { costs: 'face', flaw: 'face_dark' },
  skin_tone: { costs: 'face', flaw: 'skin_tone' },
  subject_missing: { costs: 'face' },
  face_cut: { costs: 'face' },
  eyes_narrower: { costs: 'face' },
  eyes_unseen: { costs: 'face' },
  gaze_off: { costs: 'face' },
  weak_smile: { costs: 'face' },
  mid_expression: { costs: 'face' },
  face_soft: { costs: 'face' },
  face_light: { costs: 'face' },

  slouch: { costs: 'pose', flaw: 'posture' },
  stiff: { costs: 'pose', flaw: 'posture' },
  hand_over_face: { costs: 'pose', flaw: 'awkward_hands' },
  hand_clenched: { costs: 'pose', flaw: 'awkward_hands' },
  hand_splayed: { costs: 'pose', flaw: 'awkward_hands' },
  hand_cut: { costs: 'pose', flaw: 'cropped_limbs' },
  foot_cut: { costs: 'pose', flaw: 'cropped_limbs' },
  head_angle: { costs: 'pose' },
  uneasy_pose: { costs: 'pose' },
  body_partial: { costs: 'pose' },

  cluttered: { costs: 'background', flaw: 'cluttered_bg' },
  object_from_head: { costs: 'background', flaw: 'object_from_head' },
  stranger: { costs: 'background', flaw: 'stranger' },
  busy_background: { costs: 'background' },
  obstructed: { costs: 'background' },
  blown_sky: { costs: 'background' },

  blurred: { costs: 'technical' },
  underexposed: { costs: 'technical' },
  overexposed: { costs: 'technical' },
  colour_cast: { costs: 'technical' },
  soft: { costs: 'technical' },
  rough: { costs: 'technical' },

  tilted: { costs: 'impact' },
  off_balance: { costs: 'impact' },
  subject_small: { costs: 'impact' },
  subject_cut: { costs: 'impact' },
  flat_light: { costs: 'impact' },
  dull_colour: { costs: 'impact' },
  flat_mood: { costs: 'impact' },
} satisfies Record<string, CauseRule>;

/** Every reason for which a photo can lose points. */
export type Cause = keyof typeof RULES;
export const CAUSES: Record<Cause, CauseRule> = RULES;
