import { create } from 'zustand';
import type { ErrorCode } from '../../common/errors';

interface CallUiState {
  /** The call that shows as a bar instead of a screen. */
  minimisedCallId: string | null;
  /** A number that was not dialled, for a reason that the user can act on. */
  refusal: { code: ErrorCode; input: string } | null;
}

export const useCallUiStore = create<CallUiState>()(() => ({
  minimisedCallId: null,
  refusal: null,
}));
