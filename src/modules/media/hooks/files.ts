import { useMutation, useQuery } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useDevice, useModules } from '../../../hooks';
import { MEDIA_TOPIC } from '../types';
import type { MediaFile, MediaSource, PickResult } from '../types';

export type FileSource = MediaSource | 'documents';

type FileMutation<Result = void> = UseMutationResult<Result, Error, string>;

export interface Transfer {
  /** From 0 to 1, or null with no upload or download running. */
  progress: number | null;
  download(): void;
  cancel(): void;
}

export function useMediaFile(fileId: string): UseQueryResult<MediaFile> {
  const { media } = useModules();
  return useQuery({
    queryKey: [MEDIA_TOPIC, 'file', fileId],
    queryFn: () => media.getFile(fileId),
  });
}

export function useTransfer(fileId: string): Transfer {
  const { media } = useModules();
  const { mutate } = useMutation({ mutationFn: media.downloadFile });
  return {
    progress: useSyncExternalStore(media.onTransferChange, () =>
      media.getTransferProgress(fileId),
    ),
    download: () => mutate(fileId),
    cancel: () => media.cancelTransfer(fileId),
  };
}

interface PlaintextState {
  uri?: string;
  error?: unknown;
}

/** Holds a decrypted copy while the component is mounted with this `fileId`. */
export function usePlaintextUri(fileId: string | null): PlaintextState {
  const { media } = useModules();
  const { reportError } = useDevice();
  const [state, setState] = useState<PlaintextState & { fileId?: string }>({});

  useEffect(() => {
    if (fileId === null) {
      return undefined;
    }
    let isCurrent = true;
    const opened = media.openPlaintext(fileId).then(
      ({ uri, release }) => ({ result: { uri }, release }),
      (error: unknown) => ({ result: { error }, release: undefined }),
    );
    opened.then(({ result }) => isCurrent && setState({ ...result, fileId }));
    return () => {
      isCurrent = false;
      setState({});
      opened.then(({ release }) => release?.()).catch(reportError);
    };
  }, [fileId, media, reportError]);

  // A recycled list cell renders once with the previous file's state.
  return state.fileId === fileId ? state : {};
}

export function usePickFiles(
  personaId: string,
): UseMutationResult<PickResult, Error, FileSource> {
  const { media } = useModules();
  return useMutation({
    mutationFn: source =>
      source === 'documents'
        ? media.pickDocuments(personaId)
        : media.pickMedia(personaId, source),
    meta: { suppressErrorToast: true },
  });
}

export const useDiscardFile = (): FileMutation =>
  useMutation({ mutationFn: useModules().media.discardFile });

export const useOpenFile = (): FileMutation =>
  useMutation({ mutationFn: useModules().media.openFile });

export const useShareFile = (): FileMutation =>
  useMutation({ mutationFn: useModules().media.shareFile });

export const useSaveFile = (): FileMutation<boolean> =>
  useMutation({ mutationFn: useModules().media.saveFile });
