import { findFreePort, formatLoopbackUrl } from './ports';
import { startResources } from './resources';
import { startStageServer } from './stageServer';
import type { LoadStagePages } from './stageServer';
import { startBackend } from './startBackend';
import type { Backend, BackendOptions } from './startBackend';

export interface RigOptions extends BackendOptions {
  loadPages: LoadStagePages;
}

export interface Rig extends Backend {
  stageUrl: string;
}

/** Starts the server, the outside world, and the stage in front of both. */
export function startRig({
  allocatePort = findFreePort,
  loadPages,
  ...backendOptions
}: RigOptions): Promise<Rig> {
  return startResources(async track => {
    const port = await allocatePort();
    const backend = track(
      await startBackend({ ...backendOptions, allocatePort }),
    );
    const proxyTargets = {
      '/health': backend.serverUrl,
      '/outside/': backend.outsideUrl,
      '/socket.io/': backend.serverUrl,
      '/v1/': backend.serverUrl,
    };
    track(await startStageServer({ loadPages, port, proxyTargets }));
    return { ...backend, stageUrl: formatLoopbackUrl(port) };
  });
}
