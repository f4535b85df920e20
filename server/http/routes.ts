import type { FastifyInstance } from 'fastify';

import type { compare } from '../compare';
import { createAdmission } from '../pool/admission';
import type { Workers } from '../pool/workers';
import type { Measurements } from '../vision/measure';
import { withinDeadline } from './deadline';
import { compareFields, enhanceFields } from './fields';
import { REQUESTS_PER_WORKER } from './limits';
import { namingPhoto } from './photos';
import { busy } from './refusal';
import { checkUploadHeaders, readForm } from './upload';

/** The work behind the routes. */
export interface Engine {
  compare: typeof compare;
  judges: Workers<Measurements>;
  enhancers: Workers<Uint8Array>;
}

export function addRoutes(app: FastifyInstance, engine: Engine, deadlineMs: number): void {
  const { judges, enhancers } = engine;
  // Requests are admitted whole: a bound on photos would start many sets and finish few.
  const admitComparison = createAdmission(judges.count * REQUESTS_PER_WORKER);
  const admitEnhancement = createAdmission(enhancers.count * REQUESTS_PER_WORKER);

  app.get('/health', { config: { rateLimit: false }, logLevel: 'silent' }, async () => ({ status: 'ok' }));

  app.post('/compare', { preParsing: checkUploadHeaders }, (request, reply) =>
    withinDeadline(reply, deadlineMs, async (signal) => {
      const fields = await compareFields(await readForm(request, signal));
      if (!admitComparison(signal)) throw busy();
      return engine.compare(fields, (jpeg, index) => namingPhoto(index, judges.run(jpeg, signal)));
    }),
  );

  app.post('/enhance', { preParsing: checkUploadHeaders }, async (request, reply) => {
    const enhanced = await withinDeadline(reply, deadlineMs, async (signal) => {
      const { photo } = await enhanceFields(await readForm(request, signal));
      if (!admitEnhancement(signal)) throw busy();
      return namingPhoto(0, enhancers.run(photo, signal));
    });
    return reply.type('image/jpeg').send(enhanced);
  });
}
