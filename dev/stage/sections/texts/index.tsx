import { useState } from 'react';
import type { ReactElement } from 'react';
import { formatNumber, parseCarrierAddress } from '../../../../common/dialling';
import { UNREACHABLE_NUMBER } from '../../../outside/texts/types';
import type { MobileMessage } from '../../../outside/texts/types';
import { useOutsideQuery } from '../outsideApi';
import { MessageThread } from './MessageThread';
import { MobileComposer } from './MobileComposer';
import { getThreadId, getThreadKey, listThreadKeys } from './threads';
import type { ThreadKey } from './threads';
import './texts.css';

const DEFAULT_KEY: ThreadKey = {
  mobile: '+13035550142',
  persona: '',
  others: [],
};

const mapNumbers = (
  key: ThreadKey,
  convert: (party: string) => string,
): ThreadKey => ({
  ...key,
  mobile: convert(key.mobile),
  persona: convert(key.persona),
});

export function TextsSection(): ReactElement {
  const { data: messages = [] } = useOutsideQuery<MobileMessage[]>('/mobile');
  const threadKeys = listThreadKeys(messages);
  // The newest thread shows until a field is edited or another thread is chosen.
  const [chosenFields, setFields] = useState<ThreadKey | null>(null);
  const fields =
    chosenFields ?? mapNumbers(threadKeys[0] ?? DEFAULT_KEY, formatNumber);
  const threadKey = mapNumbers(fields, party =>
    parseCarrierAddress(party, 'unknown', 'US'),
  );
  const threadId = getThreadId(threadKey);

  const renderField = (
    name: 'mobile' | 'persona',
    label: string,
    placeholder: string,
  ): ReactElement => (
    <label>
      <span className="muted">{label}</span>
      <input
        className="field"
        onChange={event =>
          setFields({ ...fields, others: [], [name]: event.target.value })
        }
        placeholder={placeholder}
        value={fields[name]}
      />
    </label>
  );

  return (
    <div className="stack">
      {threadKeys.some(key => getThreadId(key) !== threadId) && (
        <div aria-label="Text threads" className="mobile-threads" role="group">
          {threadKeys.map(key => (
            <button
              aria-pressed={getThreadId(key) === threadId}
              className="button"
              key={getThreadId(key)}
              onClick={() => setFields(mapNumbers(key, formatNumber))}
              title={`With ${formatNumber(key.persona)}`}
            >
              {formatNumber(key.mobile)}
              {key.others.length > 0 && ' (group)'}
            </button>
          ))}
        </div>
      )}
      <div className="mobile-parties">
        {renderField('mobile', 'From a number or name', 'MyBank')}
        {renderField('persona', 'To a persona', '+1 202 555 0100')}
      </div>
      {threadKey.others.length > 0 && (
        <p className="muted">
          Also to {threadKey.others.map(formatNumber).join(', ')}
        </p>
      )}
      <MessageThread
        messages={messages.filter(
          message => getThreadId(getThreadKey(message)) === threadId,
        )}
      />
      <MobileComposer threadKey={threadKey} />
      <small className="muted">
        Texts to {formatNumber(UNREACHABLE_NUMBER)} come back as undeliverable.
      </small>
    </div>
  );
}
