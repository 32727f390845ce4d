import { VITE_CONFIG_FILE } from './paths';
import type { LoadStagePages } from './stageServer';

/** Serves the stage from source, with hot reloading. */
export const loadVitePages: LoadStagePages = async httpServer => {
  const { createServer } = await import('vite');
  const vite = await createServer({
    configFile: VITE_CONFIG_FILE,
    server: { middlewareMode: true, ws: { server: httpServer } },
  });
  return { handleRequest: vite.middlewares, close: () => vite.close() };
};
