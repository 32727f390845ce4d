import { SECOND_MS } from '../../../common/clock';
import type { CarrierCallSummary } from '../../outside/calls/types';
import type { DemoPersona } from '../demoPersona';
import { waitForDuration, waitForValue } from '../waitForValue';

// No step answers or dials, since the browser would then ask for the microphone.

/** The greeting, followed by a few seconds of recording. */
const VOICEMAIL_CALL_DURATION_MS = 8 * SECOND_MS;

/** Resolves, once the phone rings, with a function that makes the caller hang up. */
async function ringPhone(
  { e164, modules: { calls }, outsideApi }: DemoPersona,
  from: string | null,
): Promise<() => Promise<unknown>> {
  const { data } = await outsideApi.post<CarrierCallSummary>('/calls', {
    from,
    to: e164,
  });
  await waitForValue('the ring', () => calls.getCall()?.phase === 'ringing');
  return () => outsideApi.post(`/calls/${data.id}/hang-up`, {});
}

/** A null `from` withholds the number. */
export async function missCall(
  persona: DemoPersona,
  from: string | null,
): Promise<void> {
  const { calls } = persona.modules;
  const hangUp = await ringPhone(persona, from);
  await hangUp();
  await waitForValue('the hang-up', () => calls.getCall()?.phase !== 'ringing');
  calls.dismissCall();
}

export async function receiveVoicemail(
  persona: DemoPersona,
  from: string,
): Promise<void> {
  const { calls } = persona.modules;
  const hangUp = await ringPhone(persona, from);
  calls.endCall();
  calls.dismissCall();
  await waitForDuration(VOICEMAIL_CALL_DURATION_MS);
  await hangUp();
}
