import { z } from 'zod';

import { unitBoxSchema } from './box';
import { CONTENT_TYPES, EYE_STATES, FLAW_CODES } from './enums';
import { clampScore, verdictFor, weightedMean, WEIGHTS } from './scoring';

/** Keeps the entries that this release understands, so that a newer server may add kinds. */
const knownOnly = <T>(item: z.ZodType<T>) =>
  z.array(item.optional().catch(undefined)).transform((items) => items.filter((one) => one !== undefined));

/** One person's face in one photo. `person` counts from 1 and means the same person across the set. */
export const subjectSchema = z.object({
  person: z.int().positive(),
  box: unitBoxSchema,
  eyes: z.enum(EYE_STATES),
});
export type Subject = z.infer<typeof subjectSchema>;

/** Where a flaw is, and whose it is. A flaw can have several places, or none. */
export const flawPlaceSchema = z.object({
  flaw: z.enum(FLAW_CODES),
  box: unitBoxSchema,
  person: z.int().positive().optional(),
});
export type FlawPlace = z.infer<typeof flawPlaceSchema>;

const subScore = z.number().transform(clampScore);
const peopleSubScore = subScore.nullable().default(null);

const judgedPhotoSchema = z
  .object({
    rank: z.int(),
    score: z.number().nullish(),
    contentType: z.enum(CONTENT_TYPES),
    face: peopleSubScore,
    pose: peopleSubScore,
    background: subScore,
    technical: subScore,
    impact: subScore,
    flaws: knownOnly(z.enum(FLAW_CODES)),
    reason: z.string().trim().min(1),
    notes: z.array(z.string()).default([]),
    duplicateOfRank: z.int().positive().nullable().default(null),
    subjects: knownOnly(subjectSchema).optional().catch(undefined),
    flawPlaces: knownOnly(flawPlaceSchema).optional().catch(undefined),
  })
  .transform((photo) => {
    const weights = WEIGHTS[photo.contentType];
    const score = clampScore(photo.score ?? weightedMean(photo, weights));
    return {
      ...photo,
      face: weights.face > 0 ? photo.face : null,
      pose: weights.pose > 0 ? photo.pose : null,
      score,
      verdict: verdictFor(score),
    };
  });
export type JudgedPhoto = z.infer<typeof judgedPhotoSchema>;

/** The reply to `POST /compare`: one entry a photo, in upload order, with each rank from 1 to n once. */
export const compareReplySchema = (photoCount: number) =>
  z.object({
    modelVersion: z.string().min(1),
    photos: z
      .array(judgedPhotoSchema)
      .length(photoCount)
      .refine(
        (photos) => photos.every((_, index) => photos.some(({ rank }) => rank === index + 1)),
        'Ranks must run from 1 to the number of photos.',
      ),
  });
export type CompareReply = z.infer<ReturnType<typeof compareReplySchema>>;
