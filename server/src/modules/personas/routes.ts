import { personaEndpoints } from '../../../../common/wire/personas';
import type { ServerContext } from '../../context';
import type { PersonasModule } from './service';

export function registerPersonasRoutes(
  { http }: ServerContext,
  personas: PersonasModule,
): void {
  http.route(personaEndpoints.list, ({ accountId }) =>
    personas.listPersonas(accountId),
  );

  http.route(personaEndpoints.create, async ({ accountId, body }) => {
    await personas.createPersona({ accountId, personaId: body.id }, body);
    return {};
  });

  http.route(personaEndpoints.update, async ({ accountId, params, body }) => {
    await personas.updatePersona({ ...params, accountId }, body);
    return {};
  });

  http.route(personaEndpoints.delete, async ({ accountId, params }) => {
    await personas.deletePersona({ ...params, accountId });
    return {};
  });
}
