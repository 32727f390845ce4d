import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { PhoneProps } from '../types';

export function DemoButton({ phone }: PhoneProps): ReactElement {
  const { error, isPending, mutate } = useMutation({
    mutationFn: phone.loadDemoAccount,
  });

  function confirmAndLoad(): void {
    const question = `Replace the account on phone ${phone.name} with a demo account?`;
    // eslint-disable-next-line no-alert -- The stage is a browser page.
    if (phone.client.getStatus() !== 'ready' || window.confirm(question)) {
      mutate();
    }
  }

  return (
    <>
      <button className="button" disabled={isPending} onClick={confirmAndLoad}>
        {isPending ? 'Loading demo account…' : 'Load demo account'}
      </button>
      {error && <p role="alert">{error.message}</p>}
    </>
  );
}
