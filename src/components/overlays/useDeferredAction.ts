import { useRef } from 'react';

interface DeferredAction {
  /** Closes the overlay and stores `action`. Only the first call of an opening counts. */
  closeWithAction(action: () => void): void;
  /** For the overlay's `onClosed`. */
  runPendingAction(): void;
}

/** iOS can't present a modal or a system picker while another modal is being dismissed. */
export function useDeferredAction(onClose: () => void): DeferredAction {
  const pendingAction = useRef<(() => void) | null>(null);
  return {
    closeWithAction(action) {
      pendingAction.current ??= action;
      onClose();
    },
    runPendingAction() {
      const action = pendingAction.current;
      pendingAction.current = null;
      action?.();
    },
  };
}
