import type { ReactElement } from 'react';
import { CARRIER_TONE_HZ } from '../../../outside/calls/types';
import type { CarrierCallSummary } from '../../../outside/calls/types';
import { describeCall, formatPersonaNumber } from './describeCall';
import { useCarrierAction } from './useCarrierAction';

export function LiveCall({ call }: { call: CarrierCallSummary }): ReactElement {
  const { mutate } = useCarrierAction();
  const { digits, direction, heard, id, state, toneHz } = call;

  return (
    <div aria-label="Outside call" className="carrier-call" role="group">
      <strong>{formatPersonaNumber(call)}</strong>
      <span>{describeCall(call)}</span>
      {state === 'active' && (
        <>
          <div aria-hidden className="carrier-level">
            <div style={{ scale: `${Math.sqrt(heard.level)} 1` }} />
          </div>
          <span>
            {heard.frequencyHz
              ? `Hearing sound at ${heard.frequencyHz} Hz`
              : 'Hearing silence'}
            {digits && ` · Keypad ${digits}`}
          </span>
        </>
      )}
      <div className="carrier-controls">
        {state === 'active' && (
          <button
            className="button"
            onClick={() =>
              mutate({
                path: `/${id}/tone`,
                body: { toneHz: toneHz ? null : CARRIER_TONE_HZ },
              })
            }
          >
            {toneHz ? 'Stop tone' : 'Play tone'}
          </button>
        )}
        <button
          className="button hang-up"
          onClick={() => mutate({ path: `/${id}/hang-up` })}
        >
          Hang up
        </button>
        {state === 'ringing' && direction === 'in' && (
          <button
            className="button answer"
            onClick={() => mutate({ path: `/${id}/answer` })}
          >
            Answer
          </button>
        )}
      </div>
    </div>
  );
}
