import type { ClientContext } from '../../app/clientContext';
import { createCallController } from './controller';
import type { Dependencies } from './dependencies';
import { createCallHistory } from './history';
import { createCallSettings } from './settings';
import type { CallsModule } from './types';
import './tables';

export function createCallsModule(
  context: ClientContext,
  dependencies: Dependencies,
): CallsModule {
  return {
    ...createCallController(context, dependencies),
    ...createCallHistory(context, dependencies),
    ...createCallSettings(context),
  };
}
