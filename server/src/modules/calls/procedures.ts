import { z } from 'zod';
import { SECOND_MS } from '../../../../common/clock';
import {
  AppError,
  getErrorCode,
  parseErrorBody,
} from '../../../../common/errors';
import type {
  SocketAcknowledgement,
  SocketRequest,
} from '../../../../common/wire/socket';
import type { ServerContext } from '../../context';
import { createPendingRequests } from '../../services/pendingRequests';

const REPLY_TIMEOUT_MS = 5 * SECOND_MS;

type Payload<Definition extends SocketRequest> = z.output<
  Definition['payload']
>;
type Result<Definition extends SocketRequest> = z.output<
  Definition['response']
>;

/** Without `processId`, every process that can handle it does, and the first reply wins. */
type Procedure<Definition extends SocketRequest> = (
  payload: Payload<Definition>,
  processId?: string,
) => Promise<Result<Definition>>;

/** A request to another process over the bus. A request to this process skips the bus. */
export function defineProcedure<Definition extends SocketRequest>(
  { bus, logger }: ServerContext,
  definition: Definition,
  handler: (payload: Payload<Definition>) => Promise<Result<Definition>>,
  canHandle: () => boolean = () => true,
): Procedure<Definition> {
  type Reply = SocketAcknowledgement<Result<Definition>>;
  const requests = createPendingRequests<Reply>(REPLY_TIMEOUT_MS);
  const messageSchema = z.object({ requestId: z.string(), body: z.unknown() });
  const requestTopic = { name: definition.name, payload: messageSchema };
  const replyTopic = {
    name: `${definition.name}.reply`,
    payload: messageSchema,
  };

  function buildErrorReply(error: unknown): Reply {
    if (!(error instanceof AppError)) {
      logger.error({ err: error }, 'call procedure failed');
    }
    return { error: getErrorCode(error), message: `${definition.name} failed` };
  }

  bus.subscribe(replyTopic, ({ requestId, body }) =>
    requests.resolve(requestId, body as Reply),
  );
  bus.subscribe(requestTopic, async ({ requestId, body }, processId) => {
    if (!canHandle()) {
      return;
    }
    const payload = definition.payload.parse(body) as Payload<Definition>;
    const reply = await handler(payload).then(ok => ({ ok }), buildErrorReply);
    await bus.publish(replyTopic, { requestId, body: reply }, { processId });
  });

  return async (body, processId) => {
    if (canHandle() && (processId ?? bus.processId) === bus.processId) {
      return handler(body);
    }
    const reply = await requests.send(requestId =>
      bus.publish(requestTopic, { requestId, body }, { processId }),
    );
    if ('error' in reply) {
      throw parseErrorBody(reply);
    }
    return reply.ok;
  };
}
