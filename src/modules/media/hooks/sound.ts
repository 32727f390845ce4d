import { useMutation } from '@tanstack/react-query';
import type { UseMutationResult } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useDevice, useModules } from '../../../hooks';
import type { MediaFile, RecordingState, VoiceRecording } from '../types';

interface Playback {
  isPlaying: boolean;
  /** Null unless this file is loaded. */
  positionMs: number | null;
  play(positionMs?: number): void;
  pause(): void;
}

export function usePlayback(fileId: string): Playback {
  const { media } = useModules();
  const state = useSyncExternalStore(media.onPlaybackChange, () => {
    const playback = media.getPlayback();
    return playback?.fileId === fileId ? playback : null;
  });
  const play = useMutation({
    mutationFn: (positionMs?: number) => media.playSound(fileId, positionMs),
  });
  const pause = useMutation({ mutationFn: media.pauseSound });
  return {
    isPlaying: state?.isPlaying ?? false,
    positionMs: state?.positionMs ?? null,
    play: positionMs => play.mutate(positionMs),
    pause: () => pause.mutate(),
  };
}

/** Returns a stable function that stops whichever sound is loaded. */
export function useStopSound(): () => void {
  return useMutation({ mutationFn: useModules().media.stopSound }).mutate;
}

interface ActiveRecording extends RecordingState {
  isStarted: boolean;
  startError: unknown;
  finish: UseMutationResult<MediaFile | undefined, Error, void>;
}

/** Records from mount, and discards an unfinished recording on unmount. */
export function useVoiceRecording(personaId: string): ActiveRecording {
  const { media } = useModules();
  const { reportError } = useDevice();
  const [recording, setRecording] = useState<VoiceRecording>();
  const [startError, setStartError] = useState<unknown>();
  const [state, setState] = useState<RecordingState>({
    durationMs: 0,
    levels: [],
    isStopped: false,
  });

  useEffect(() => {
    const started = media.startRecording(personaId, setState).then(result => {
      setRecording(result);
      return result;
    }, setStartError);
    return () => {
      started.then(result => result?.discard()).catch(reportError);
    };
  }, [media, personaId, reportError]);

  return {
    ...state,
    isStarted: recording !== undefined,
    startError,
    finish: useMutation({ mutationFn: async () => recording?.finish() }),
  };
}
