import type { ServerContext } from '../../context';
import { registerNumbersRoutes } from './routes';
import { createNumbersService } from './service';
import type { NumbersDependencies, NumbersModule } from './service';

export type { NumbersModule };

export function createNumbersModule(
  context: ServerContext,
  dependencies: NumbersDependencies,
): NumbersModule {
  const numbers = createNumbersService(context, dependencies);
  registerNumbersRoutes(context, numbers);
  dependencies.personas.onPersonaDeleting(numbers.releaseNumber);
  return numbers;
}
