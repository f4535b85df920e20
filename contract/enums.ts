export const PURPOSES = [
  'social',
  'profile',
  'selfie',
  'story',
  'dating',
  'friends',
  'travel',
  'outfit',
  'couple',
  'professional',
  'event',
  'portrait',
  'landscape',
  'pet',
] as const;
export type Purpose = (typeof PURPOSES)[number];

export const FLAW_CODES = [
  'eyes_closed',
  'forced_smile',
  'looking_away',
  'posture',
  'awkward_hands',
  'cluttered_bg',
  'object_from_head',
  'stranger',
  'cropped_limbs',
  'face_blur',
  'face_dark',
  'skin_tone',
  'near_duplicate',
] as const;
export type FlawCode = (typeof FLAW_CODES)[number];

/** Never reported for a photo in which the phone counted no faces. */
export const FACE_FLAWS: readonly FlawCode[] = [
  'eyes_closed',
  'forced_smile',
  'looking_away',
  'face_blur',
  'face_dark',
  'skin_tone',
];

export const VERDICTS = ['Great', 'Shareable', 'Weak', 'Skip'] as const;
export type Verdict = (typeof VERDICTS)[number];

export const CONTENT_TYPES = ['single', 'group', 'landscape', 'pet', 'object'] as const;
export type ContentType = (typeof CONTENT_TYPES)[number];

export const SUB_SCORES = ['face', 'pose', 'background', 'technical', 'impact'] as const;
export type SubScore = (typeof SUB_SCORES)[number];

export const EYE_STATES = ['open', 'closed', 'unknown'] as const;
export type EyeState = (typeof EYE_STATES)[number];
