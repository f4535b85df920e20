import type { FlawCode, SubScore } from '@winnow/contract';

/** What people would call a group of causes, when they say why one photo beats another. */
export type Topic =
  | 'eyes'
  | 'expression'
  | 'gaze'
  | 'sharpness'
  | 'clarity'
  | 'light'
  | 'colour'
  | 'everyone'
  | 'pose'
  | 'framing'
  | 'background'
  | 'view'
  | 'level';

interface CauseRule {
  /** The sub-score that a finding's points come off. */
  costs: SubScore;
  topic: Topic;
  /** The spec's flaw that it is reported as. Without one it is a matter of degree, and gets no tag. */
  flaw?: Exclude<FlawCode, 'near_duplicate'>;
}

const RULES = {
  eyes_shut: { costs: 'face', topic: 'eyes', flaw: 'eyes_closed' },
  eyes_half_shut: { costs: 'face', topic: 'eyes', flaw: 'eyes_closed' },
  forced_smile: { costs: 'face', topic: 'expression', flaw: 'forced_smile' },
  looking_away: { costs: 'face', topic: 'gaze', flaw: 'looking_away' },
  face_blur: { costs: 'face', topic: 'sharpness', flaw: 'face_blur' },
  face_dark: { costs: 'face', topic: 'light', flaw: 'face_dark' },
  skin_tone: { costs: 'face', topic: 'colour', flaw: 'skin_tone' },
  subject_missing: { costs: 'face', topic: 'everyone' },
  face_cut: { costs: 'face', topic: 'framing' },
  eyes_narrower: { costs: 'face', topic: 'eyes' },
  eyes_unseen: { costs: 'face', topic: 'eyes' },
  gaze_off: { costs: 'face', topic: 'gaze' },
  weak_smile: { costs: 'face', topic: 'expression' },
  mid_expression: { costs: 'face', topic: 'expression' },
  face_soft: { costs: 'face', topic: 'sharpness' },
  face_light: { costs: 'face', topic: 'light' },

  slouch: { costs: 'pose', topic: 'pose', flaw: 'posture' },
  stiff: { costs: 'pose', topic: 'pose', flaw: 'posture' },
  hand_over_face: { costs: 'pose', topic: 'pose', flaw: 'awkward_hands' },
  hand_clenched: { costs: 'pose', topic: 'pose', flaw: 'awkward_hands' },
  hand_splayed: { costs: 'pose', topic: 'pose', flaw: 'awkward_hands' },
  hand_cut: { costs: 'pose', topic: 'framing', flaw: 'cropped_limbs' },
  foot_cut: { costs: 'pose', topic: 'framing', flaw: 'cropped_limbs' },
  head_angle: { costs: 'pose', topic: 'pose' },
  uneasy_pose: { costs: 'pose', topic: 'pose' },
  body_partial: { costs: 'pose', topic: 'framing' },

  cluttered: { costs: 'background', topic: 'background', flaw: 'cluttered_bg' },
  object_from_head: { costs: 'background', topic: 'background', flaw: 'object_from_head' },
  stranger: { costs: 'background', topic: 'background', flaw: 'stranger' },
  busy_background: { costs: 'background', topic: 'background' },
  obstructed: { costs: 'background', topic: 'view' },
  blown_sky: { costs: 'background', topic: 'light' },

  blurred: { costs: 'technical', topic: 'sharpness' },
  underexposed: { costs: 'technical', topic: 'light' },
  overexposed: { costs: 'technical', topic: 'light' },
  colour_cast: { costs: 'technical', topic: 'colour' },
  soft: { costs: 'technical', topic: 'sharpness' },
  rough: { costs: 'technical', topic: 'clarity' },

  tilted: { costs: 'impact', topic: 'level' },
  off_balance: { costs: 'impact', topic: 'framing' },
  subject_small: { costs: 'impact', topic: 'framing' },
  subject_cut: { costs: 'impact', topic: 'framing' },
  flat_light: { costs: 'impact', topic: 'light' },
  dull_colour: { costs: 'impact', topic: 'colour' },
  flat_mood: { costs: 'impact', topic: 'expression' },
} satisfies Record<string, CauseRule>;

/** Every reason for which a photo can lose points. */
export type Cause = keyof typeof RULES;
export const CAUSES: Record<Cause, CauseRule> = RULES;
