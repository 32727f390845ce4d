import type { ServerContext } from '../../context';
import type { LinesModule } from '../lines';
import { registerDirectoryRoutes } from './directoryRoutes';
import { registerPrekeyRoutes } from './routes';

export function registerPrekeysModule(
  context: ServerContext,
  { lines }: { lines: LinesModule },
): void {
  registerPrekeyRoutes(context, lines);
  registerDirectoryRoutes(context, lines);
}
