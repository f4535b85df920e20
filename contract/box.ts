import { z } from 'zod';

/** A rectangle in fractions (0–1) of the upright photo, from its top left corner. */
export const unitBoxSchema = z.object({
  x: z.number(),
  y: z.number(),
  width: z.number().nonnegative(),
  height: z.number().nonnegative(),
});
export type UnitBox = z.infer<typeof unitBoxSchema>;
