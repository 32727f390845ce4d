import { CARRIER_TONE_HZ } from '../../../../dev/outside/calls/types';
import { waitUntil } from '../../../support/waitUntil';
import { deployment, startCallPhone, startOutsideCall } from './fixture';

// Last, because it stops the server.
test('SIGTERM fails readiness and refuses new calls, then exits when the active call ends', async () => {
  const { phone, callId, peer } = await startOutsideCall();
  const idlePhone = await startCallPhone();

  deployment.execution.child.kill('SIGTERM');

  await waitUntil(
    async () => (await fetch(`${deployment.url}/ready`)).status === 503,
  );
  await expect(idlePhone.callLine(phone)).rejects.toMatchObject({
    code: 'SERVER_RESTARTING',
  });
  await waitUntil(() => expect(peer.getHeardHz()).toBe(CARRIER_TONE_HZ));
  await phone.endCall(callId);
  expect((await deployment.execution).stdout).toContain('server stopped');
});
