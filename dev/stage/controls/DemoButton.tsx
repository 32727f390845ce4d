import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { PhoneProps } from '../types';

export function DemoButton({ phone }: PhoneProps): ReactElement {
  const { error, isPending, mutate } = useMutation({
    mutationFn: phone.loadDemoAccount,
  });
  return (
    <>
      <button
        className="button"
        disabled={isPending}
        title="Replaces the account on this phone"
        onClick={() => mutate()}
      >
        {isPending ? 'Loading demo account…' : 'Load demo account'}
      </button>
      {error && <p role="alert">{error.message}</p>}
    </>
  );
}
