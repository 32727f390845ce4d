import type { ServerContext } from '../../context';
import type { Connection } from '../../services/realtime/types';
import type { LinesModule, LiveLine } from '../lines';
import type { ScreeningModule } from '../screening';
import { findOutdatedPersonas } from './repository';
import type { Route, RouteEnd, Submission } from './types';

const MAX_ROUTES_PER_CONNECTION = 200;

export type RoutingFailure =
  'notOwnNumber' | 'senderSuspended' | 'recipientUnavailable';

export interface RouteCache {
  /** Submissions of one connection and pair share a `Route`. */
  resolveRoutes(
    submissions: Submission[],
  ): Promise<Map<Submission, Route | RoutingFailure>>;
}

const toRouteEnd = (line: LiveLine | undefined): RouteEnd | null =>
  line?.e164
    ? {
        lineId: line.id,
        e164: line.e164,
        accountId: line.accountId,
        personaId: line.personaId,
        routingRevision: line.routingRevision,
      }
    : null;

/**
 * Keeps each connection's routes, so that a conversation is looked up and
 * screened once. Every use first checks both personas' `routingRevision` in the
 * database, so a block or a deletion on any process applies to the next envelope.
 */
export function createRouteCache(
  { clock, database }: ServerContext,
  { lines, screening }: { lines: LinesModule; screening: ScreeningModule },
): RouteCache {
  const routesByConnection = new WeakMap<Connection, Map<string, Route>>();

  const getCachedRoute = ({
    connection,
    pairKey,
  }: Submission): Route | undefined =>
    routesByConnection.get(connection)?.get(pairKey);

  function cacheRoute({ connection, pairKey }: Submission, route: Route): void {
    const routes = routesByConnection.get(connection) ?? new Map();
    routesByConnection.set(connection, routes.set(pairKey, route));
  }

  async function evictRoutes(submissions: Submission[]): Promise<void> {
    const routes = submissions.map(getCachedRoute);
    const outdatedIds = await findOutdatedPersonas(
      database,
      routes.flatMap(route => (route ? [route.sender, route.recipient] : [])),
      clock.now(),
    );
    submissions.forEach(({ connection }, index) => {
      const route = routes[index];
      const isOutdated =
        route &&
        (outdatedIds.has(route.sender.personaId) ||
          outdatedIds.has(route.recipient.personaId));
      const routeCount = routesByConnection.get(connection)?.size ?? 0;
      if (isOutdated || routeCount > MAX_ROUTES_PER_CONNECTION) {
        routesByConnection.delete(connection);
      }
    });
  }

  /** Caches the routes that exist, and resolves to the reason for each other submission. */
  async function loadRoutes(
    submissions: Submission[],
  ): Promise<Map<Submission, RoutingFailure>> {
    const failures = new Map<Submission, RoutingFailure>();
    if (submissions.length === 0) {
      return failures;
    }
    const liveLines = await lines.listByIds(
      submissions.flatMap(({ envelope }) => [
        envelope.senderLineId,
        envelope.recipientLineId,
      ]),
    );
    const linesById = new Map(liveLines.map(line => [line.id, line]));
    const unscreened = submissions.flatMap(submission => {
      const { connection, envelope } = submission;
      const sender = toRouteEnd(linesById.get(envelope.senderLineId));
      const recipient = toRouteEnd(linesById.get(envelope.recipientLineId));
      if (sender?.accountId !== connection.accountId) {
        failures.set(submission, 'notOwnNumber');
        return [];
      }
      if (linesById.get(sender.lineId)?.isSuspended) {
        failures.set(submission, 'senderSuspended');
        return [];
      }
      if (!recipient) {
        failures.set(submission, 'recipientUnavailable');
        return [];
      }
      return { submission, sender, recipient };
    });
    const verdicts = await screening.screenParties(
      unscreened.map(({ sender, recipient }) => ({
        personaId: recipient.personaId,
        parties: [
          { kind: 'line', value: sender.lineId },
          { kind: 'number', value: sender.e164 },
        ],
      })),
    );
    unscreened.forEach(({ submission, sender, recipient }, index) =>
      cacheRoute(submission, { sender, recipient, verdict: verdicts[index] }),
    );
    return failures;
  }

  return {
    async resolveRoutes(submissions) {
      await evictRoutes(submissions);
      const failures = await loadRoutes(
        submissions.filter(submission => !getCachedRoute(submission)),
      );
      return new Map(
        submissions.map(submission => [
          submission,
          failures.get(submission) ?? getCachedRoute(submission)!,
        ]),
      );
    },
  };
}
