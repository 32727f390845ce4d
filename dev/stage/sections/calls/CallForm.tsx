import { useState } from 'react';
import type { ReactElement } from 'react';
import { useCarrierAction } from './useCarrierAction';

export function CallForm({
  lastPersonaNumber,
}: {
  lastPersonaNumber: string;
}): ReactElement {
  const { mutate, error, isPending } = useCarrierAction();
  const [from, setFrom] = useState('+1 303 555 0142');
  const [typedNumber, setTypedNumber] = useState<string | null>(null);
  const to = typedNumber ?? lastPersonaNumber;

  return (
    <form
      className="carrier-form"
      onSubmit={event => {
        event.preventDefault();
        mutate({ path: '', body: { from: from.trim() || null, to } });
      }}
    >
      <label>
        <span className="muted">Caller id</span>
        <input
          className="field"
          onChange={event => setFrom(event.target.value)}
          placeholder="Withheld"
          value={from}
        />
      </label>
      <label>
        <span className="muted">Number to call</span>
        <input
          className="field"
          onChange={event => setTypedNumber(event.target.value)}
          placeholder="A persona’s"
          value={to}
        />
      </label>
      <button className="button primary" disabled={isPending || !to}>
        Call the persona
      </button>
      {error && (
        <p role="alert">
          {error.status === 400
            ? 'Enter full numbers, with their country codes.'
            : error.message}
        </p>
      )}
    </form>
  );
}
