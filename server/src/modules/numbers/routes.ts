import { numberEndpoints } from '../../../../common/wire/numbers';
import type { ServerContext } from '../../context';
import type { NumbersModule } from './service';

export function registerNumbersRoutes(
  { http }: ServerContext,
  numbers: NumbersModule,
): void {
  http.route(numberEndpoints.search, ({ accountId, body }) =>
    numbers.searchNumbers(accountId, body),
  );

  http.route(numberEndpoints.assign, async ({ accountId, params, body }) => {
    await numbers.assignNumber({ ...params, accountId }, body);
    return {};
  });

  http.route(numberEndpoints.release, async ({ accountId, params }) => {
    await numbers.unassignNumber({ ...params, accountId });
    return {};
  });
}
