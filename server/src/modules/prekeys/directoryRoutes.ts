import { HOUR_MS } from '../../../../common/clock';
import { publicLineSchema } from '../../../../common/wire/lines';
import { directoryEndpoints } from '../../../../common/wire/prekeys';
import type { ServerContext } from '../../context';
import type { RateLimit } from '../../services/rateLimits';
import type { LinesModule } from '../lines';

/** Slows the enumeration of which numbers belong to app users. */
export const NUMBER_LOOKUP_LIMIT: RateLimit = {
  name: 'numberLookups',
  maxCount: 200,
  windowMs: HOUR_MS,
};

export function registerDirectoryRoutes(
  { http, rateLimits }: ServerContext,
  lines: LinesModule,
): void {
  http.route(directoryEndpoints.lookUpNumber, async ({ accountId, body }) => {
    await rateLimits.consume(NUMBER_LOOKUP_LIMIT, accountId);
    const line = await lines.findByNumber(body.e164);
    // Parsing strips the account and persona ids, which would link personas.
    return { line: line && publicLineSchema.parse(line) };
  });
}
