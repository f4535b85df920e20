import { z } from 'zod';

/** The body of every refusal. `message` is English, for developers; the app words its own. */
export const errorReplySchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });
export type ErrorReply = z.infer<typeof errorReplySchema>;
