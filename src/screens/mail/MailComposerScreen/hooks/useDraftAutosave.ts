import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../../hooks';
import { useSaveDraft } from '../../../../modules/mail/hooks';
import type { Draft } from '../../../../modules/mail/types';
import { showToast } from '../../../../services/toast';

const AUTOSAVE_DELAY_MS = 600;

interface DraftAutosave {
  /** Call before sending or discarding, so that a late save cannot bring the draft back. */
  pauseAutosave(): void;
  resumeAutosave(): void;
}

/** Saves `draft` shortly after it changes, and when the composer or the app is left. */
export function useDraftAutosave(draft: Draft): DraftAutosave {
  const { t } = useTranslation('mail');
  const { appState } = useDevice();
  const { mutate: saveDraft } = useSaveDraft();
  const serialisedDraft = JSON.stringify(draft);
  const state = useRef({
    saved: serialisedDraft,
    hasSaved: false,
    isPaused: false,
  });

  function saveChanges(): void {
    if (!state.current.isPaused && state.current.saved !== serialisedDraft) {
      state.current = {
        saved: serialisedDraft,
        hasSaved: true,
        isPaused: false,
      };
      saveDraft(draft);
    }
  }

  const handleSaveDue = useEffectEvent(saveChanges);
  const handleUnmount = useEffectEvent(() => {
    saveChanges();
    if (state.current.hasSaved && !state.current.isPaused) {
      showToast(t('toasts.draftSaved'));
    }
  });

  useEffect(() => {
    const timer = setTimeout(() => handleSaveDue(), AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [serialisedDraft]);
  useEffect(() => appState.onChange(() => handleSaveDue()), [appState]);
  useEffect(() => () => handleUnmount(), []);

  return {
    pauseAutosave() {
      state.current.isPaused = true;
    },
    resumeAutosave() {
      state.current.isPaused = false;
      saveChanges();
    },
  };
}
