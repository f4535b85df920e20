import { z } from 'zod';

/** Catches slips and no more, since an address may be in any script. */
const ADDRESS = /^[^\s@]+@[^\s@.,]+(\.[^\s@.,]+)+$/;

/** NFKC turns the full-width "＠" and letters of East Asian keyboards into plain ones. */
const emailSchema = z.string().normalize('NFKC').trim().regex(ADDRESS);

/** The address in what the user typed, or undefined if it is not one. */
export const parseEmail = (text: string): string | undefined => emailSchema.safeParse(text).data;
