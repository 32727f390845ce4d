import type { SwitchStore } from './switchStore';
import type { SystemDialogs } from './systemDialogs';

/** What the stand-ins of one stage phone share. */
export interface StandInContext {
  phoneName: string;
  dialogs: SystemDialogs;
  switches: SwitchStore;
}
