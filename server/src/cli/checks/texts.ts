import smpp from 'smpp';
import type { Config } from '../../config';
import { createCarrierClient } from '../../services/mm4/client';
import {
  connectSession,
  createRequestSender,
  requestBind,
} from '../../services/smpp/connection';
import { waitForAnswer } from './timeout';

/** A text that arrives during the bind is not acknowledged, so the carrier delivers it again. */
export async function probeSmpp(config: Config): Promise<string> {
  const session = connectSession(String(config.SMPP_URL));
  const sendRequest = createRequestSender(session);
  const failure = new Promise<never>((_resolve, reject) =>
    session.on('error', reject),
  );

  async function bindAndUnbind(): Promise<string> {
    const { command_status: status } = await requestBind(sendRequest, config);
    if (status !== smpp.errors.ESME_ROK) {
      const name = Object.entries(smpp.errors).find(
        ([, value]) => value === status,
      )?.[0];
      throw new Error(`the carrier refused the bind with ${name ?? status}`);
    }
    await sendRequest('unbind');
    return 'bound as a transceiver';
  }

  try {
    return await waitForAnswer(Promise.race([failure, bindAndUnbind()]));
  } finally {
    session.destroy();
  }
}

export async function probeMm4(config: Config): Promise<string> {
  await waitForAnswer(createCarrierClient(config).verifyConnection());
  return 'accepted a session';
}
