import { numberEndpoints } from '../../../common/wire/numbers';
import type { ClientContext } from '../../app/clientContext';
import type { LinesModule } from '../lines/types';
import { assignLine } from '../personas/assignLine';
import { PERSONAS_TOPIC } from '../personas/types';
import type { PersonasModule } from '../personas/types';
import type { SessionsModule } from '../sessions/types';
import { parseSearchPrefix } from './searchPrefix';
import type { NumbersModule } from './types';

interface Dependencies {
  lines: LinesModule;
  personas: PersonasModule;
  sessions: SessionsModule;
}

export function createNumbersModule(
  { api, changes, database, tasks }: ClientContext,
  { lines, personas, sessions }: Dependencies,
): NumbersModule {
  const publishedLineIds = new Set<string>();

  async function publishNewLines(): Promise<void> {
    for (const { id } of await lines.listNumberLines(database)) {
      if (!publishedLineIds.has(id)) {
        await sessions.publishPrekeys(id);
        publishedLineIds.add(id);
      }
    }
  }

  // A sync can bring a number too, after a restore or a lost response.
  tasks.onStop(
    changes.subscribe(
      topic => topic === PERSONAS_TOPIC && tasks.run(publishNewLines),
    ),
  );

  return {
    searchNumbers: (country, prefix) =>
      api.request(numberEndpoints.search, {
        body: { country, prefix: parseSearchPrefix(prefix, country) },
      }),
    async assignNumber(personaId, e164) {
      await assignLine(personas, {
        personaId,
        sendRequest: () =>
          api.request(numberEndpoints.assign, {
            params: { personaId },
            body: { e164, line: lines.generateLine() },
          }),
        isAssigned: persona => persona.number?.e164 === e164,
      });
      // The number is assigned even if this fails, and the next sync publishes again.
      await Promise.allSettled([publishNewLines()]);
    },
    async releaseNumber(personaId) {
      await api.request(numberEndpoints.release, { params: { personaId } });
      await personas.syncPersonas();
    },
  };
}
