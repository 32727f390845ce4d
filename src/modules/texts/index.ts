import type { ClientContext } from '../../app/clientContext';
import { createPlainTransport } from './plainTransport';
import { registerTextHandlers } from './receiving';
import type { TextsDependencies, TextsModule } from './types';

export function createTextsModule(
  context: ClientContext,
  dependencies: TextsDependencies,
): TextsModule {
  dependencies.messages.registerPlainTransport(
    createPlainTransport(context, dependencies.media),
  );
  registerTextHandlers(context, dependencies);
  return {};
}
