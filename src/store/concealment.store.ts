import { create } from 'zustand';

interface ConcealmentState {
  /** True while the app lock hides the screens. Sheets, menus and toasts follow it. */
  isConcealed: boolean;
}

export const useConcealmentStore = create<ConcealmentState>()(() => ({
  isConcealed: false,
}));
