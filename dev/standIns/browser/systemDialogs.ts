import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';

export interface SystemDialog {
  title: string;
  message?: string;
  buttons: string[];
}

interface OpenDialog extends SystemDialog {
  pressButton(button: string): void;
}

/** Alerts that the operating system, not the app, would draw. */
export interface SystemDialogs {
  queue: StoreApi<OpenDialog[]>;
  /** Resolves with the label of the pressed button. */
  showDialog(dialog: SystemDialog): Promise<string>;
}

export function createSystemDialogs(): SystemDialogs {
  const queue = createStore<OpenDialog[]>(() => []);
  return {
    queue,
    showDialog: dialog =>
      new Promise(resolve => {
        const pressButton = (button: string): void => {
          queue.setState(dialogs => dialogs.slice(1), true);
          resolve(button);
        };
        queue.setState(
          dialogs => [...dialogs, { ...dialog, pressButton }],
          true,
        );
      }),
  };
}
