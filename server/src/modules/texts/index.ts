import type { ServerContext } from '../../context';
import { createTextFiles } from './files/store';
import { createIncomingDelivery } from './incoming/delivery';
import { createReceiver } from './incoming/receiver';
import { connectMmsCarrier } from './mmsCarrier';
import { scheduleOutgoingExpiry } from './outgoing/expiry';
import { createOutcomes } from './outgoing/outcomes';
import { createSubmission } from './outgoing/submission';
import { registerTextsRoutes } from './routes';
import { connectSmsCarrier } from './smsCarrier';
import type { TextsDependencies } from './types';

export type TextsModule = Record<string, never>;

export function createTextsModule(
  context: ServerContext,
  dependencies: TextsDependencies,
): TextsModule {
  const { MM4_URL, ROLES, SMPP_URL } = context.config;
  const files = createTextFiles(context);
  const incoming = createIncomingDelivery(context, dependencies);
  const receiver = createReceiver(context, dependencies, incoming);
  const outcomes = createOutcomes(context, dependencies);
  const submitText = createSubmission(context, {
    ...dependencies,
    files,
    incoming,
  });

  registerTextsRoutes(context, {
    files,
    lines: dependencies.lines,
    submitText,
  });
  scheduleOutgoingExpiry(context, outcomes);
  if (ROLES.includes('carrier') && SMPP_URL) {
    connectSmsCarrier(context, SMPP_URL, { outcomes, receiver });
  }
  if (ROLES.includes('carrier') && MM4_URL) {
    connectMmsCarrier(context, { files, outcomes, receiver });
  }
  return {};
}
