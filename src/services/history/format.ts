import {
  CONTENT_TYPES,
  FLAW_CODES,
  flawPlaceSchema,
  MIN_PHOTOS,
  PURPOSES,
  subjectSchema,
  VERDICTS,
} from '@winnow/contract';
import { z } from 'zod';

import type { Comparison } from '@/types';

const FORMAT = 1;

const score = z.int().min(0).max(100);

const photoSchema = z.object({
  id: z.string(),
  comparisonId: z.string(),
  assetId: z.string().nullable(),
  assetUri: z.string(),
  thumbPath: z.string(),
  pickNumber: z.int().positive(),
  takenAt: z.iso.datetime().nullable().catch(null),
  width: z.number().positive(),
  height: z.number().positive(),
  mimeType: z.string(),
  rank: z.int().positive(),
  score,
  verdict: z.enum(VERDICTS),
  contentType: z.enum(CONTENT_TYPES),
  face: score.nullable(),
  pose: score.nullable(),
  background: score,
  technical: score,
  impact: score,
  flaws: z.array(z.enum(FLAW_CODES)),
  reason: z.string(),
  notes: z.array(z.string()),
  duplicateOfRank: z.int().nullable(),
  subjects: z.array(subjectSchema).optional(),
  flawPlaces: z.array(flawPlaceSchema).optional(),
});

const comparisonSchema = z.object({
  id: z.string(),
  createdAt: z.iso.datetime(),
  purpose: z.enum(PURPOSES),
  photoCount: z.int(),
  winnerPhotoId: z.string(),
  myPickPhotoId: z.string().nullable().default(null),
  status: z.literal('done'),
  errorCode: z.null(),
  modelVersion: z.string(),
  photos: z.array(photoSchema).min(MIN_PHOTOS),
});

/** One entry for every format ever released, each ending in today's `Comparison`. */
const recordSchema: z.ZodType<Comparison> = z.union([
  z.object({ format: z.literal(1), comparison: comparisonSchema }).transform(({ comparison }) => comparison),
]);

/** Only boxes have fractions. Four decimals place one within a pixel of a 10,000 px photo. */
const shortenNumbers = (_key: string, value: unknown) =>
  typeof value === 'number' ? Number(value.toFixed(4)) : value;

export const encodeRecord = (comparison: Comparison): string =>
  JSON.stringify({ format: FORMAT, comparison }, shortenNumbers);

/** Throws for a damaged record. */
export const decodeRecord = (text: string): Comparison => recordSchema.parse(JSON.parse(text));
