import type { ServerContext } from '../../context';
import type { PersonasModule } from '../personas';
import { registerScreeningRoutes } from './routes';
import { createScreeningService } from './service';
import type { ScreeningModule } from './service';

export type { ScreeningModule };

export function createScreeningModule(
  context: ServerContext,
  { personas }: { personas: PersonasModule },
): ScreeningModule {
  registerScreeningRoutes(context, personas);
  return createScreeningService(context);
}
