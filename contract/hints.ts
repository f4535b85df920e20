import { z } from 'zod';

import { unitBoxSchema } from './box';

const probability = z.number().min(0).max(1);
const eyes = { leftEyeOpen: probability.nullish(), rightEyeOpen: probability.nullish() };

/** What the phone's own face check saw in one photo. `faceCount` is null where it did not run. */
export const photoHintSchema = z.object({
  faceCount: z.int().nonnegative().nullable().default(null),
  ...eyes,
  faces: z.array(z.object({ ...eyes, box: unitBoxSchema.optional() })).optional(),
});
export type PhotoHint = z.infer<typeof photoHintSchema>;
