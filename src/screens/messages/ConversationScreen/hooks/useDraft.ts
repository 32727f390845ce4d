import { useCallback, useEffect, useRef, useState } from 'react';
import type { Dispatch, SetStateAction } from 'react';
import { useDevice } from '../../../../hooks';
import { useSaveDraft } from '../../../../modules/messages/hooks';
import type { Conversation } from '../../../../modules/messages/types';

const SAVE_DELAY_MS = 500;

/** The composer's text. It is stored after a pause, when it is cleared, and on leaving the screen or the app. */
export function useDraft({
  id,
  draft,
}: Conversation): [string, Dispatch<SetStateAction<string>>] {
  const { appState } = useDevice();
  const { mutate: saveDraft } = useSaveDraft(id);
  const [text, setText] = useState(draft);
  const versions = useRef({ latest: draft, saved: draft });

  const flushDraft = useCallback(() => {
    const { latest, saved } = versions.current;
    if (latest !== saved) {
      versions.current.saved = latest;
      saveDraft(latest);
    }
  }, [saveDraft]);

  useEffect(() => {
    versions.current.latest = text;
    const timer = setTimeout(flushDraft, text ? SAVE_DELAY_MS : 0);
    return () => clearTimeout(timer);
  }, [flushDraft, text]);

  useEffect(() => {
    const unsubscribe = appState.onChange(flushDraft);
    return () => {
      unsubscribe();
      flushDraft();
    };
  }, [appState, flushDraft]);

  return [text, setText];
}
