import { z } from 'zod';
import { portSchema } from './primitives';

const MAX_DRAIN_SECONDS = 86_400;

const secondsSchema = z.coerce.number().min(0).max(MAX_DRAIN_SECONDS);

export const operationsSettings = {
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portSchema.optional(),
  /** How long a stopping process keeps serving, so that a load balancer notices `/ready`. */
  DRAIN_DELAY_SECONDS: secondsSchema.default(0),
  /** How much longer it waits for its calls to end. */
  DRAIN_TIMEOUT_SECONDS: secondsSchema.default(60),
};
