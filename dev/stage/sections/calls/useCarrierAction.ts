import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult } from '@tanstack/react-query';
import type { AxiosError } from 'axios';
import { outsideApi } from '../outsideApi';

interface CarrierAction {
  /** Relative to `/outside/calls`. */
  path: string;
  body?: object;
}

export function useCarrierAction(): UseMutationResult<
  unknown,
  AxiosError,
  CarrierAction
> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ path, body = {} }: CarrierAction) =>
      outsideApi.post(`/calls${path}`, body),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['/calls'] }),
  });
}
