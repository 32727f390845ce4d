import type { ComponentType } from 'react';
import type { PhoneProps } from '../types';
import { NotificationOverlay } from './NotificationOverlay';
import { SystemCallOverlay } from './SystemCallOverlay';
import { SystemDialogOverlay } from './SystemDialogOverlay';

/** What the operating system draws over the app. Later entries are drawn on top. */
export const PHONE_OVERLAYS: ComponentType<PhoneProps>[] = [
  NotificationOverlay,
  SystemCallOverlay,
  SystemDialogOverlay,
];
