import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { parseDialledNumber } from '../../../common/dialling';
import { encodeWav } from '../../../server/src/services/media/wav';
import type { Carrier, CarrierCall } from './carrier';
import { CALLEE_BEHAVIOURS } from './types';
import type { CarrierOverview } from './types';

const numberSchema = z.string().transform((input, context) => {
  const dialled = parseDialledNumber(input, 'US');
  if (dialled.kind === 'number') {
    return dialled.e164;
  }
  context.addIssue('Enter a full number, such as +1 202 555 0143.');
  return z.NEVER;
});

const partiesSchema = z.object({
  from: numberSchema.nullable(),
  to: numberSchema,
});
const behaviourSchema = z.object({ behaviour: z.enum(CALLEE_BEHAVIOURS) });
const toneSchema = z.object({ toneHz: z.int().min(200).max(2000).nullable() });

export function registerCarrierRoutes(
  app: FastifyInstance,
  carrier: Carrier,
): void {
  const callSchema = z
    .object({ id: z.string() })
    .transform(({ id }) =>
      carrier.calls.find(call => call.getSummary().id === id),
    )
    .pipe(z.custom<CarrierCall>(Boolean, 'No call has this id.'));

  app.get('/calls', (): CarrierOverview => ({
    behaviour: carrier.getBehaviour(),
    calls: carrier.calls.map(call => call.getSummary()),
  }));
  app.post('/calls', async ({ body }) =>
    (await carrier.placeCall(partiesSchema.parse(body))).getSummary(),
  );
  app.post('/calls/behaviour', async ({ body }) =>
    carrier.setBehaviour(behaviourSchema.parse(body).behaviour),
  );
  app.post('/calls/:id/answer', async ({ params }) =>
    callSchema.parse(params).answer?.(),
  );
  app.post('/calls/:id/hang-up', async ({ params }) =>
    callSchema.parse(params).hangUp(),
  );
  app.post('/calls/:id/tone', async ({ params, body }) =>
    callSchema.parse(params).playTone(toneSchema.parse(body).toneHz),
  );
  app.get('/calls/:id/audio', ({ params }, reply) =>
    reply
      .type('audio/wav')
      .send(encodeWav(callSchema.parse(params).getRecentSamples())),
  );
}
