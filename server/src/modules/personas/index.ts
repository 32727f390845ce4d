import type { ServerContext } from '../../context';
import { EVERY_MINUTE } from '../../services/jobs';
import { registerPersonasRoutes } from './routes';
import { createPersonasService } from './service';
import type { PersonasDependencies, PersonasModule } from './service';

export type { PersonaKey } from './repository';
export type { PersonasModule };

export function createPersonasModule(
  context: ServerContext,
  dependencies: PersonasDependencies,
): PersonasModule {
  const personas = createPersonasService(context, dependencies);
  registerPersonasRoutes(context, personas);
  context.jobs.schedule(
    'deleteExpiredPersonas',
    EVERY_MINUTE,
    personas.deleteExpiredPersonas,
  );
  return personas;
}
