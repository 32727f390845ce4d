import { useMutation, useQuery } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { HOUR_MS } from '../../../../common/clock';
import { encodeBase64 } from '../../../../common/encoding';
import { useModules } from '../../../hooks';
import type { Gif, MediaFile } from '../types';

export function useGifs(): UseQueryResult<Gif[]> {
  const { media } = useModules();
  return useQuery({
    queryKey: ['gifs', 'catalogue'],
    queryFn: () => media.listGifs(),
    staleTime: HOUR_MS,
  });
}

export function useGifUri(gifId: string): UseQueryResult<string> {
  const { media } = useModules();
  return useQuery({
    queryKey: ['gifs', 'image', gifId],
    queryFn: async () =>
      `data:image/gif;base64,${encodeBase64(await media.fetchGif(gifId))}`,
    staleTime: HOUR_MS,
  });
}

export function useImportGif(
  personaId: string,
): UseMutationResult<MediaFile, Error, string> {
  const { media } = useModules();
  return useMutation({
    mutationFn: gifId => media.importGif(personaId, gifId),
  });
}
