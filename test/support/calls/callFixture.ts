import { startTestBackend } from '../testBackend';
import type { TestBackendOptions } from '../testBackend';
import { waitUntil } from '../waitUntil';
import { createCallPhone } from './callPhone';
import type { CallPhone } from './callPhone';

/** Fictional, and outside the rig's stock. */
export const OUTSIDE_NUMBER = '+13055550143';
export const PHONE_TONE_HZ = 1000;

export type CallFixture = Awaited<ReturnType<typeof startCallFixture>>;

export const waitForState = (phone: CallPhone, callId: string, state: string) =>
  waitUntil(
    () => phone.getStatus(callId)?.state === state && phone.getStatus(callId),
  );

export const waitForRing = (phone: CallPhone) =>
  waitUntil(() => phone.incomingCalls.at(-1) ?? false);

export const waitForRecords = (phone: CallPhone, count = 1) =>
  waitUntil(() => phone.listRecords().length >= count && phone.listRecords());

export async function startCallFixture(
  settings?: TestBackendOptions['settings'],
) {
  const backend = await startTestBackend({
    serviceNames: ['numbers', 'push', 'billing', 'calls'],
    settings,
  });
  const phones: CallPhone[] = [];
  const closePhones = () => phones.splice(0).forEach(phone => phone.close());
  const listCarrierCalls = (phone: CallPhone) =>
    backend.outside.calls.calls.filter(
      call => call.getSummary().from === phone.e164,
    );

  return {
    ...backend,
    carrier: backend.outside.calls,
    closePhones,
    listCarrierCalls,
    waitForInvite: (phone: CallPhone) =>
      waitUntil(() => listCarrierCalls(phone).at(-1) ?? false),
    async createPhone(url = backend.serverUrl) {
      const phone = await createCallPhone({ url, clock: backend.clock });
      phones.push(phone);
      const { authenticator } = backend.server.context;
      const accountId = await authenticator.requireAccountId(phone.publicKey);
      const getUsage = () => backend.server.modules.credit.getUsage(accountId);
      return { ...phone, accountId, getUsage };
    },
    async close() {
      closePhones();
      await backend.close();
    },
  };
}
