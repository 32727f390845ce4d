import { z } from 'zod';
import type { Unsubscribe } from '../../../common/subscription';
import type { WakeUp } from '../../../common/wire/push';
import type { PushGateway } from '../../../src/services/device/notifications';
import { createBufferedEmitter } from '../../../src/services/events/createBufferedEmitter';
import type { Emitter } from '../../../src/services/events/createEmitter';
import type { OutsideService } from '../types';

export interface PushNetwork extends OutsideService {
  /** Everything that the server has handed over, oldest first. */
  sentWakeUps: { token: string; wakeUp: WakeUp }[];
  /** A gateway for a phone in this process. */
  createGateway(): PushGateway;
  setAvailable(isAvailable: boolean): void;
}

const tokenParamsSchema = z.object({ token: z.string() });

export async function startPushNetwork(): Promise<PushNetwork> {
  const channels = new Map<string, Emitter<WakeUp>>();
  const sentWakeUps: PushNetwork['sentWakeUps'] = [];
  let isAvailable = true;

  function getChannel(token: string): Emitter<WakeUp> {
    if (!isAvailable) {
      throw new Error('the push network is unavailable');
    }
    const channel = channels.get(token) ?? createBufferedEmitter<WakeUp>();
    channels.set(token, channel);
    return channel;
  }

  return {
    sentWakeUps,
    gateways: {
      pushSender: {
        async sendWakeUp(token, wakeUp) {
          getChannel(token).emit(wakeUp);
          sentWakeUps.push({ token, wakeUp });
          return 'sent';
        },
      },
    },
    setAvailable(value) {
      isAvailable = value;
    },
    createGateway() {
      const wakeUps = createBufferedEmitter<WakeUp>();
      let unsubscribe: Unsubscribe | undefined;
      async function unregister(): Promise<void> {
        unsubscribe?.();
        unsubscribe = undefined;
      }
      return {
        async register(token) {
          await unregister();
          unsubscribe = getChannel(token).subscribe(wakeUps.emit);
        },
        onWake: wakeUps.subscribe,
        unregister,
      };
    },
    registerRoutes(app) {
      app.get('/push/:token', (request, reply) => {
        const channel = getChannel(
          tokenParamsSchema.parse(request.params).token,
        );
        const { raw: response } = reply.hijack();
        response
          .writeHead(200, { 'content-type': 'text/event-stream' })
          .write(':\n\n');
        response.once(
          'close',
          channel.subscribe(wakeUp =>
            response.write(`data: ${JSON.stringify(wakeUp)}\n\n`),
          ),
        );
      });
    },
  };
}
