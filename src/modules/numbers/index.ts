import { numberEndpoints } from '../../../common/wire/numbers';
import type { ClientContext } from '../../app/clientContext';
import type { LinesModule } from '../lines/types';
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
  { api }: ClientContext,
  { lines, personas, sessions }: Dependencies,
): NumbersModule {
  return {
    searchNumbers: (country, prefix) =>
      api.request(numberEndpoints.search, {
        body: { country, prefix: parseSearchPrefix(prefix, country) },
      }),
    async assignNumber(personaId, e164) {
      const line = lines.generateLine();
      await api.request(numberEndpoints.assign, {
        params: { personaId },
        body: { e164, line },
      });
      await personas.syncPersonas();
      await sessions.publishPrekeys(line.id);
    },
  };
}
