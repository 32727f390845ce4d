import { createBridges } from './bridges';
import type { ChildReply, ChildRequest } from './childProcessEngine';

const engine = createBridges(JSON.parse(process.argv[2]));

process.on(
  'message',
  async ({ requestId, method, parameters }: ChildRequest) => {
    const reply: ChildReply = { requestId };
    try {
      reply.result = await Reflect.apply(engine[method], engine, parameters);
    } catch (error) {
      reply.errorMessage = String(error);
    }
    if (process.connected) {
      process.send?.(reply);
    }
  },
);

// Also runs when the parent is killed, so that no audio outlives its call.
process.on('disconnect', () => engine.close().finally(() => process.exit()));
// Ctrl-C signals the whole process group, and calls outlast it while the parent drains.
process.on('SIGINT', () => undefined);
