import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type {
  FetchQueryOptions,
  UseMutationResult,
  UseQueryResult,
} from '@tanstack/react-query';
import { HOUR_MS } from '../../../../common/clock';
import { encodeBase64 } from '../../../../common/encoding';
import { useModules } from '../../../hooks';
import type { Gif, MediaFile, MediaModule } from '../types';

export function useGifs(): UseQueryResult<Gif[]> {
  const { media } = useModules();
  return useQuery({
    queryKey: ['gifs', 'catalogue'],
    queryFn: () => media.listGifs(),
    staleTime: HOUR_MS,
  });
}

const getGifQuery = (
  media: MediaModule,
  gifId: string,
): FetchQueryOptions<Uint8Array> => ({
  queryKey: ['gifs', 'image', gifId],
  queryFn: () => media.fetchGif(gifId),
  staleTime: HOUR_MS,
});

const toDataUri = (bytes: Uint8Array): string =>
  `data:image/gif;base64,${encodeBase64(bytes)}`;

export function useGifUri(gifId: string): UseQueryResult<string> {
  const { media } = useModules();
  return useQuery({ ...getGifQuery(media, gifId), select: toDataUri });
}

/** Imports the preview's bytes, because a second request would tell the server which GIF was chosen. */
export function useImportGif(
  personaId: string,
): UseMutationResult<MediaFile, Error, string> {
  const { media } = useModules();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async gifId =>
      media.importFile(personaId, {
        bytes: await queryClient.ensureQueryData(getGifQuery(media, gifId)),
        mimeType: 'image/gif',
      }),
  });
}
