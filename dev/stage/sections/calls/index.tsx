import type { ReactElement } from 'react';
import type {
  CalleeBehaviour,
  CarrierCallSummary,
  CarrierOverview,
} from '../../../outside/calls/types';
import { useOutsideQuery } from '../outsideApi';
import { CallForm } from './CallForm';
import { describeCall, formatPersonaNumber } from './describeCall';
import { LiveCall } from './LiveCall';
import { useCarrierAction } from './useCarrierAction';
import './calls.css';

const RECENT_CALL_COUNT = 3;

const BEHAVIOUR_LABELS: Record<CalleeBehaviour, string> = {
  ring: 'Ring here',
  earlyMedia: 'Ring with carrier audio',
  answer: 'Answer at once',
  busy: 'Be busy',
  notInService: 'Be out of service',
  fail: 'Fail',
};

function RecentCall({ call }: { call: CarrierCallSummary }): ReactElement {
  return (
    <li>
      <span>
        {call.direction === 'in' ? 'From' : 'To'} {formatPersonaNumber(call)}
      </span>
      <span className="muted">{describeCall(call)}</span>
      {call.seconds > 0 && (
        <audio
          aria-label="What the outside phone heard"
          controls
          src={`/outside/calls/${call.id}/audio`}
        />
      )}
    </li>
  );
}

export function CallsSection(): ReactElement {
  const { data } = useOutsideQuery<CarrierOverview>('/calls');
  const { mutate } = useCarrierAction();
  const calls = data?.calls.toReversed() ?? [];
  const liveCalls = calls.filter(call => call.state !== 'ended');
  const recentCalls = calls
    .filter(call => call.state === 'ended')
    .slice(0, RECENT_CALL_COUNT);

  return (
    <div className="stack">
      {liveCalls.map(call => (
        <LiveCall call={call} key={call.id} />
      ))}
      <CallForm
        lastPersonaNumber={calls[0] ? formatPersonaNumber(calls[0]) : ''}
      />
      <label className="switch-row">
        <span className="muted">When called</span>
        <select
          className="field"
          onChange={({ target }) =>
            mutate({ path: '/behaviour', body: { behaviour: target.value } })
          }
          value={data?.behaviour ?? 'ring'}
        >
          {Object.entries(BEHAVIOUR_LABELS).map(([behaviour, label]) => (
            <option key={behaviour} value={behaviour}>
              {label}
            </option>
          ))}
        </select>
      </label>
      {recentCalls.length > 0 && (
        <ol aria-label="Recent outside calls" className="carrier-recents">
          {recentCalls.map(call => (
            <RecentCall call={call} key={call.id} />
          ))}
        </ol>
      )}
    </div>
  );
}
