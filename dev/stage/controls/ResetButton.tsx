import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { PhoneProps } from '../types';

export function ResetButton({ phone }: PhoneProps): ReactElement {
  const { error, isPending, mutate } = useMutation({ mutationFn: phone.reset });
  return (
    <>
      <button className="button" disabled={isPending} onClick={() => mutate()}>
        Reset phone
      </button>
      {error && <p role="alert">{error.message}</p>}
    </>
  );
}
