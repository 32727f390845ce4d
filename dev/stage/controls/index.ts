import type { ComponentType } from 'react';
import type { PhoneProps } from '../types';
import { DemoButton } from './DemoButton';
import { RecentCalls } from './RecentCalls';
import { ResetButton } from './ResetButton';
import { SwitchControls } from './SwitchControls';

/** The controls under each phone, in order. */
export const PHONE_CONTROLS: ComponentType<PhoneProps>[] = [
  DemoButton,
  SwitchControls,
  RecentCalls,
  ResetButton,
];
